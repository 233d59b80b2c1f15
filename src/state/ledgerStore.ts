import type { Store } from '@reduxjs/toolkit';
import {
  addMonths,
  ALL_TIME,
  type Day,
  type Month,
  monthOf,
} from '../ledger/calendar';
import type { Change } from '../ledger/changes';
import { applyCheckedChange } from '../ledger/checkedChange';
import type { Ledger } from '../ledger/ledger';
import { budgetMonthOf, monthRange } from '../ledger/periods';
import type { FileStore } from '../services/files/types';
import {
  createPersistedStore,
  type RootState,
  SaveFailed,
} from './persistedStore';
import { createQueue, type Queue } from './queue';
import { openStore, readMonths } from './storage/reader';
import { LedgerWriter } from './storage/writer';

/** These load ahead of the rest, so that Reports and a step back do not wait for all history. */
const RECENT_MONTHS = 3;

/** A change, or a function that works one out from the ledger as it is when its turn comes. */
export type Plan = Change | ((ledger: Ledger) => Change | null);

export interface LedgerStore {
  redux: Store<RootState>;
  files: FileStore;
  /** The newest generation could not be read, so the last save may be missing. */
  fellBack: boolean;
  /** The ledger with all its history, once earlier saves are done. The first call starts loading it. */
  whole(): Promise<Ledger>;
  /** Commits one user action and resolves with its undo. Rejects with `ChangeRefused` or `SaveFailed`. */
  save(plan: Plan): Promise<Change>;
  /** Replaces everything in one commit. No save runs while `build` does. */
  replace(build: (current: Ledger) => Promise<Ledger>): Promise<void>;
  /** Finishes what is queued and refuses all later writes. */
  close(): Promise<void>;
}

/** Loads and verifies the stored ledger, and only then creates a store that can write. */
export async function openLedgerStore(
  files: FileStore,
  today: Day,
): Promise<LedgerStore> {
  const opened = await openStore(files, ({ monthStartDay }) =>
    monthRange(budgetMonthOf(today, monthStartDay), monthStartDay),
  );
  const writer = new LedgerWriter(files, opened);
  const persisted = await createPersistedStore(writer);
  const queue = createQueue();
  let history: Promise<void> | undefined;
  let closed = false;

  async function loadSince(since: Month): Promise<void> {
    const { manifest } = opened;
    const ledger = writer.committed;
    const months = Object.keys(ledger.absentMonths).filter(
      month => month >= since,
    );
    if (manifest && months.length > 0) {
      writer.adopt(await readMonths(files, manifest, ledger, months));
      await persisted.write(writer.committed);
    }
  }

  // A month that could not be read before gets another try.
  async function loadHistory(): Promise<void> {
    await loadSince(addMonths(monthOf(today), -RECENT_MONTHS));
    await loadSince(monthOf(ALL_TIME.from));
  }

  const inTurn: Queue = job => {
    if (closed) {
      return Promise.reject(new SaveFailed());
    }
    history ??= queue(loadHistory);
    return queue(job);
  };

  return {
    redux: persisted.redux,
    files,
    fellBack: opened.fellBack,
    whole: () => inTurn(async () => writer.committed),
    save: plan =>
      inTurn(async () => {
        const change =
          typeof plan === 'function' ? plan(writer.committed) : plan;
        if (!change) {
          return {};
        }
        const { ledger, undo } = applyCheckedChange(writer.committed, change);
        // First run gives way to the dashboard, and must stay up to show a failure.
        const inFirstRun = !writer.committed.device.firstRunDone;
        await (inFirstRun ? persisted.writeThenShow : persisted.write)(ledger);
        return undo;
      }),
    replace: build =>
      inTurn(async () =>
        persisted.writeThenShow(await build(writer.committed)),
      ),
    close() {
      closed = true;
      return queue(persisted.idle);
    },
  };
}
