import { balancesOnDays, netWorthOf } from './balances';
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
import { monthSpans, type Span, spansOf } from './overTime';
import { monthRange, type Period, rangeOf, splitByMonth } from './periods';
import { type Totals, totalsByColumn, totalsOf } from './totals';
import { type Gaps, mergeGaps } from './valuation';

/** One month alone shows no trend, so the months before it stand beside it. */
const MONTHS_IN_VIEW = 6;
const LONGEST_QUARTER = 92;
const MAX_LINE_POINTS = 62;

export interface CashFlow {
  columns: (Span & Totals)[];
  gaps: Gaps;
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
  const spans = monthSpans(range, monthStartDay);
  // Months outside the period share no total, so each is rounded as its dashboard is.
  const columns =
    period.kind === 'month'
      ? spans.map(span => ({ ...span, ...totalsOf(ledger, span) }))
      : totalsByColumn(ledger, spans);
  return { columns, gaps: mergeGaps(columns.map(column => column.gaps.net)) };
}

export interface NetWorthTrend {
  /** Net worth at the end of some days, from the one before the range; null after today. */
  points: { day: Day; amountMinor: number | null }[];
  /** The line's last point, with its change since the range began. Null if that lies ahead. */
  latest: { day: Day; amountMinor: number; changeMinor: number } | null;
  gaps: Gaps;
}

/** Days, or month ends beyond a quarter, thinned but always with the range's last day and today. */
function sampleDays(range: DayRange, startDay: number, today: Day): Day[] {
  const all =
    countDays(range) <= LONGEST_QUARTER
      ? daysOf(range)
      : splitByMonth(range, startDay).map(month => month.range.to);
  const every = Math.ceil(all.length / MAX_LINE_POINTS);
  const days = all.filter((_, index) => (all.length - 1 - index) % every === 0);
  const reached = today < range.from ? -1 : days.findIndex(day => day >= today);
  return days.map((day, index) => (index === reached ? today : day));
}

export function netWorthTrendOf(
  ledger: Ledger,
  range: DayRange,
  today: Day,
): NetWorthTrend {
  const days = [
    addToDay(range.from, -1),
    ...sampleDays(range, ledger.settings.monthStartDay, today),
  ];
  const past = today < range.from ? [] : days.filter(day => day <= today);
  const worths = balancesOnDays(ledger, past).map(balances =>
    netWorthOf(ledger, balances),
  );
  const [day, first, last] = [past.at(-1), worths[0], worths.at(-1)];
  return {
    points: days.map((sampled, index) => ({
      day: sampled,
      amountMinor: worths[index]?.amountMinor ?? null,
    })),
    latest:
      day && first && last
        ? {
            day,
            amountMinor: last.amountMinor,
            changeMinor: last.amountMinor - first.amountMinor,
          }
        : null,
    gaps: mergeGaps([
      last?.gaps ?? {},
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
  const { days } = spansOf(
    { period: { kind: 'month', month }, kind: 'expense' },
    ledger.settings.monthStartDay,
  );
  const columns = totalsByColumn(ledger, days);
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
