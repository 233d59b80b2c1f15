import { balancesOn, balancesOnDays, netWorthOf } from './balances';
import {
  addMonths,
  addToDay,
  countDays,
  type Day,
  type DayRange,
  daysOf,
  type Month,
} from './calendar';
import { absentMonthsIn, type Ledger } from './ledger';
import { remember } from './memo';
import { monthRange, type Period, rangeOf, splitByMonth } from './periods';
import { type Totals, totalsByColumn, totalsOf } from './totals';
import { type Gaps, mergeGaps } from './valuation';

/** One month alone shows no trend, so the months before it stand beside it. */
const MONTHS_IN_VIEW = 6;
const MAX_MONTH_COLUMNS = 36;
const MAX_LINE_POINTS = 62;

interface MonthPart {
  month: Month;
  range: DayRange;
}

export interface CashFlow {
  unit: 'month' | 'year';
  /** A year's column carries its first month. */
  columns: (MonthPart & Totals)[];
  gaps: Gaps;
}

function joinByYear(months: readonly MonthPart[]): MonthPart[] {
  const years = new Map<string, MonthPart>();
  for (const part of months) {
    const year = remember(years, part.month.slice(0, 4), () => ({ ...part }));
    year.range = { from: year.range.from, to: part.range.to };
  }
  return [...years.values()];
}

/** Income and expense by budget month, or by year over a long range. */
export function cashFlowOf(ledger: Ledger, period: Period): CashFlow {
  const { monthStartDay } = ledger.settings;
  const range =
    period.kind === 'month'
      ? monthRange(
          addMonths(period.month, 1 - MONTHS_IN_VIEW),
          monthStartDay,
          MONTHS_IN_VIEW,
        )
      : rangeOf(period, monthStartDay);
  const months = splitByMonth(range, monthStartDay);
  const unit = months.length > MAX_MONTH_COLUMNS ? 'year' : 'month';
  // Months outside the period share no total, so each is rounded as its dashboard is.
  const columns =
    period.kind === 'month'
      ? months.map(part => ({ ...part, ...totalsOf(ledger, part) }))
      : totalsByColumn(ledger, unit === 'year' ? joinByYear(months) : months);
  return {
    unit,
    columns,
    gaps: mergeGaps(columns.map(column => column.gaps.net)),
  };
}

export interface NetWorthTrend {
  /** Net worth at the end of each day; null after today. */
  points: { day: Day; amountMinor: number | null }[];
  /** The line's last point, with its change since the range began. Null if that lies ahead. */
  latest: { day: Day; amountMinor: number; changeMinor: number } | null;
  gaps: Gaps;
}

/** Each day, or one every few weeks, always with the range's last and with today. */
function sampleDays(range: DayRange, today: Day): Day[] {
  const length = countDays(range);
  const step =
    length <= MAX_LINE_POINTS ? 1 : 7 * Math.ceil(length / 7 / MAX_LINE_POINTS);
  const count = Math.ceil(length / step);
  const days = Array.from({ length: count }, (_, index) =>
    addToDay(range.to, (index + 1 - count) * step),
  );
  const reached = today < range.from ? -1 : days.findIndex(day => day >= today);
  return days.map((day, index) => (index === reached ? today : day));
}

export function netWorthTrendOf(
  ledger: Ledger,
  range: DayRange,
  today: Day,
): NetWorthTrend {
  const days = sampleDays(range, today);
  const past = days.filter(day => day <= today);
  const amounts = balancesOnDays(ledger, past).map(
    balances => netWorthOf(ledger, balances).amountMinor,
  );
  const start = netWorthOf(
    ledger,
    balancesOn(ledger, addToDay(range.from, -1)),
  );
  const [day, amountMinor] = [past.at(-1), amounts.at(-1)];
  return {
    points: days.map((sampled, index) => ({
      day: sampled,
      amountMinor: amounts[index] ?? null,
    })),
    latest:
      day === undefined || amountMinor === undefined
        ? null
        : { day, amountMinor, changeMinor: amountMinor - start.amountMinor },
    gaps: mergeGaps([
      start.gaps,
      { unreadableMonths: absentMonthsIn(ledger, 'unreadable', range) },
    ]),
  };
}

export interface RunningTotals {
  /** Income and expense so far. Null once both today and the last entry have passed. */
  points: { day: Day; income: number | null; expense: number | null }[];
  isEmpty: boolean;
  gaps: Gaps;
}

/** A budget month added up day by day. It ends on the month's totals. */
export function runningTotalsOf(
  ledger: Ledger,
  month: Month,
  today: Day,
): RunningTotals {
  const columns = totalsByColumn(
    ledger,
    daysOf(monthRange(month, ledger.settings.monthStartDay)).map(day => ({
      range: { from: day, to: day },
    })),
  );
  const lastUsed = columns
    .filter(({ categories }) => categories.length > 0)
    .at(-1);
  const end = lastUsed && lastUsed.range.to > today ? lastUsed.range.to : today;
  let [income, expense] = [0, 0];
  return {
    points: columns.map(column => {
      const day = column.range.to;
      income += column.income;
      expense += column.expense;
      return day > end
        ? { day, income: null, expense: null }
        : { day, income, expense };
    }),
    isEmpty: !lastUsed,
    gaps: mergeGaps(columns.map(column => column.gaps.net)),
  };
}
