import { ALL_TIME, type DayRange } from './calendar';
import { isTransfer, type MonthEntries, sliceByDate } from './entries';
import {
  absentMonthsIn,
  currencyOf,
  getById,
  type Ledger,
  monthsIn,
} from './ledger';
import { memoise, remember } from './memo';
import { sum } from './money';
import type { CategoryKind } from './schema';
import {
  type CategoryPart,
  type Gaps,
  mergeGaps,
  type Valued,
  valueParts,
} from './valuation';

export interface Scope {
  range: DayRange;
  /** Every account when absent or empty. */
  accountIds?: readonly string[];
}

/** One category's transactions on one account, unconverted. */
export interface AccountSum {
  categoryId: string;
  accountId: string;
  minor: number;
  count: number;
}

export interface CategoryTotal {
  categoryId: string;
  kind: CategoryKind;
  /** In the base currency. Neither this nor `count` includes what lacks a rate. */
  amountMinor: number;
  count: number;
  gaps: Gaps;
}

export interface Totals {
  income: number;
  expense: number;
  net: number;
  /** The categories that have transactions, largest first. */
  categories: readonly CategoryTotal[];
  /** The currencies that those were recorded in. */
  currencies: readonly string[];
  gaps: Record<CategoryKind | 'net', Gaps>;
}

const noSums = (): Map<string, AccountSum> => new Map();

class SumTable {
  private readonly byCategory = new Map<string, Map<string, AccountSum>>();
  readonly sums: AccountSum[] = [];

  add(
    categoryId: string,
    accountId: string,
    minor: number,
    count: number,
  ): void {
    const byAccount = remember(this.byCategory, categoryId, noSums);
    const cell = byAccount.get(accountId);
    if (cell) {
      cell.minor += minor;
      cell.count += count;
    } else {
      const created = { categoryId, accountId, minor, count };
      byAccount.set(accountId, created);
      this.sums.push(created);
    }
  }
}

const sumsByCut = memoise<MonthEntries, Map<string, AccountSum[]>>(
  () => new Map(),
);

// Budget months cut calendar months at the same day each time, so the cuts are remembered too.
function monthSums(entries: MonthEntries, range: DayRange): AccountSum[] {
  const inside = sliceByDate(entries, range);
  return remember(
    sumsByCut(entries),
    `${inside[0]?.date}+${inside.length}`,
    () => {
      const table = new SumTable();
      for (const entry of inside) {
        if (!isTransfer(entry)) {
          table.add(entry.categoryId, entry.accountId, entry.amountMinor, 1);
        }
      }
      return table.sums;
    },
  );
}

/** Adds up a whole month before anything asks for it. */
export function prepareTotals(entries: MonthEntries): void {
  monthSums(entries, ALL_TIME);
}

/** Transactions added up by category and account. Transfers never count. */
export function accountSums(
  ledger: Ledger,
  { range, accountIds = [] }: Scope,
): (AccountSum & CategoryPart)[] {
  const table = new SumTable();
  for (const [, entries] of monthsIn(ledger, range)) {
    for (const { categoryId, accountId, minor, count } of monthSums(
      entries,
      range,
    )) {
      if (accountIds.length === 0 || accountIds.includes(accountId)) {
        table.add(categoryId, accountId, minor, count);
      }
    }
  }
  return table.sums.map(({ categoryId, accountId, minor, count }) => ({
    categoryId,
    accountId,
    minor,
    count,
    currency: currencyOf(ledger, accountId),
  }));
}

function addUp(
  ledger: Ledger,
  range: DayRange,
  parts: readonly ValuedSum[],
): Totals {
  const unreadableMonths = absentMonthsIn(ledger, 'unreadable', range);
  const byCategory = new Map<string, CategoryTotal>();
  for (const { categoryId, baseMinor, count, currency } of parts) {
    const total = remember(byCategory, categoryId, () => ({
      categoryId,
      kind: getById(ledger.categories, categoryId).kind,
      amountMinor: 0,
      count: 0,
      gaps: { missingRates: [], unreadableMonths },
    }));
    if (baseMinor === null) {
      total.gaps = mergeGaps([total.gaps, { missingRates: [currency] }]);
    } else {
      total.amountMinor += baseMinor;
      total.count += count;
    }
  }
  const categories = [...byCategory.values()].sort(
    (a, b) => b.amountMinor - a.amountMinor,
  );
  const ofKind = (kind: CategoryKind): { amount: number; gaps: Gaps } => {
    const rows = categories.filter(total => total.kind === kind);
    return {
      amount: sum(rows.map(total => total.amountMinor)),
      gaps: mergeGaps([{ unreadableMonths }, ...rows.map(total => total.gaps)]),
    };
  };
  const [income, expense] = [ofKind('income'), ofKind('expense')];
  return {
    income: income.amount,
    expense: expense.amount,
    net: income.amount - expense.amount,
    categories,
    currencies: [...new Set(parts.map(part => part.currency))],
    gaps: {
      income: income.gaps,
      expense: expense.gaps,
      net: mergeGaps([income.gaps, expense.gaps]),
    },
  };
}

const totalsByScope = memoise<Ledger, Map<string, Totals>>(() => new Map());

/** Income, expense and each category's total, in the base currency. The parts of a screen share one result. */
export function totalsOf(ledger: Ledger, scope: Scope): Totals {
  const { range, accountIds = [] } = scope;
  return remember(
    totalsByScope(ledger),
    JSON.stringify([range.from, range.to, accountIds]),
    () => addUp(ledger, range, valueParts(ledger, accountSums(ledger, scope))),
  );
}

export type ValuedSum = Valued<AccountSum & CategoryPart>;

/** The sums of consecutive ranges, such as days or months, valued so that they add up to their whole span. */
export function sumsByColumn(
  ledger: Ledger,
  columns: readonly { range: DayRange }[],
  accountIds?: Scope['accountIds'],
): ValuedSum[][] {
  const parts = columns.flatMap((column, index) =>
    accountSums(ledger, { range: column.range, accountIds }).map(part => ({
      ...part,
      index,
    })),
  );
  const byColumn = columns.map((): ValuedSum[] => []);
  for (const part of valueParts(ledger, parts)) {
    byColumn[part.index]?.push(part);
  }
  return byColumn;
}

/** Totals for consecutive ranges that add up to the totals of their whole span. */
export function totalsByColumn<Column extends { range: DayRange }>(
  ledger: Ledger,
  columns: readonly Column[],
  accountIds?: Scope['accountIds'],
): (Column & Totals)[] {
  const byColumn = sumsByColumn(ledger, columns, accountIds);
  return columns.map((column, index) => ({
    ...column,
    ...addUp(ledger, column.range, byColumn[index] ?? []),
  }));
}
