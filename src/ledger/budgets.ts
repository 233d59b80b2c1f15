import type { Month } from './calendar';
import { absentMonthsIn, type Ledger } from './ledger';
import { remember } from './memo';
import { sum } from './money';
import { type Period, rangeOf, splitByMonth } from './periods';
import type { Budget } from './schema';
import { totalsOf } from './totals';
import { type Gaps, hasGaps, inBase, mergeGaps } from './valuation';

/** `unknown` takes the place of `fine` when a figure is incomplete, so that such a bar is never green. */
export type BudgetLevel = 'fine' | 'near' | 'over' | 'unknown';

/** Spending against a limit, in the base currency. */
export interface BudgetUse {
  /** Null when the limit's own currency has no rate. */
  limitMinor: number | null;
  spentMinor: number;
  /** Negative when over. */
  leftMinor: number | null;
  /** For drawing and sorting: 1 is the whole limit, and spending against none is Infinity. */
  fraction: number;
  level: BudgetLevel;
  gaps: Gaps;
}

export interface BudgetStatus extends BudgetUse {
  categoryId: string;
}

function measure(
  limitMinor: number | null,
  spentMinor: number,
  gaps: Gaps,
): BudgetUse {
  if (limitMinor === null) {
    return {
      limitMinor,
      spentMinor,
      leftMinor: null,
      fraction: 0,
      level: 'unknown',
      gaps,
    };
  }
  const within =
    spentMinor > 0 && spentMinor * 5 >= limitMinor * 4
      ? 'near'
      : hasGaps(gaps)
        ? 'unknown'
        : 'fine';
  return {
    limitMinor,
    spentMinor,
    leftMinor: limitMinor - spentMinor,
    fraction: spentMinor === 0 ? 0 : spentMinor / limitMinor,
    level: spentMinor > limitMinor ? 'over' : within,
    gaps,
  };
}

export function budgetsOf(ledger: Ledger, month: Month): Budget[] {
  return ledger.budgets.filter(budget => budget.month === month);
}

/** Each category with a limit, most used first. Limits add up over months; a custom range has none. */
export function budgetStatuses(ledger: Ledger, period: Period): BudgetStatus[] {
  if (period.kind === 'custom') {
    return [];
  }
  const { monthStartDay } = ledger.settings;
  const range = rangeOf(period, monthStartDay);
  const limits = new Map<string, Budget[]>();
  for (const { month } of splitByMonth(range, monthStartDay)) {
    for (const budget of budgetsOf(ledger, month)) {
      remember(limits, budget.categoryId, (): Budget[] => []).push(budget);
    }
  }
  const { categories } = totalsOf(ledger, { range });
  const unreadableMonths = absentMonthsIn(ledger, 'unreadable', range);
  const statuses = [...limits].map(([categoryId, budgets]) => {
    const spent = categories.find(total => total.categoryId === categoryId);
    const values = budgets.map(budget =>
      inBase(ledger, budget.limitMinor, budget.currency),
    );
    const missingRates = budgets
      .filter((_, index) => values[index] === null)
      .map(budget => budget.currency);
    const limit =
      missingRates.length > 0 ? null : sum(values.map(value => value ?? 0));
    const gaps = mergeGaps([
      { missingRates, unreadableMonths },
      spent?.gaps ?? {},
    ]);
    return { categoryId, ...measure(limit, spent?.amountMinor ?? 0, gaps) };
  });
  return statuses.sort(
    (a, b) => b.fraction - a.fraction || b.spentMinor - a.spentMinor,
  );
}

/** All limits together. A category whose limit lacks a rate stays out, with its spending. */
export function overallBudgetUse(statuses: readonly BudgetStatus[]): BudgetUse {
  const known = statuses.filter(status => status.limitMinor !== null);
  return measure(
    sum(known.map(status => status.limitMinor ?? 0)),
    sum(known.map(status => status.spentMinor)),
    mergeGaps(statuses.map(status => status.gaps)),
  );
}
