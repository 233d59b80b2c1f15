import { type BudgetStatus, budgetStatuses } from './budgets';
import { type Day, type DayRange, inRange } from './calendar';
import {
  type Difference,
  type Differences,
  differencesOf,
  type OverviewScope,
} from './comparison';
import { getById, type Ledger } from './ledger';
import { apportion, sum } from './money';
import { monthRange, rangeOf } from './periods';
import { ratesUsed } from './rates';
import type { Category, ExchangeRate } from './schema';
import { compareText } from './text';
import { accountSums, totalsOf } from './totals';
import { type Gaps, mergeGaps } from './valuation';

/** Amounts are in the base currency. */
export interface Portion {
  amountMinor: number;
  /** A percentage in whole tenths, so that the shares of a total add up to 100. */
  share: number;
  count: number;
}

export interface CategoryPortion extends Portion {
  category: Category;
  budget: BudgetStatus | null;
  /** Of the amount and the limit together. */
  gaps: Gaps;
}

export interface OverviewRow extends CategoryPortion {
  /** Null when there is nothing, or nothing complete, to compare. */
  change: Difference | null;
}

export interface Overview {
  range: DayRange;
  totalMinor: number;
  count: number;
  /** Every category with entries or a limit, largest first. */
  rows: OverviewRow[];
  differences: Differences;
  /** The stored rates that the amounts and limits rest on. */
  rates: ExchangeRate[];
  gaps: Gaps;
}

export const ROW_ORDERS = ['amount', 'change', 'budget'] as const;
export type RowOrder = (typeof ROW_ORDERS)[number];

const TENTHS = 10;

/** Gives each item its share of what they add up to. */
export function withShares<Item extends { amountMinor: number }>(
  items: readonly Item[],
): (Item & { share: number })[] {
  const amounts = items.map(item => item.amountMinor);
  const tenths = apportion(100 * TENTHS, amounts);
  return items.map((item, index) => ({
    ...item,
    share: (tenths[index] ?? 0) / TENTHS,
  }));
}

/** Several rows as one, such as "other". */
export function joinPortions(portions: readonly Portion[]): Portion {
  return {
    amountMinor: sum(portions.map(portion => portion.amountMinor)),
    share:
      sum(portions.map(({ share }) => Math.round(share * TENTHS))) / TENTHS,
    count: sum(portions.map(portion => portion.count)),
  };
}

/** A limit is for all spending of whole months, so no narrower view is measured against it. */
export function limitsApply({
  period,
  kind,
  accountIds = [],
}: OverviewScope): boolean {
  return (
    kind === 'expense' && period.kind !== 'custom' && accountIds.length === 0
  );
}

/** The rates behind a view's entries and limits, of some categories only if `categoryIds` is given. */
export function ratesBehind(
  ledger: Ledger,
  scope: OverviewScope,
  categoryIds?: readonly string[],
): ExchangeRate[] {
  const { baseCurrency, monthStartDay } = ledger.settings;
  const range = rangeOf(scope.period, monthStartDay);
  const limits = ledger.budgets.filter(
    ({ month, currency }) =>
      currency !== baseCurrency &&
      limitsApply(scope) &&
      inRange(monthRange(month, monthStartDay).from, range),
  );
  const sums = accountSums(ledger, { range, accountIds: scope.accountIds });
  const currencies = [...sums, ...limits]
    .filter(
      ({ categoryId }) =>
        getById(ledger.categories, categoryId).kind === scope.kind &&
        (categoryIds?.includes(categoryId) ?? true),
    )
    .map(({ currency }) => currency);
  return ratesUsed(new Set(currencies), baseCurrency, ledger.exchangeRates);
}

/** Every category with entries or a limit, largest first. It reads no other period. */
export function categoryRows(
  ledger: Ledger,
  scope: OverviewScope,
): CategoryPortion[] {
  const { period, kind, accountIds } = scope;
  const range = rangeOf(period, ledger.settings.monthStartDay);
  const spent = totalsOf(ledger, { range, accountIds }).categories.filter(
    total => total.kind === kind,
  );
  const budgets = limitsApply(scope) ? budgetStatuses(ledger, period) : [];
  const ids = new Set([...spent, ...budgets].map(item => item.categoryId));
  const rows = [...ids].map(id => {
    const total = spent.find(item => item.categoryId === id);
    const budget = budgets.find(item => item.categoryId === id) ?? null;
    return {
      category: getById(ledger.categories, id),
      amountMinor: total?.amountMinor ?? 0,
      count: total?.count ?? 0,
      budget,
      gaps: mergeGaps([total?.gaps ?? {}, budget?.gaps ?? {}]),
    };
  });
  rows.sort(
    (a, b) =>
      b.amountMinor - a.amountMinor ||
      compareText(a.category.name, b.category.name),
  );
  return withShares(rows);
}

/** One period's expenses or income by category. It also reads the period before. */
export function overviewOf(
  ledger: Ledger,
  scope: OverviewScope,
  today: Day,
): Overview {
  const { period, kind, accountIds } = scope;
  const range = rangeOf(period, ledger.settings.monthStartDay);
  const totals = totalsOf(ledger, { range, accountIds });
  const differences = differencesOf(ledger, scope, today);
  const rows = categoryRows(ledger, scope).map(row => ({
    ...row,
    change:
      differences.categories.find(item => item.category === row.category) ??
      null,
  }));
  return {
    range,
    totalMinor: totals[kind],
    count: sum(rows.map(row => row.count)),
    rows,
    differences,
    rates: ratesBehind(ledger, scope),
    gaps: totals.gaps[kind],
  };
}

const SORT_KEYS: Record<RowOrder, (row: OverviewRow) => number> = {
  amount: row => row.amountMinor,
  change: row => row.change?.deltaMinor ?? -Infinity,
  budget: row => row.budget?.fraction ?? -Infinity,
};

/** Largest first. Rows without a change or a limit come last, and ties keep their order. */
export function sortRows(
  rows: readonly OverviewRow[],
  order: RowOrder,
): OverviewRow[] {
  const keyOf = SORT_KEYS[order];
  return [...rows].sort((a, b) =>
    keyOf(a) === keyOf(b) ? 0 : Math.sign(keyOf(b) - keyOf(a)),
  );
}
