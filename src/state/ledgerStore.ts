import type { Store } from '@reduxjs/toolkit';
import { type Day, monthOf } from '../ledger/calendar';
import type { Change } from '../ledger/changes';
import { applyCheckedChange } from '../ledger/checkedChange';
import type { Ledger } from '../ledger/ledger';
import { budgetMonthOf, monthRange } from '../ledger/periods';
import type { FileStore } from '../services/files/types';
import type { OnProgress } from '../services/runSteps';
import { createHistory } from './history';
import {
  createPersistedStore,
  type RootState,
  SaveFailed,
} from './persistedStore';
import { createQueue, type Queue } from './queue';
import { openStore } from './storage/reader';
import { LedgerWriter } from './storage/writer';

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
  /**
   * Like `save`, for a plan that neither reads, changes nor removes a stored entry.
   * It needs only the months that it adds to, so it overtakes whatever waits for history.
   */
  saveNew(plan: Plan): Promise<Change>;
  /** Replaces everything in one commit. No save runs while `build` does. */
  replace(
    build: (current: Ledger) => Promise<Ledger>,
    onWritten?: OnProgress,
  ): Promise<void>;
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
  const history = createHistory(files, opened.manifest, writer, {
    today,
    queue,
    show: () => persisted.write(writer.committed),
  });
  let loading: Promise<void> | undefined;
  let closed = false;

  function whileOpen<Result>(
    start: (loaded: Promise<void>) => Promise<Result>,
  ): Promise<Result> {
    if (closed) {
      return Promise.reject(new SaveFailed());
    }
    loading ??= history.loadAll();
    return start(loading);
  }

  const afterHistory: Queue = job =>
    whileOpen(loaded => loaded.then(() => queue(job)));

  const changeOf = (plan: Plan): Change | null =>
    typeof plan === 'function' ? plan(writer.committed) : plan;

  async function commit(plan: Plan): Promise<Change> {
    const change = changeOf(plan);
    if (!change) {
      return {};
    }
    const { ledger, undo } = applyCheckedChange(writer.committed, change);
    // First run gives way to the dashboard, and must stay up to show a failure.
    const inFirstRun = !writer.committed.device.firstRunDone;
    await (inFirstRun ? persisted.writeThenShow : persisted.write)(ledger);
    return undo;
  }

  async function commitNew(plan: Plan): Promise<Change> {
    const entries = changeOf(plan)?.add?.entries ?? [];
    await history.load(entries.map(entry => monthOf(entry.date)));
    // The plan runs again, as one of those months may have proved unreadable.
    return commit(plan);
  }

  return {
    redux: persisted.redux,
    files,
    fellBack: opened.fellBack,
    whole: () => afterHistory(async () => writer.committed),
    save: plan => afterHistory(() => commit(plan)),
    saveNew: plan => whileOpen(() => queue(() => commitNew(plan))),
    replace: (build, onWritten) =>
      afterHistory(async () =>
        persisted.writeThenShow(await build(writer.committed), onWritten),
      ),
    async close() {
      closed = true;
      await loading;
      return queue(persisted.idle);
    },
  };
}
