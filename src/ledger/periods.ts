import {
  addMonths,
  addToDay,
  countDays,
  type Day,
  type DayRange,
  inRange,
  type Month,
  monthOf,
} from './calendar';

const MONTHS_IN = { month: 1, quarter: 3, year: 12 } as const;

/** The budget month, quarter or year that holds `month`, or any run of days. */
export type Period =
  | { kind: keyof typeof MONTHS_IN; month: Month }
  | ({ kind: 'custom' } & DayRange);

export type PeriodKind = Period['kind'];

function firstDayOf(month: Month, startDay: number): Day {
  return `${month}-${String(startDay).padStart(2, '0')}`;
}

/** A budget month is named for the month that it starts in. */
export function budgetMonthOf(day: Day, startDay: number): Month {
  const month = monthOf(day);
  return day >= firstDayOf(month, startDay) ? month : addMonths(month, -1);
}

/** From 1 to 4. */
export function quarterOf(month: Month): number {
  return Math.ceil(Number(month.slice(5)) / MONTHS_IN.quarter);
}

export function monthRange(
  month: Month,
  startDay: number,
  count = 1,
): DayRange {
  return {
    from: firstDayOf(month, startDay),
    to: addToDay(firstDayOf(addMonths(month, count), startDay), -1),
  };
}

export function rangeOf(period: Period, startDay: number): DayRange {
  if (period.kind === 'custom') {
    return { from: period.from, to: period.to };
  }
  const count = MONTHS_IN[period.kind];
  const monthsBefore = (Number(period.month.slice(5)) - 1) % count;
  return monthRange(addMonths(period.month, -monthsBefore), startDay, count);
}

/** Each budget month that a range touches, with the part of it inside the range. */
export function splitByMonth(
  range: DayRange,
  startDay: number,
): { month: Month; range: DayRange }[] {
  const parts = [];
  const last = budgetMonthOf(range.to, startDay);
  for (
    let month = budgetMonthOf(range.from, startDay);
    month <= last;
    month = addMonths(month, 1)
  ) {
    const { from, to } = monthRange(month, startDay);
    parts.push({
      month,
      range: {
        from: from < range.from ? range.from : from,
        to: to > range.to ? range.to : to,
      },
    });
  }
  return parts;
}

/** A custom range moves by its own length. */
export function shiftPeriod(period: Period, steps: number): Period {
  if (period.kind === 'custom') {
    const days = steps * countDays(period);
    return {
      kind: 'custom',
      from: addToDay(period.from, days),
      to: addToDay(period.to, days),
    };
  }
  return {
    kind: period.kind,
    month: addMonths(period.month, steps * MONTHS_IN[period.kind]),
  };
}

/** The period of another kind at the same place in time. */
export function changePeriodKind(
  period: Period,
  kind: PeriodKind,
  startDay: number,
): Period {
  if (kind === 'custom') {
    return { kind, ...rangeOf(period, startDay) };
  }
  return {
    kind,
    month:
      period.kind === 'custom'
        ? budgetMonthOf(period.from, startDay)
        : period.month,
  };
}

export interface Comparison {
  current: DayRange;
  previous: DayRange;
  /** Both ranges stop at today's place in the period. */
  running: boolean;
}

/** A finished period meets the whole one before; a running one meets the same days of it. */
export function comparisonOf(
  period: Period,
  startDay: number,
  today: Day,
): Comparison {
  const current = rangeOf(period, startDay);
  const previous = rangeOf(shiftPeriod(period, -1), startDay);
  if (!inRange(today, current)) {
    return { current, previous, running: false };
  }
  const sameDay =
    period.kind === 'custom'
      ? addToDay(today, -countDays(current))
      : addToDay(today, -MONTHS_IN[period.kind], 'month');
  return {
    current: { ...current, to: today },
    previous: { ...previous, to: sameDay },
    running: true,
  };
}
