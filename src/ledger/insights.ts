import { type BudgetStatus, budgetStatuses } from './budgets';
import { countDays, type Day } from './calendar';
import type { Ledger } from './ledger';
import { scaleAmount } from './money';
import { type Comparison, comparisonOf, type Period, rangeOf } from './periods';
import { type CategoryTotal, totalsOf } from './totals';
import { type Gaps, mergeGaps } from './valuation';

export interface SpendingChange extends Comparison {
  currentMinor: number;
  previousMinor: number;
  /** Null when nothing was spent before. */
  percent: number | null;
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

/** To a tenth of a percent. Null against nothing. */
export function percentChange(now: number, before: number): number | null {
  return before === 0 ? null : scaleAmount(now - before, 1000, before) / 10;
}

function changeOf(ledger: Ledger, comparison: Comparison): SpendingChange {
  const current = totalsOf(ledger, { range: comparison.current });
  const previous = totalsOf(ledger, { range: comparison.previous });
  return {
    ...comparison,
    currentMinor: current.expense,
    previousMinor: previous.expense,
    percent: percentChange(current.expense, previous.expense),
    gaps: mergeGaps([current.gaps.expense, previous.gaps.expense]),
  };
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
  const comparison = comparisonOf(period, monthStartDay, today);
  const hasBegun = range.from <= today;
  const statuses = budgetStatuses(ledger, period);
  const top = categories.find(
    total => total.kind === 'expense' && total.amountMinor > 0,
  );
  return {
    top: { category: top ?? null, gaps: gaps.expense },
    change: hasBegun ? changeOf(ledger, comparison) : null,
    daily: hasBegun ? dailyOf(ledger, comparison) : null,
    budgets: {
      over: statuses
        .filter(status => status.level === 'over')
        .sort((a, b) => (a.leftMinor ?? 0) - (b.leftMinor ?? 0)),
      count: statuses.length,
      gaps: mergeGaps(statuses.map(status => status.gaps)),
    },
  };
}
