import { type DayRange, type Month, monthOf } from './calendar';
import { remember } from './memo';
import type { Transaction, Transfer } from './schema';
import { compareText } from './text';

export type Entry = Transaction | Transfer;
export type EntryType = 'expense' | 'income' | 'transfer';

/** One calendar month's entries, in the order of `compareEntries`. */
export type MonthEntries = readonly Entry[];

export function isTransfer(entry: Entry): entry is Transfer {
  return 'fromAccountId' in entry;
}

export function typeOf(entry: Entry): EntryType {
  return isTransfer(entry) ? 'transfer' : entry.kind;
}

export function compareEntries(a: Entry, b: Entry): number {
  return (
    compareText(a.date, b.date) ||
    compareText(a.createdAt, b.createdAt) ||
    compareText(a.id, b.id)
  );
}

/** What an entry adds to an account, in that account's currency; zero if it does not touch it. */
export function movementOn(entry: Entry, accountId: string): number {
  if (isTransfer(entry)) {
    if (entry.fromAccountId === accountId) {
      return -entry.amountMinor;
    }
    return entry.toAccountId === accountId ? entry.toAmountMinor : 0;
  }
  if (entry.accountId !== accountId) {
    return 0;
  }
  return entry.kind === 'income' ? entry.amountMinor : -entry.amountMinor;
}

function firstIndexWhere(
  entries: MonthEntries,
  isPast: (entry: Entry) => boolean,
): number {
  let low = 0;
  let high = entries.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const entry = entries[middle];
    if (entry && isPast(entry)) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/** The part of a month inside a range: the same array if that is all of it, so memos hold. */
export function sliceByDate(
  entries: MonthEntries,
  { from, to }: DayRange,
): MonthEntries {
  const start = firstIndexWhere(entries, entry => entry.date >= from);
  const end = firstIndexWhere(entries, entry => entry.date > to);
  return end - start === entries.length ? entries : entries.slice(start, end);
}

export function groupByMonth(entries: Iterable<Entry>): Map<Month, Entry[]> {
  const months = new Map<Month, Entry[]>();
  for (const entry of entries) {
    remember(months, monthOf(entry.date), (): Entry[] => []).push(entry);
  }
  return months;
}

/** Enough of a month to know every balance without reading its entries. */
export interface MonthSummary {
  transactions: number;
  transfers: number;
  /** All amounts added up without sign or currency: a bound on any sum of them. */
  volume: number;
  /** Every account that the month touches, with its net change. */
  net: [accountId: string, minor: number][];
}

const summaries = new WeakMap<MonthEntries, MonthSummary>();

export function summarise(entries: MonthEntries): MonthSummary {
  return remember(summaries, entries, () => addUpMonth(entries));
}

/** Spares a month that is read from disk the pass that was made when it was written. */
export function adoptSummary(
  entries: MonthEntries,
  summary: MonthSummary,
): void {
  summaries.set(entries, summary);
}

function addUpMonth(entries: MonthEntries): MonthSummary {
  const net = new Map<string, number>();
  let transfers = 0;
  let volume = 0;
  const move = (accountId: string, minor: number): void => {
    net.set(accountId, (net.get(accountId) ?? 0) + minor);
    volume += Math.abs(minor);
  };
  for (const entry of entries) {
    if (isTransfer(entry)) {
      transfers += 1;
      move(entry.fromAccountId, -entry.amountMinor);
      move(entry.toAccountId, entry.toAmountMinor);
    } else {
      move(entry.accountId, movementOn(entry, entry.accountId));
    }
  }
  return {
    transactions: entries.length - transfers,
    transfers,
    volume,
    net: [...net],
  };
}
