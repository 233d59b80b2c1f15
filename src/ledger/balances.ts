import {
  ALL_TIME,
  type Day,
  type DayRange,
  lastDayOf,
  type Month,
  monthOf,
} from './calendar';
import {
  type Entry,
  type MonthSummary,
  movementOn,
  sliceByDate,
  summarise,
} from './entries';
import { absentMonthsIn, type Ledger, monthSummaries } from './ledger';
import { memoise } from './memo';
import { type Gaps, inBase, mergeGaps } from './valuation';

/** By account id, in each account's own currency. */
export type Balances = ReadonlyMap<string, number>;

function addNet(balances: Map<string, number>, summary: MonthSummary): void {
  for (const [accountId, minor] of summary.net) {
    balances.set(accountId, (balances.get(accountId) ?? 0) + minor);
  }
}

/** Balances at the end of each of some days, given oldest first, in one pass over the months. */
export function balancesOnDays(
  ledger: Ledger,
  days: readonly Day[],
): Balances[] {
  const running = new Map(
    ledger.accounts.map(account => [account.id, account.openingBalanceMinor]),
  );
  const pending = monthSummaries(ledger).reverse();
  return days.map(day => {
    const month = monthOf(day);
    const endsMonth = day === lastDayOf(month);
    for (
      let next = pending.at(-1);
      next && (next[0] < month || (next[0] === month && endsMonth));
      next = pending.at(-1)
    ) {
      addNet(running, next[1]);
      pending.pop();
    }
    const balances = new Map(running);
    if (!endsMonth) {
      addNet(
        balances,
        summarise(
          sliceByDate(ledger.months[month] ?? [], {
            from: ALL_TIME.from,
            to: day,
          }),
        ),
      );
    }
    return balances;
  });
}

export function balancesOn(ledger: Ledger, day: Day): Balances {
  return balancesOnDays(ledger, [day])[0] ?? new Map();
}

/** A balance counts every entry, whatever its date. It needs no month in memory. */
export const balancesOf = memoise((ledger: Ledger): Balances =>
  balancesOn(ledger, ALL_TIME.to),
);

export function balanceOf(ledger: Ledger, accountId: string): number {
  return balancesOf(ledger).get(accountId) ?? 0;
}

export interface NetWorth {
  amountMinor: number;
  gaps: Gaps;
}

/** The sum of converted balances, archived accounts included. */
export function netWorthOf(
  ledger: Ledger,
  balances: Balances = balancesOf(ledger),
): NetWorth {
  let amountMinor = 0;
  const missingRates = [];
  for (const { id, currency } of ledger.accounts) {
    const value = inBase(ledger, balances.get(id) ?? 0, currency);
    if (value === null) {
      missingRates.push(currency);
    } else {
      amountMinor += value;
    }
  }
  return { amountMinor, gaps: mergeGaps([{ missingRates }]) };
}

export interface StatementLine {
  entry: Entry;
  movementMinor: number;
  /** The account's balance after this entry. */
  balanceMinor: number;
}

/** An account's entries, newest first, with a running balance. `limit` spares a list the rows that it does not show. */
export function statementOf(
  ledger: Ledger,
  accountId: string,
  {
    range = ALL_TIME,
    limit = Infinity,
  }: { range?: DayRange; limit?: number } = {},
): StatementLine[] {
  const lines: StatementLine[] = [];
  const unreadable = new Set<Month>(absentMonthsIn(ledger, 'unreadable'));
  let balanceMinor = balancesOn(ledger, range.to).get(accountId) ?? 0;
  for (const [month, summary] of monthSummaries(ledger).reverse()) {
    const net = summary.net.find(([id]) => id === accountId)?.[1];
    if (net === undefined) {
      continue;
    }
    if (unreadable.has(month) && lastDayOf(month) <= range.to) {
      balanceMinor -= net;
    }
    for (const entry of [
      ...sliceByDate(ledger.months[month] ?? [], range),
    ].reverse()) {
      const movementMinor = movementOn(entry, accountId);
      if (
        movementMinor !== 0 &&
        lines.push({ entry, movementMinor, balanceMinor }) >= limit
      ) {
        return lines;
      }
      balanceMinor -= movementMinor;
    }
  }
  return lines;
}
