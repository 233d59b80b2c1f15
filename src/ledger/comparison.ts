import type { Day, DayRange } from './calendar';
import { getById, type Ledger } from './ledger';
import {
  type Comparison,
  comparisonOf,
  type Period,
  rangeOf,
  shiftPeriod,
} from './periods';
import type { Category, CategoryKind } from './schema';
import { type CategoryTotal, type Totals, totalsOf } from './totals';
import { type Gaps, hasGaps } from './valuation';

/** What the spending overview looks at. */
export interface OverviewScope {
  period: Period;
  kind: CategoryKind;
  /** Every account when absent or empty. */
  accountIds?: readonly string[];
}

/** An amount beside that of the period before, in the base currency. */
export interface Difference {
  previousMinor: number;
  /** Positive for a rise. */
  deltaMinor: number;
  /** 25 for a rise by a quarter. Null when there was nothing before: "new". */
  percent: number | null;
}

export interface CategoryDifference extends Difference {
  category: Category;
}

export interface Differences extends Comparison {
  total: Difference | null;
  /** Largest rise first, largest fall last. Those that fell to nothing are here too. */
  categories: CategoryDifference[];
}

type Figure = Pick<CategoryTotal, 'amountMinor' | 'gaps'>;

/** An incomplete figure is not compared: it would show a rise or fall that never happened. */
function differenceOf(now: Figure, before: Figure): Difference | null {
  const isEmpty = now.amountMinor === 0 && before.amountMinor === 0;
  if (isEmpty || hasGaps(now.gaps) || hasGaps(before.gaps)) {
    return null;
  }
  const previousMinor = before.amountMinor;
  const deltaMinor = now.amountMinor - previousMinor;
  const percent =
    previousMinor === 0 ? null : (deltaMinor * 100) / previousMinor;
  return { previousMinor, deltaMinor, percent };
}

function figureOf(totals: Totals, categoryId: string): Figure {
  const gaps: Gaps = { ...totals.gaps.net, missingRates: [] };
  return (
    totals.categories.find(total => total.categoryId === categoryId) ?? {
      amountMinor: 0,
      gaps,
    }
  );
}

/** The days that an overview reads: its period and the one before. */
export function rangeRead(period: Period, startDay: number): DayRange {
  return {
    from: rangeOf(shiftPeriod(period, -1), startDay).from,
    to: rangeOf(period, startDay).to,
  };
}

/** How a period differs from the one before. One that has not begun differs in nothing. */
export function differencesOf(
  ledger: Ledger,
  { period, kind, accountIds }: OverviewScope,
  today: Day,
): Differences {
  const comparison = comparisonOf(period, ledger.settings.monthStartDay, today);
  if (comparison.current.from > today) {
    return { ...comparison, total: null, categories: [] };
  }
  const now = totalsOf(ledger, { range: comparison.current, accountIds });
  const before = totalsOf(ledger, { range: comparison.previous, accountIds });
  const ids = [...now.categories, ...before.categories]
    .filter(total => total.kind === kind)
    .map(total => total.categoryId);
  const categories = [...new Set(ids)].flatMap(id => {
    const difference = differenceOf(figureOf(now, id), figureOf(before, id));
    return difference
      ? { ...difference, category: getById(ledger.categories, id) }
      : [];
  });
  return {
    ...comparison,
    total: differenceOf(
      { amountMinor: now[kind], gaps: now.gaps[kind] },
      { amountMinor: before[kind], gaps: before.gaps[kind] },
    ),
    categories: categories.sort((a, b) => b.deltaMinor - a.deltaMinor),
  };
}

/** The largest rises, then the largest falls: at most `count` of each. */
export function largestDifferences(
  { categories }: Differences,
  count: number,
): CategoryDifference[] {
  const rises = categories.filter(({ deltaMinor }) => deltaMinor > 0);
  const falls = categories.filter(({ deltaMinor }) => deltaMinor < 0).reverse();
  return [...rises.slice(0, count), ...falls.slice(0, count)];
}
