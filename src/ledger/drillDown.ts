import type { Day, DayRange } from './calendar';
import type { Change } from './changes';
import type { OverviewScope } from './comparison';
import { isTransfer } from './entries';
import { absentMonthsIn, getById, type Ledger } from './ledger';
import { remember } from './memo';
import { apportion, sum } from './money';
import { rangeOf } from './periods';
import type { Transaction } from './schema';
import { findEntries } from './search';
import { compareText } from './text';
import { sumsByColumn, type ValuedSum } from './totals';
import type { Gaps } from './valuation';

export interface DrillScope extends OverviewScope {
  /** Every category of the kind when absent or empty. */
  categoryIds?: readonly string[];
}

/** What lies behind one figure of the overview. */
export interface Breakdown {
  range: DayRange;
  totalMinor: number;
  /** Like the total, without the entries that lack a rate. */
  count: number;
  sums: ValuedSum[];
  gaps: Gaps;
}

export interface ValuedEntry {
  entry: Transaction;
  currency: string;
  /** Null when its rate is missing. */
  baseMinor: number | null;
}

/** The entries of one currency that a missing rate keeps out of a total. */
export interface LeftOut {
  currency: string;
  minor: number;
  count: number;
}

export const ENTRY_ORDERS = ['date', 'size'] as const;
export type EntryOrder = (typeof ENTRY_ORDERS)[number];

/**
 * The figure of a whole period, or of one of its `columns`. A column is valued beside
 * the others, as the chart was: converted alone, it could be a cent off the figure tapped.
 */
export function breakdownOf(
  ledger: Ledger,
  { period, kind, accountIds, categoryIds = [] }: DrillScope,
  columns: readonly { range: DayRange }[] = [],
  index = 0,
): Breakdown {
  const column = columns[index];
  const range = column?.range ?? rangeOf(period, ledger.settings.monthStartDay);
  const all = column
    ? sumsByColumn(ledger, columns, accountIds)[index]
    : sumsByColumn(ledger, [{ range }], accountIds)[0];
  const sums = (all ?? []).filter(
    ({ categoryId }) =>
      getById(ledger.categories, categoryId).kind === kind &&
      (categoryIds.length === 0 || categoryIds.includes(categoryId)),
  );
  const valued = sums.filter(part => part.baseMinor !== null);
  return {
    range,
    totalMinor: sum(valued.map(part => part.baseMinor ?? 0)),
    count: sum(valued.map(part => part.count)),
    sums,
    gaps: {
      missingRates: leftOutOf(sums).map(({ currency }) => currency),
      unreadableMonths: absentMonthsIn(ledger, 'unreadable', range),
    },
  };
}

export function leftOutOf(sums: readonly ValuedSum[]): LeftOut[] {
  const byCurrency = new Map<string, LeftOut>();
  for (const { currency, minor, count, baseMinor } of sums) {
    if (baseMinor === null) {
      const part = remember(byCurrency, currency, () => ({
        currency,
        minor: 0,
        count: 0,
      }));
      part.minor += minor;
      part.count += count;
    }
  }
  return [...byCurrency.values()].sort((a, b) =>
    compareText(a.currency, b.currency),
  );
}

function transactionsIn(ledger: Ledger, range: DayRange): Transaction[] {
  return findEntries(ledger, { range }).filter(
    (entry): entry is Transaction => !isTransfer(entry),
  );
}

/** Newest or largest first. Their values add up to the total, and to each account's part of it. */
export function entriesBehind(
  ledger: Ledger,
  { range, sums }: Breakdown,
  order: EntryOrder,
): ValuedEntry[] {
  const cells = new Map<string, Map<string, [ValuedSum, ValuedEntry[]]>>();
  for (const part of sums) {
    remember(cells, part.categoryId, () => new Map()).set(part.accountId, [
      part,
      [],
    ]);
  }
  const entries: ValuedEntry[] = [];
  for (const entry of transactionsIn(ledger, range).reverse()) {
    const cell = cells.get(entry.categoryId)?.get(entry.accountId);
    if (cell) {
      const valued = { entry, currency: cell[0].currency, baseMinor: null };
      cell[1].push(valued);
      entries.push(valued);
    }
  }
  for (const byAccount of cells.values()) {
    for (const [{ baseMinor }, members] of byAccount.values()) {
      const weights = members.map(({ entry }) => entry.amountMinor);
      const shares = baseMinor === null ? [] : apportion(baseMinor, weights);
      members.forEach((member, place) => {
        member.baseMinor = shares[place] ?? null;
      });
    }
  }
  return order === 'size'
    ? entries.sort((a, b) => (b.baseMinor ?? -1) - (a.baseMinor ?? -1))
    : entries;
}

export function totalsByDay(entries: readonly ValuedEntry[]): Map<Day, number> {
  const totals = new Map<Day, number>();
  for (const { entry, baseMinor } of entries) {
    totals.set(entry.date, (totals.get(entry.date) ?? 0) + (baseMinor ?? 0));
  }
  return totals;
}

export function totalOfEntries(entries: readonly ValuedEntry[]): number {
  return sum(entries.map(({ baseMinor }) => baseMinor ?? 0));
}

/** Only the category changes, so a fee stays with its transfer, on its account and date. */
export function moveToCategory(
  ledger: Ledger,
  { range, ids }: { range: DayRange; ids: ReadonlySet<string> },
  categoryId: string,
  now: string,
): Change {
  const entries = transactionsIn(ledger, range)
    .filter(entry => ids.has(entry.id) && entry.categoryId !== categoryId)
    .map(entry => ({ ...entry, categoryId, updatedAt: now }));
  return { update: { entries } };
}
