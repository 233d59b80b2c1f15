import { type Month, monthOf } from './calendar';
import {
  compareEntries,
  type Entry,
  groupByMonth,
  isTransfer,
  type MonthEntries,
} from './entries';
import {
  feeOf,
  type Ledger,
  monthsIn,
  type TableName,
  type TableRecords,
  type Tables,
} from './ledger';
import { pairKey } from './rates';
import type { DeviceMemory, Settings } from './schema';

export type Records = Partial<Tables> & { readonly entries?: readonly Entry[] };

/** One user action, saved as one commit. */
export interface Change {
  /** New records. Adding one again replaces it, so a repeated save does no harm. */
  add?: Records;
  /** New versions of stored records. An entry's date may differ from the stored one. */
  update?: Records;
  /** Removing a transfer removes its fee too. */
  remove?: Records;
  settings?: Partial<Settings>;
  device?: Partial<DeviceMemory>;
}

export interface Applied {
  ledger: Ledger;
  /** The change that puts the records back. It leaves settings alone. */
  undo: Change;
}

interface Edit<Item> {
  added: Item[];
  /** As they were stored before. */
  replaced: Item[];
  removed: Item[];
}

type AnyRecord = TableRecords[TableName] | Entry;

function keyOf(record: AnyRecord): string {
  return 'id' in record ? record.id : pairKey(record);
}

function editOf<Item extends AnyRecord>(
  written: readonly Item[],
  displaced: readonly Item[],
): Edit<Item> {
  const [writtenKeys, displacedKeys] = [
    new Set(written.map(keyOf)),
    new Set(displaced.map(keyOf)),
  ];
  return {
    added: written.filter(record => !displacedKeys.has(keyOf(record))),
    replaced: displaced.filter(record => writtenKeys.has(keyOf(record))),
    removed: displaced.filter(record => !writtenKeys.has(keyOf(record))),
  };
}

/** What a change adds or updates in one table. */
export function writtenTo<Name extends keyof Records>(
  change: Change,
  name: Name,
): NonNullable<Records[Name]>[number][] {
  return [...(change.add?.[name] ?? []), ...(change.update?.[name] ?? [])];
}

function editTable<Item extends AnyRecord>(
  stored: readonly Item[],
  written: readonly Item[],
  removals: readonly Item[] = [],
): Edit<Item> & { records: readonly Item[] } {
  if (written.length + removals.length === 0) {
    return { records: stored, added: [], replaced: [], removed: [] };
  }
  const touched = new Set([...written, ...removals].map(keyOf));
  const records = new Map(stored.map(record => [keyOf(record), record]));
  removals.forEach(record => records.delete(keyOf(record)));
  written.forEach(record => records.set(keyOf(record), record));
  const displaced = stored.filter(record => touched.has(keyOf(record)));
  return { records: [...records.values()], ...editOf(written, displaced) };
}

/** The stored versions of entries: in the months of their dates, or anywhere for those that may have moved. */
function storedVersions(
  ledger: Ledger,
  entries: readonly Entry[],
  mayHaveMoved: readonly Entry[],
): Entry[] {
  const wanted = new Set([...entries, ...mayHaveMoved].map(keyOf));
  const take = (month: MonthEntries = []): Entry[] =>
    month.filter(entry => wanted.delete(entry.id));
  const likelyMonths = new Set(
    [...entries, ...mayHaveMoved].map(entry => monthOf(entry.date)),
  );
  const found = [...likelyMonths].flatMap(month => take(ledger.months[month]));
  return mayHaveMoved.some(entry => wanted.has(entry.id))
    ? [...found, ...monthsIn(ledger).flatMap(([, month]) => take(month))]
    : found;
}

function editEntries(
  ledger: Ledger,
  change: Change,
): Edit<Entry> & { months: Ledger['months'] } {
  const written = writtenTo(change, 'entries');
  const removals = storedVersions(ledger, [], change.remove?.entries ?? []);
  const fees = removals.flatMap(
    entry => (isTransfer(entry) && feeOf(ledger, entry)) || [],
  );
  const displaced = storedVersions(
    ledger,
    [...(change.add?.entries ?? []), ...removals, ...fees],
    change.update?.entries ?? [],
  );
  const [leaving, arriving] = [groupByMonth(displaced), groupByMonth(written)];
  const changedMonths = new Set([...leaving.keys(), ...arriving.keys()]);
  const months: Record<Month, MonthEntries> = { ...ledger.months };
  for (const month of changedMonths) {
    const gone = new Set(leaving.get(month));
    const entries = (months[month] ?? [])
      .filter(entry => !gone.has(entry))
      .concat(arriving.get(month) ?? []);
    if (entries.length === 0) {
      delete months[month];
    } else {
      months[month] = entries.sort(compareEntries);
    }
  }
  return {
    months: changedMonths.size > 0 ? months : ledger.months,
    ...editOf(written, displaced),
  };
}

/** Applies a change without checking it. Tables and months that it does not touch stay the same objects. */
export function applyChange(ledger: Ledger, change: Change): Applied {
  const { remove } = change;
  const accounts = editTable(
    ledger.accounts,
    writtenTo(change, 'accounts'),
    remove?.accounts,
  );
  const categories = editTable(
    ledger.categories,
    writtenTo(change, 'categories'),
    remove?.categories,
  );
  const budgets = editTable(
    ledger.budgets,
    writtenTo(change, 'budgets'),
    remove?.budgets,
  );
  const rules = editTable(
    ledger.recurringRules,
    writtenTo(change, 'recurringRules'),
    remove?.recurringRules,
  );
  const rates = editTable(
    ledger.exchangeRates,
    writtenTo(change, 'exchangeRates'),
    remove?.exchangeRates,
  );
  const entries = editEntries(ledger, change);
  const collect = (part: keyof Edit<unknown>): Records => ({
    accounts: accounts[part],
    categories: categories[part],
    budgets: budgets[part],
    recurringRules: rules[part],
    exchangeRates: rates[part],
    entries: entries[part],
  });
  return {
    ledger: {
      settings: change.settings
        ? { ...ledger.settings, ...change.settings }
        : ledger.settings,
      device: change.device
        ? { ...ledger.device, ...change.device }
        : ledger.device,
      accounts: accounts.records,
      categories: categories.records,
      budgets: budgets.records,
      recurringRules: rules.records,
      exchangeRates: rates.records,
      months: entries.months,
      absentMonths: ledger.absentMonths,
    },
    undo: {
      remove: collect('added'),
      update: collect('replaced'),
      add: collect('removed'),
    },
  };
}
