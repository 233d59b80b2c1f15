import { type BudgetStatus, budgetStatuses } from './budgets';
import { countDays, type Day } from './calendar';
import { type Difference, differencesOf } from './comparison';
import type { Ledger } from './ledger';
import { scaleAmount } from './money';
import { type Comparison, type Period, rangeOf } from './periods';
import { type CategoryTotal, totalsOf } from './totals';
import { type Gaps, mergeGaps } from './valuation';

export interface SpendingChange extends Comparison {
  /** Null when neither period has spending, or a figure is incomplete. */
  difference: Difference | null;
  gaps: Gaps;
}

export interface DailyAverage {
  amountMinor: number;
  /** The days of the period that have begun. */
  days: number;
  gaps: Gaps;
}

export interface Insights {
  top: { category: CategoryTotal | null; gaps: Gaps };
  /** Null, like `daily`, for a period that has not begun. */
  change: SpendingChange | null;
  daily: DailyAverage | null;
  /** `over` has the largest excess first; `count` is how many categories have a limit. */
  budgets: { over: BudgetStatus[]; count: number; gaps: Gaps };
}

function changeOf(ledger: Ledger, period: Period, today: Day): SpendingChange {
  const scope = { period, kind: 'expense' } as const;
  const { total, current, previous, running } = differencesOf(
    ledger,
    scope,
    today,
  );
  const gaps = mergeGaps(
    [current, previous].map(range => totalsOf(ledger, { range }).gaps.expense),
  );
  return { difference: total, current, previous, running, gaps };
}

function dailyOf(ledger: Ledger, { current }: Comparison): DailyAverage {
  const { expense, gaps } = totalsOf(ledger, { range: current });
  const days = countDays(current);
  return {
    amountMinor: scaleAmount(expense, 1, days),
    days,
    gaps: gaps.expense,
  };
}

export function insightsOf(
  ledger: Ledger,
  period: Period,
  today: Day,
): Insights {
  const { monthStartDay } = ledger.settings;
  const range = rangeOf(period, monthStartDay);
  const { categories, gaps } = totalsOf(ledger, { range });
  const change = range.from <= today ? changeOf(ledger, period, today) : null;
  const statuses = budgetStatuses(ledger, period);
  const top = categories.find(
    total => total.kind === 'expense' && total.amountMinor > 0,
  );
  return {
    top: { category: top ?? null, gaps: gaps.expense },
    change,
    daily: change && dailyOf(ledger, change),
    budgets: {
      over: statuses
        .filter(status => status.level === 'over')
        .sort((a, b) => (a.leftMinor ?? 0) - (b.leftMinor ?? 0)),
      count: statuses.length,
      gaps: mergeGaps(statuses.map(status => status.gaps)),
    },
  };
}
