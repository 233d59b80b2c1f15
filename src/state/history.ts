import {
  addMonths,
  ALL_TIME,
  type Day,
  type Month,
  monthOf,
} from '../ledger/calendar';
import type { FileStore } from '../services/files/types';
import type { Queue } from './queue';
import type { Manifest } from './storage/manifest';
import { readMonths } from './storage/reader';
import type { LedgerWriter } from './storage/writer';

/** These are shown ahead of the rest, so that Reports and a step back do not wait for all history. */
const RECENT_MONTHS = 3;
const MONTHS_AT_ONCE = 4;

export interface History {
  /** Reads those of the months that are not in memory. The caller must hold the queue's turn. */
  load(months: Month[]): Promise<void>;
  /** Reads every month, newest first and a few in each turn, so that a new entry gets one in between. */
  loadAll(): Promise<void>;
}

/** Brings in the months that opening left out. One that could not be read gets another try. */
export function createHistory(
  files: FileStore,
  manifest: Manifest | null,
  writer: LedgerWriter,
  { today, queue, show }: { today: Day; queue: Queue; show(): Promise<void> },
): History {
  async function load(months: Month[]): Promise<void> {
    // A month in memory may have changed since this manifest was written.
    const absent = Object.keys(writer.committed.absentMonths).filter(month =>
      months.includes(month),
    );
    while (manifest && absent.length > 0) {
      const slice = absent.splice(-MONTHS_AT_ONCE);
      writer.adopt(await readMonths(files, manifest, writer.committed, slice));
    }
  }

  async function loadSince(since: Month): Promise<void> {
    const months = Object.keys(writer.committed.absentMonths)
      .filter(month => month >= since)
      .sort();
    while (months.length > 0) {
      await queue(() => load(months.splice(-MONTHS_AT_ONCE)));
    }
    await queue(show);
  }

  return {
    load,
    async loadAll() {
      await loadSince(addMonths(monthOf(today), -RECENT_MONTHS));
      await loadSince(monthOf(ALL_TIME.from));
    },
  };
}
