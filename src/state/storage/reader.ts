import { type DayRange, type Month, touchesMonth } from '../../ledger/calendar';
import { adoptSummary, type MonthEntries } from '../../ledger/entries';
import {
  type AbsentMonth,
  absentMonthsIn,
  createLedger,
  type Ledger,
  TABLE_NAMES,
} from '../../ledger/ledger';
import type { Settings } from '../../ledger/schema';
import { prepareTotals } from '../../ledger/totals';
import type { FileStore } from '../../services/files/types';
import { verify } from './checksum';
import {
  decodeManifest,
  LEDGER_FOLDER,
  type Manifest,
  type MonthPart,
  NewerStore,
  type Part,
  pathOf,
  SLOTS,
} from './manifest';
import { decodeMonth } from './monthFile';

/** There are stored files, and no generation of them can be opened. */
export class UnreadableStore extends Error {}

export interface OpenedStore {
  ledger: Ledger;
  /** Null on a fresh install. */
  manifest: Manifest | null;
  previous: Manifest | null;
  /** The names in the ledger's folder. */
  listed: string[];
  /** A slot was passed over, so the last save may be missing. */
  fellBack: boolean;
}

export function emptyStore(listed: string[] = []): OpenedStore {
  return {
    ledger: createLedger(),
    manifest: null,
    previous: null,
    listed,
    fellBack: false,
  };
}

async function readPart(files: FileStore, part: Part): Promise<string> {
  return verify(await files.readText(pathOf(part.file)), part.checksum);
}

/** It is added up here, a slice at a time, so that no screen has to do years at once. */
async function readMonth(
  files: FileStore,
  part: MonthPart,
): Promise<MonthEntries> {
  const entries = decodeMonth(await readPart(files, part));
  adoptSummary(entries, part.summary);
  prepareTotals(entries);
  return entries;
}

/** The ledger with these of its absent months read in, or marked as unreadable. */
export async function readMonths(
  files: FileStore,
  manifest: Manifest,
  ledger: Ledger,
  wanted: Month[],
): Promise<Ledger> {
  const months: Record<Month, MonthEntries> = { ...ledger.months };
  const absentMonths: Record<Month, AbsentMonth> = { ...ledger.absentMonths };
  const parts = Object.entries(manifest.months).filter(([month]) =>
    wanted.includes(month),
  );
  await Promise.all(
    parts.map(async ([month, part]) => {
      try {
        months[month] = await readMonth(files, part);
        delete absentMonths[month];
      } catch {
        absentMonths[month] = { reason: 'unreadable', summary: part.summary };
      }
    }),
  );
  return { ...ledger, months, absentMonths };
}

async function readGeneration(
  files: FileStore,
  manifest: Manifest,
  firstRange: DayRange,
): Promise<Ledger> {
  const tables = await Promise.all(
    TABLE_NAMES.map(async name => {
      const part = manifest.tables[name];
      return [name, part ? JSON.parse(await readPart(files, part)) : []];
    }),
  );
  const absent = Object.entries(manifest.months).map(
    ([month, { summary }]): [Month, AbsentMonth] => [
      month,
      { reason: 'loading', summary },
    ],
  );
  const ledger = {
    ...createLedger({
      ...Object.fromEntries(tables),
      settings: manifest.settings,
      device: manifest.device,
    }),
    absentMonths: Object.fromEntries(absent),
  };
  const first = Object.keys(manifest.months).filter(month =>
    touchesMonth(firstRange, month),
  );
  return readMonths(files, manifest, ledger, first);
}

async function readManifests(
  files: FileStore,
  slots: string[],
): Promise<Manifest[]> {
  const results = await Promise.allSettled(
    slots.map(async slot => decodeManifest(await files.readText(pathOf(slot)))),
  );
  const manifests = results.flatMap(result => {
    if (result.status === 'rejected' && result.reason instanceof NewerStore) {
      throw result.reason;
    }
    return result.status === 'fulfilled' ? [result.value] : [];
  });
  return manifests.sort((a, b) => b.generation - a.generation);
}

/**
 * Opens the newest generation that verifies, with only the months that the first screen needs.
 * It writes nothing, and throws rather than take an unreadable store for an empty one.
 */
export async function openStore(
  files: FileStore,
  firstRange: (settings: Settings) => DayRange,
): Promise<OpenedStore> {
  const listed = await files.list(LEDGER_FOLDER);
  const slots = SLOTS.filter(slot => listed.includes(slot));
  const [newest, older = null] = await readManifests(files, slots);
  if (!newest) {
    // The first slot is written, empty, before any data. Alone, it never held any.
    if (listed.every(name => name === SLOTS[0])) {
      return emptyStore(listed);
    }
    throw new UnreadableStore();
  }
  const read = (manifest: Manifest): Promise<Ledger | null> =>
    readGeneration(files, manifest, firstRange(manifest.settings)).catch(
      () => null,
    );
  const ledger = await read(newest);
  // Going back one save is better than losing a month, but only helps if that save wrote the month.
  const lastSaveIsDamaged =
    !ledger ||
    absentMonthsIn(ledger, 'unreadable').some(
      month => newest.months[month]?.file !== older?.months[month]?.file,
    );
  // The empty generation before the first save is nothing to go back to.
  const olderLedger =
    older && older.generation > 0 && lastSaveIsDamaged
      ? await read(older)
      : null;
  if (olderLedger) {
    return {
      ledger: olderLedger,
      manifest: older,
      previous: null,
      listed,
      fellBack: true,
    };
  }
  if (!ledger) {
    throw new UnreadableStore();
  }
  return {
    ledger,
    manifest: newest,
    previous: older,
    listed,
    fellBack: !older && slots.length === SLOTS.length,
  };
}
