import { ALL_TIME, type DayRange, lastDayOf, type Month } from './calendar';
import { type Entry, groupByMonth } from './entries';
import { absentMonthsIn, type Ledger } from './ledger';
import { type Period, rangeOf } from './periods';
import type { Account } from './schema';
import { type EntryFilter, findEntries } from './search';

/** What to export. */
export interface SelectionScope extends Omit<EntryFilter, 'range'> {
  /** Null is all time. */
  period: Period | null;
}

export interface Selection {
  scope: SelectionScope;
  /** For all time, from the first entry to the last. */
  range: DayRange;
  /** Oldest first. */
  entries: Entry[];
  accounts: Account[];
  /** Every movement on the accounts is included, so that their balances can be told. */
  hasBalances: boolean;
  /** Months in the period whose entries are missing. */
  unreadableMonths: Month[];
  /** Some of the period is not in memory yet. */
  isLoading: boolean;
}

function spanOf(entries: readonly Entry[], missing: Month[]): DayRange {
  const days = [
    ...entries.slice(0, 1).map(entry => entry.date),
    ...entries.slice(-1).map(entry => entry.date),
    ...missing.flatMap(month => [`${month}-01`, lastDayOf(month)]),
  ].sort();
  return { from: days[0] ?? ALL_TIME.from, to: days.at(-1) ?? ALL_TIME.to };
}

export function select(ledger: Ledger, scope: SelectionScope): Selection {
  const { period, accountIds = [], categoryIds, types, text } = scope;
  const range = period
    ? rangeOf(period, ledger.settings.monthStartDay)
    : ALL_TIME;
  const entries = findEntries(ledger, { ...scope, range });
  const unreadableMonths = absentMonthsIn(ledger, 'unreadable', range);
  return {
    scope,
    range: period ? range : spanOf(entries, unreadableMonths),
    entries,
    accounts: ledger.accounts.filter(
      ({ id }) => accountIds.length === 0 || accountIds.includes(id),
    ),
    hasBalances: !categoryIds?.length && !types?.length && !text,
    unreadableMonths,
    isLoading: absentMonthsIn(ledger, 'loading', range).length > 0,
  };
}

/** The one account whose every movement is selected, if there is one. */
export function statementAccount({
  scope,
  accounts,
  hasBalances,
}: Selection): Account | undefined {
  return hasBalances && scope.accountIds?.length === 1
    ? accounts[0]
    : undefined;
}

/** The ledger as if it held only what passes the filters, in any period. Its balances mean nothing. */
export function narrowLedger(ledger: Ledger, scope: SelectionScope): Ledger {
  const { accountIds = [], categoryIds = [], types = [], text } = scope;
  if (accountIds.length + categoryIds.length + types.length === 0 && !text) {
    return ledger;
  }
  const budgets = ledger.budgets.filter(
    ({ categoryId }) =>
      !text &&
      (types.length === 0 || types.includes('expense')) &&
      (categoryIds.length === 0 || categoryIds.includes(categoryId)),
  );
  const months = groupByMonth(findEntries(ledger, scope));
  return { ...ledger, budgets, months: Object.fromEntries(months) };
}
