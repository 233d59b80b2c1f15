import { type BudgetUse, budgetStatuses } from './budgets';
import {
  addMonths,
  countDays,
  type Day,
  inRange,
  type Month,
} from './calendar';
import { type Breakdown, breakdownOf, type DrillScope } from './drillDown';
import { getById, type Ledger } from './ledger';
import { scaleAmount, sum } from './money';
import { limitsApply, type Portion, withShares } from './overview';
import { budgetMonthOf, type Period, rangeOf } from './periods';
import type { Account } from './schema';
import { type Gaps, hasGaps, mergeGaps } from './valuation';

const HISTORY_MONTHS = 12;

export interface History {
  /** Oldest first. Each amount is what the category's row shows for that month. */
  months: { month: Month; amountMinor: number; limitMinor: number | null }[];
  /** Of the finished months since the first with any money; null if there is none. */
  averageMinor: number | null;
  gaps: Gaps;
}

export interface Pace {
  /** Today included. */
  daysLeft: number;
  /** Rounded down, so that spending it each day stays within the limit. */
  perDayMinor: number;
  /** Spending up to today less an even part of the limit. Positive when ahead of pace. */
  aheadMinor: number;
}

export interface AccountPortion extends Portion {
  account: Account;
  /** In the account's own currency. */
  ownMinor: number;
  lacksRate: boolean;
}

/** The month of a period that is nearest to today. */
export function nearestMonth(
  period: Period,
  startDay: number,
  today: Day,
): Month {
  const { from, to } = rangeOf(period, startDay);
  const day = today < from ? from : today > to ? to : today;
  return budgetMonthOf(day, startDay);
}

/** One category's twelve months up to `lastMonth`. */
export function historyOf(
  ledger: Ledger,
  scope: DrillScope,
  lastMonth: Month,
  today: Day,
): History {
  const months = Array.from({ length: HISTORY_MONTHS }, (_, index) => {
    const month = addMonths(lastMonth, index + 1 - HISTORY_MONTHS);
    const monthly = { ...scope, period: { kind: 'month', month } } as const;
    const { totalMinor, gaps } = breakdownOf(ledger, monthly);
    const budget = limitsApply(monthly)
      ? budgetStatuses(ledger, monthly.period).find(({ categoryId }) =>
          scope.categoryIds?.includes(categoryId),
        )
      : undefined;
    const limitMinor = budget?.limitMinor ?? null;
    return { month, amountMinor: totalMinor, limitMinor, gaps };
  });
  const running = budgetMonthOf(today, ledger.settings.monthStartDay);
  const firstUsed = months.find(({ amountMinor }) => amountMinor > 0)?.month;
  const counted = months
    .filter(({ month }) => firstUsed && month >= firstUsed && month < running)
    .filter(({ gaps }) => gaps.unreadableMonths.length === 0)
    .map(({ amountMinor }) => amountMinor);
  return {
    months,
    averageMinor:
      counted.length > 0 ? scaleAmount(sum(counted), 1, counted.length) : null,
    gaps: mergeGaps(months.map(({ gaps }) => gaps)),
  };
}

/** For a running month with complete figures. An entry dated ahead lowers what is left, and is not yet spent. */
export function paceOf(
  ledger: Ledger,
  scope: DrillScope,
  { limitMinor, leftMinor, gaps }: BudgetUse,
  today: Day,
): Pace | null {
  const range = rangeOf(scope.period, ledger.settings.monthStartDay);
  const isRunning = scope.period.kind === 'month' && inRange(today, range);
  if (
    !isRunning ||
    hasGaps(gaps) ||
    limitMinor === null ||
    leftMinor === null
  ) {
    return null;
  }
  const soFar = { from: range.from, to: today };
  const daysLeft = countDays({ from: today, to: range.to });
  const { totalMinor } = breakdownOf(ledger, scope, [{ range: soFar }]);
  return {
    daysLeft,
    perDayMinor: Math.floor(Math.max(leftMinor, 0) / daysLeft),
    aheadMinor:
      totalMinor - scaleAmount(limitMinor, countDays(soFar), countDays(range)),
  };
}

/** One category's figure by account, largest first. */
export function splitByAccount(
  ledger: Ledger,
  { sums }: Breakdown,
): AccountPortion[] {
  const portions = sums.map(({ accountId, baseMinor, minor, count }) => ({
    account: getById(ledger.accounts, accountId),
    amountMinor: baseMinor ?? 0,
    ownMinor: minor,
    count,
    lacksRate: baseMinor === null,
  }));
  return withShares(portions.sort((a, b) => b.amountMinor - a.amountMinor));
}
