import {
  ALL_TIME,
  type DayRange,
  type Month,
  monthOf,
  touchesMonth,
} from './calendar';
import {
  compareEntries,
  type Entry,
  groupByMonth,
  isTransfer,
  type MonthEntries,
  type MonthSummary,
  summarise,
} from './entries';
import { memoise } from './memo';
import { sum } from './money';
import {
  type Account,
  type Budget,
  type Category,
  type DeviceMemory,
  deviceMemorySchema,
  type ExchangeRate,
  type RecurringRule,
  type Settings,
  settingsSchema,
  type Transaction,
  type Transfer,
} from './schema';

export interface TableRecords {
  accounts: Account;
  categories: Category;
  budgets: Budget;
  recurringRules: RecurringRule;
  exchangeRates: ExchangeRate;
}
export type TableName = keyof TableRecords;
export type Tables = {
  readonly [Name in TableName]: readonly TableRecords[Name][];
};

export const TABLE_NAMES: readonly TableName[] = [
  'accounts',
  'categories',
  'budgets',
  'recurringRules',
  'exchangeRates',
];

/** A month that is stored but not in memory. */
export interface AbsentMonth {
  reason: 'loading' | 'unreadable';
  summary: MonthSummary;
}

/** Everything that the user has stored. It is never changed in place. */
export interface Ledger extends Tables {
  readonly settings: Settings;
  readonly device: DeviceMemory;
  /** By calendar month. A month with no entries has no key. */
  readonly months: Readonly<Record<Month, MonthEntries>>;
  readonly absentMonths: Readonly<Record<Month, AbsentMonth>>;
}

export type LedgerContents = Partial<
  Omit<Ledger, 'months' | 'absentMonths'>
> & { entries?: Iterable<Entry> };

/** Builds a ledger from records in any order, without checking them. */
export function createLedger({
  entries = [],
  settings = settingsSchema.parse({ language: 'en', baseCurrency: 'EUR' }),
  device = deviceMemorySchema.parse({}),
  ...contents
}: LedgerContents = {}): Ledger {
  const months = [...groupByMonth(entries)].map(
    ([month, list]) => [month, list.sort(compareEntries)] as const,
  );
  return {
    settings,
    device,
    accounts: [],
    categories: [],
    budgets: [],
    recurringRules: [],
    exchangeRates: [],
    ...contents,
    months: Object.fromEntries(months),
    absentMonths: {},
  };
}

const indexById = memoise(
  (records: readonly { id: string }[]) =>
    new Map(records.map((record, index) => [record.id, index])),
);

export function findById<Item extends { id: string }>(
  records: readonly Item[],
  id: string | null | undefined,
): Item | undefined {
  const index = id ? indexById(records).get(id) : undefined;
  return index === undefined ? undefined : records[index];
}

/** For an id that a stored record refers to, which always exists. */
export function getById<Item extends { id: string }>(
  records: readonly Item[],
  id: string,
): Item {
  const record = findById(records, id);
  if (!record) {
    throw new RangeError('A record refers to one that does not exist');
  }
  return record;
}

export function currencyOf(ledger: Ledger, accountId: string): string {
  return getById(ledger.accounts, accountId).currency;
}

const sortedMonths = memoise((months: Ledger['months']) =>
  Object.entries(months).sort(([a], [b]) => (a < b ? -1 : 1)),
);

/** The months in memory that a range touches, oldest first. */
export function monthsIn(
  ledger: Ledger,
  range: DayRange = ALL_TIME,
): [Month, MonthEntries][] {
  const [first, last] = [monthOf(range.from), monthOf(range.to)];
  return sortedMonths(ledger.months).filter(
    pair => pair[0] >= first && pair[0] <= last,
  );
}

/** A summary of every stored month, in memory or not, oldest first. */
export function monthSummaries(ledger: Ledger): [Month, MonthSummary][] {
  const summaries: [Month, MonthSummary][] = monthsIn(ledger).map(
    ([month, entries]) => [month, summarise(entries)],
  );
  for (const [month, { summary }] of Object.entries(ledger.absentMonths)) {
    summaries.push([month, summary]);
  }
  return summaries.sort(([a], [b]) => (a < b ? -1 : 1));
}

export function countEntries(ledger: Ledger): {
  transactions: number;
  transfers: number;
} {
  const summaries = monthSummaries(ledger).map(([, summary]) => summary);
  return {
    transactions: sum(summaries.map(summary => summary.transactions)),
    transfers: sum(summaries.map(summary => summary.transfers)),
  };
}

export function absentMonthsIn(
  ledger: Ledger,
  reason: AbsentMonth['reason'],
  range: DayRange = ALL_TIME,
): Month[] {
  return Object.entries(ledger.absentMonths)
    .filter(
      ([month, absent]) =>
        absent.reason === reason && touchesMonth(range, month),
    )
    .map(([month]) => month)
    .sort();
}

/** Looks in the newest months first, where most edits are. */
export function findEntry(ledger: Ledger, id: string): Entry | undefined {
  for (const [, entries] of monthsIn(ledger).reverse()) {
    const entry = entries.find(candidate => candidate.id === id);
    if (entry) {
      return entry;
    }
  }
  return undefined;
}

/** A fee has its transfer's date, so both are in one month. */
export function feeOf(
  ledger: Ledger,
  transfer: Transfer,
): Transaction | undefined {
  return feesByTransfer(ledger.months[monthOf(transfer.date)] ?? []).get(
    transfer.id,
  );
}

const feesByTransfer = memoise((entries: MonthEntries) => {
  const fees = new Map<string, Transaction>();
  for (const entry of entries) {
    if (!isTransfer(entry) && entry.transferId !== null) {
      fees.set(entry.transferId, entry);
    }
  }
  return fees;
});
