import dayjs from 'dayjs';
import { remember } from './memo';

/** `YYYY-MM-DD` in the user's own calendar. Days compare as text and never pass through UTC. */
export type Day = string;
/** `YYYY-MM`. */
export type Month = string;

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

/** Every day that a record can have. */
export const ALL_TIME: DayRange = { from: '1900-01-01', to: '2199-12-31' };

const DAY_FORMAT = 'YYYY-MM-DD';
const DAY_SHAPE = /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/;

/** Local noon, which no daylight-saving change moves to another day. */
export function noonOf(day: Day): Date {
  return dayjs(`${day}T12:00`).toDate();
}

export function dayOf(moment: Date): Day {
  return dayjs(moment).format(DAY_FORMAT);
}

/** The calendar month of a day. */
export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

// Screens ask for the same few days again and again, and dayjs is slow on a phone.
const laterDays = new Map<string, Day>();

export function addToDay(
  day: Day,
  count: number,
  unit: 'day' | 'week' | 'month' | 'year' = 'day',
): Day {
  return remember(laterDays, `${day} ${count} ${unit}`, () =>
    dayjs(`${day}T12:00`).add(count, unit).format(DAY_FORMAT),
  );
}

export function addMonths(month: Month, count: number): Month {
  return monthOf(addToDay(`${month}-01`, count, 'month'));
}

const lastDays = new Map<Month, Day>();

export function lastDayOf(month: Month): Day {
  return remember(lastDays, month, () =>
    dayjs(noonOf(`${month}-01`))
      .endOf('month')
      .format(DAY_FORMAT),
  );
}

export function inRange(day: Day, range: DayRange): boolean {
  return day >= range.from && day <= range.to;
}

export function isDay(text: string): boolean {
  return (
    DAY_SHAPE.test(text) &&
    inRange(text, ALL_TIME) &&
    text <= lastDayOf(monthOf(text))
  );
}

export function countDays({ from, to }: DayRange): number {
  return dayjs(noonOf(to)).diff(noonOf(from), 'day') + 1;
}

export function daysOf(range: DayRange): Day[] {
  return Array.from({ length: countDays(range) }, (_, index) =>
    addToDay(range.from, index),
  );
}

/** Whether any day of a calendar month lies in the range. */
export function touchesMonth(range: DayRange, month: Month): boolean {
  return month >= monthOf(range.from) && month <= monthOf(range.to);
}
