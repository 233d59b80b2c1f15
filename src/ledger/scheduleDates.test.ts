import fc from 'fast-check';
import { billRule } from '../testing/rules';
import { addToDay, daysOf, lastDayOf, monthOf, noonOf } from './calendar';
import {
  countOpenDates,
  firstDateFrom,
  openDates,
  type Timing,
} from './scheduleDates';
import { FREQUENCIES } from './schema';

it.each([
  ['monthly', '2027-01-31', '2027-04-29', '2027-02-28 2027-03-31'],
  ['monthly', '2028-01-30', '2028-03-30', '2028-02-29 2028-03-30'],
  ['weekly', '2027-03-21', '2027-04-04', '2027-03-28 2027-04-04'],
  [
    'yearly',
    '2028-02-29',
    '2032-12-31',
    '2029-02-28 2030-02-28 2031-02-28 2032-02-29',
  ],
] as const)('repeats %s from %s', (frequency, start, until, later) => {
  expect(openDates(billRule(start, { frequency }), until)).toEqual([
    start,
    ...later.split(' '),
  ]);
});

it('counts a restored due date on an odd day as its month', () => {
  const rule = billRule('2027-01-31', { nextDue: '2027-03-28' });
  expect(openDates(rule, '2027-05-01')).toEqual(['2027-03-28', '2027-04-30']);
  expect(countOpenDates(rule, '2027-03-29')).toBe(1);
  expect(countOpenDates(rule, '2027-05-01')).toBe(2);
});

it('has no date before its start', () => {
  const rule = billRule('2027-03-10', { nextDue: '2026-01-01' });
  expect(openDates(rule, '2027-03-31')).toEqual(['2027-03-10']);
});

function fallsOn({ frequency, startDate }: Timing, day: string) {
  if (frequency === 'weekly') {
    return noonOf(day).getDay() === noonOf(startDate).getDay();
  }
  const wanted = `${monthOf(day)}${startDate.slice(7)}`;
  const last = lastDayOf(monthOf(day));
  return (
    day === (wanted > last ? last : wanted) &&
    (frequency === 'monthly' || day.slice(5, 7) === startDate.slice(5, 7))
  );
}

it('agrees with a walk through the calendar', () => {
  const days = daysOf({ from: '2027-12-20', to: '2031-04-30' });
  fc.assert(
    fc.property(
      fc.constantFrom(...FREQUENCIES),
      fc.nat(110),
      fc.option(fc.nat(500)),
      fc.nat(800),
      (frequency, start, length, untilIndex) => {
        const startDate = days[start];
        const endDate = length === null ? null : addToDay(startDate, length);
        const rule = billRule(startDate, { frequency, endDate });
        const until = days[untilIndex];
        const all = days.filter(day => day >= startDate && fallsOn(rule, day));
        const open = all.filter(day => day <= until && day <= (endDate ?? day));
        expect(openDates(rule, until)).toEqual(open);
        expect(countOpenDates(rule, until)).toBe(open.length);
        expect(firstDateFrom(rule, until)).toBe(all.find(day => day >= until));
      },
    ),
    { numRuns: 60 },
  );
});
