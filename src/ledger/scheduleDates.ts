import { addToDay, countDays, type Day } from './calendar';
import type { RecurringRule } from './schema';

/** When something repeats. */
export type Timing = Pick<RecurringRule, 'frequency' | 'startDate' | 'endDate'>;

/** A timing, and the first of its periods that is neither posted nor skipped. */
export type Schedule = Timing & Pick<RecurringRule, 'nextDue'>;

const UNITS = { weekly: 'week', monthly: 'month', yearly: 'year' } as const;

/** Counted from the start each time, so that the 31st comes back after February. */
function dateOfPeriod({ frequency, startDate }: Timing, index: number): Day {
  return addToDay(startDate, index, UNITS[frequency]);
}

/** The week, calendar month or year that a day is in, counting the start's as 0. */
function periodOf({ frequency, startDate }: Timing, day: Day): number {
  if (frequency === 'weekly') {
    return Math.floor((countDays({ from: startDate, to: day }) - 1) / 7);
  }
  const since = (from: number, to: number): number =>
    Number(day.slice(from, to)) - Number(startDate.slice(from, to));
  return frequency === 'yearly' ? since(0, 4) : since(0, 4) * 12 + since(5, 7);
}

export function laterDay(a: Day, b: Day): Day {
  return a > b ? a : b;
}

/** The first date of a timing on or after a day, whatever its end. */
export function firstDateFrom(timing: Timing, day: Day): Day {
  const index = Math.max(0, periodOf(timing, day));
  const date = dateOfPeriod(timing, index);
  return date >= day ? date : dateOfPeriod(timing, index + 1);
}

/** The date in the period after a day's, so a restored `nextDue` on an odd day still counts once. */
export function dateAfter(timing: Timing, day: Day): Day {
  return dateOfPeriod(timing, Math.max(0, periodOf(timing, day) + 1));
}

/** The date of the last period that is behind a schedule; null before its first. */
export function lastSettledDate(schedule: Schedule): Day | null {
  const index = periodOf(schedule, schedule.nextDue);
  return index > 0 ? dateOfPeriod(schedule, index - 1) : null;
}

/** Null once the schedule has ended. */
export function nextDate({
  startDate,
  endDate,
  nextDue,
}: Schedule): Day | null {
  const date = laterDay(nextDue, startDate);
  return endDate !== null && date > endDate ? null : date;
}

/** The open dates of a schedule up to and including a day. */
export function openDates(schedule: Schedule, until: Day): Day[] {
  const dates: Day[] = [];
  let date = nextDate(schedule);
  while (date !== null && date <= until) {
    dates.push(date);
    date = nextDate({ ...schedule, nextDue: dateAfter(schedule, date) });
  }
  return dates;
}

/** How many `openDates` there are, without listing them: a form asks at every keystroke. */
export function countOpenDates(schedule: Schedule, until: Day): number {
  const first = nextDate(schedule);
  if (first === null || first > until) {
    return 0;
  }
  const { endDate } = schedule;
  const limit = endDate !== null && endDate < until ? endDate : until;
  const beyond = firstDateFrom(schedule, addToDay(limit, 1));
  return Math.max(1, periodOf(schedule, beyond) - periodOf(schedule, first));
}

export function endsBeforeStart({
  startDate,
  endDate,
}: Omit<Timing, 'frequency'>): boolean {
  return endDate !== null && endDate < startDate;
}
