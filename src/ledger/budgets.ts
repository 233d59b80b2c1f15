import type { Month } from './calendar';
import { absentMonthsIn, type Ledger } from './ledger';
import { memoise, remember } from './memo';
import { sum } from './money';
import { type Period, rangeOf, splitByMonth } from './periods';
import type { Budget } from './schema';
import { accountSums } from './totals';
import {
  type CategoryPart,
  type Gaps,
  hasGaps,
  inBase,
  mergeGaps,
  valueParts,
} from './valuation';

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
  /** Set when only some of the period's months have a limit. The figures are of those alone. */
  coverage?: { limited: number; months: number };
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

/** One month's limit with what was spent against it. */
interface MonthLimit {
  budget: Budget;
  spending: CategoryPart[];
  unreadableMonths: Month[];
}

/** Limits add up over months, and so does the spending of those same months. */
function measureMonths(
  ledger: Ledger,
  months: readonly MonthLimit[],
): BudgetUse {
  const limits = months.map(({ budget: { limitMinor, currency } }) => ({
    currency,
    baseMinor: inBase(ledger, limitMinor, currency),
  }));
  const spending = valueParts(
    ledger,
    months.flatMap(month => month.spending),
  );
  const missingRates = [...limits, ...spending]
    .filter(part => part.baseMinor === null)
    .map(part => part.currency);
  return measure(
    limits.some(part => part.baseMinor === null)
      ? null
      : sum(limits.map(part => part.baseMinor ?? 0)),
    sum(spending.map(part => part.baseMinor ?? 0)),
    mergeGaps([{ missingRates }, ...months]),
  );
}

const budgetsByMonth = memoise((budgets: readonly Budget[]) => {
  const months = new Map<Month, Budget[]>();
  for (const budget of budgets) {
    remember(months, budget.month, (): Budget[] => []).push(budget);
  }
  return months;
});

export function budgetsOf(ledger: Ledger, month: Month): readonly Budget[] {
  return budgetsByMonth(ledger.budgets).get(month) ?? [];
}

/** Each category with a limit, most used first. A custom range has none. */
export function budgetStatuses(ledger: Ledger, period: Period): BudgetStatus[] {
  if (period.kind === 'custom') {
    return [];
  }
  const { monthStartDay } = ledger.settings;
  const months = splitByMonth(rangeOf(period, monthStartDay), monthStartDay);
  const limits = new Map<string, MonthLimit[]>();
  for (const { month, range } of months) {
    const budgets = budgetsOf(ledger, month);
    const sums = budgets.length > 0 ? accountSums(ledger, { range }) : [];
    const unreadableMonths = absentMonthsIn(ledger, 'unreadable', range);
    for (const budget of budgets) {
      remember(limits, budget.categoryId, (): MonthLimit[] => []).push({
        budget,
        spending: sums.filter(part => part.categoryId === budget.categoryId),
        unreadableMonths,
      });
    }
  }
  const statuses = [...limits].map(([categoryId, own]) => ({
    categoryId,
    ...measureMonths(ledger, own),
    ...(own.length < months.length && {
      coverage: { limited: own.length, months: months.length },
    }),
  }));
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
