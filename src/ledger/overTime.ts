import { countDays, type DayRange, daysOf, type Month } from './calendar';
import type { OverviewScope } from './comparison';
import type { Ledger } from './ledger';
import { sum } from './money';
import { rangeOf, splitByMonth } from './periods';
import { type Totals, totalsByColumn } from './totals';

/** A stretch of a period that gets one column, or one day of the calendar. */
export type Span =
  | { unit: 'day' | 'week' | 'year'; range: DayRange }
  | { unit: 'month'; range: DayRange; month: Month };

const MOST_DAYS = 14;
const MOST_WEEKS = 9;
const MOST_MONTHS = 24;
const MOST_YEARS = 12;
const WEEK = 7;

/** Joins each run of consecutive spans that have the same key. */
function joinRuns<Item extends { range: DayRange }>(
  items: readonly Item[],
  keyOf: (item: Item, index: number) => string | number,
): DayRange[] {
  const runs = new Map<string | number, DayRange>();
  items.forEach((item, index) => {
    const key = keyOf(item, index);
    runs.set(key, { ...(runs.get(key) ?? item.range), to: item.range.to });
  });
  return [...runs.values()];
}

function daySpans(range: DayRange): Span[] {
  return daysOf(range).map(day => ({
    unit: 'day',
    range: { from: day, to: day },
  }));
}

/** A range's budget months, or its years where months would be too many. */
export function monthSpans(range: DayRange, startDay: number): Span[] {
  const months = splitByMonth(range, startDay);
  if (months.length <= MOST_MONTHS) {
    return months.map(month => ({ unit: 'month', ...month }));
  }
  const yearsEach = Math.ceil(months.length / 12 / MOST_YEARS);
  return joinRuns(months, ({ month }) =>
    Math.floor(Number(month.slice(0, 4)) / yearsEach),
  ).map(years => ({ unit: 'year', range: years }));
}

/** Cuts a range into few enough columns to tap. Weeks count from its first day. */
export function columnSpans(range: DayRange, startDay: number): Span[] {
  const days = countDays(range);
  if (days <= MOST_DAYS) {
    return daySpans(range);
  }
  if (days <= MOST_WEEKS * WEEK) {
    return joinRuns(daySpans(range), (_, index) =>
      Math.floor(index / WEEK),
    ).map(week => ({ unit: 'week', range: week }));
  }
  return monthSpans(range, startDay);
}

/** The calendar has the days of a month; any other period has columns only. */
export function spansOf(
  { period }: OverviewScope,
  startDay: number,
): { columns: Span[]; days: Span[] } {
  const range = rangeOf(period, startDay);
  return {
    columns: columnSpans(range, startDay),
    days: period.kind === 'month' ? daySpans(range) : [],
  };
}

function amountOf(totals: Totals, categoryIds: readonly string[]): number {
  return sum(
    totals.categories
      .filter(total => categoryIds.includes(total.categoryId))
      .map(total => total.amountMinor),
  );
}

/** For each span, one amount for each group of categories. A group's amounts add up to its rows. */
export function amountsOverTime(
  ledger: Ledger,
  spans: readonly Span[],
  groups: readonly (readonly string[])[],
  accountIds: OverviewScope['accountIds'],
): { span: Span; amounts: number[] }[] {
  const columns = spans.map(span => ({ span, range: span.range }));
  return totalsByColumn(ledger, columns, accountIds).map(column => ({
    span: column.span,
    amounts: groups.map(categoryIds => amountOf(column, categoryIds)),
  }));
}
