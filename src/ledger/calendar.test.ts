import fc from 'fast-check';
import { describeInEachZone } from '../testing/timeZones';
import {
  addMonths,
  addToDay,
  countDays,
  dayOf,
  daysOf,
  inRange,
  isDay,
  lastDayOf,
  noonOf,
  touchesMonth,
} from './calendar';

/** UTC has no daylight saving, so plain arithmetic is right there. */
function daysAfter2015(count: number) {
  return new Date(Date.UTC(2015, 0, 1 + count)).toISOString().slice(0, 10);
}

describeInEachZone(() => {
  it('takes the day from the local clock on both sides of New Year', () => {
    expect(dayOf(new Date(2026, 11, 31, 23, 59))).toBe('2026-12-31');
    expect(dayOf(new Date(2027, 0, 1, 0, 0))).toBe('2027-01-01');
    expect(noonOf('2027-01-01')).toEqual(new Date(2027, 0, 1, 12));
  });

  it('lists days across a year’s end and a leap day', () => {
    expect(daysOf({ from: '2026-12-31', to: '2027-01-01' })).toEqual([
      '2026-12-31',
      '2027-01-01',
    ]);
    expect(countDays({ from: '2028-01-01', to: '2028-12-31' })).toBe(366);
  });

  it.each(['2018-11-04', '2027-03-14', '2027-03-28', '2027-10-31'])(
    'counts %s, when some clocks change, as one day',
    day => {
      const range = { from: addToDay(day, -1), to: addToDay(day, 1) };
      expect(daysOf(range)).toEqual([range.from, day, range.to]);
    },
  );

  it('adds months without spilling into the next', () => {
    expect(addToDay('2027-01-31', 1, 'month')).toBe('2027-02-28');
    expect(addToDay('2028-02-29', 1, 'year')).toBe('2029-02-28');
    expect(addMonths('2026-12', 1)).toBe('2027-01');
    expect(addMonths('2027-01', -13)).toBe('2025-12');
  });

  it('adds and counts days, and ends months, as UTC does', () => {
    fc.assert(
      fc.property(fc.nat(6000), fc.nat(800), (start, length) => {
        const [from, to] = [start, start + length].map(daysAfter2015);
        expect(addToDay(from, length)).toBe(to);
        expect(countDays({ from, to })).toBe(length + 1);
        expect(lastDayOf(from.slice(0, 7)) === from).toBe(
          daysAfter2015(start + 1).endsWith('-01'),
        );
      }),
    );
  });
});

it.each([
  ['2028-02-29', true],
  ['1900-01-01', true],
  ['2199-12-31', true],
  ['2027-02-29', false],
  ['2100-02-29', false],
  ['2027-04-31', false],
  ['2027-13-01', false],
  ['1899-12-31', false],
  ['2027-1-6', false],
  ['2027-01-06T00:00', false],
])('takes %s for a day: %s', (text, expected) => {
  expect(isDay(text)).toBe(expected);
});

it('includes both ends of a range', () => {
  const range = { from: '2026-12-25', to: '2027-01-24' };
  const days = ['2026-12-24', '2026-12-25', '2027-01-24', '2027-01-25'];
  expect(days.filter(day => inRange(day, range))).toEqual(days.slice(1, 3));
  const months = ['2026-11', '2026-12', '2027-01', '2027-02'];
  expect(months.filter(month => touchesMonth(range, month))).toEqual(
    months.slice(1, 3),
  );
});
