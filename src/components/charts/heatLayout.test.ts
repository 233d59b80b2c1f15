import { daysOf } from '../../ledger/calendar';
import { firstWeekdayOf, heatLevel, weeksOf } from './heatLayout';

it.each([
  ['en-US', 0],
  ['en-GB', 1],
  ['de-DE', 1],
  ['en-EG', 6],
  ['de', 1],
])('starts the week in %s on day %d', (locale, weekday) => {
  expect(firstWeekdayOf(locale)).toBe(weekday);
});

it('lays a budget month across a year’s end out in weeks', () => {
  const cells = daysOf({ from: '2026-12-25', to: '2027-01-24' }).map(day => ({
    day,
  }));
  const dates = (firstWeekday: number) =>
    weeksOf(cells, firstWeekday).map(week =>
      week.map(cell => cell?.day.slice(8) ?? '--').join(' '),
    );
  expect(dates(1)).toEqual([
    '-- -- -- -- 25 26 27',
    '28 29 30 31 01 02 03',
    '04 05 06 07 08 09 10',
    '11 12 13 14 15 16 17',
    '18 19 20 21 22 23 24',
  ]);
  expect(dates(0).at(-1)).toBe('24 -- -- -- -- -- --');
});

it('keeps small days apart beside one very large day', () => {
  const values = [0, 500, 2000, 6000, 112_000];
  expect(values.map(value => heatLevel(value, values))).toEqual([
    0, 1, 2, 3, 4,
  ]);
  expect(heatLevel(0, [0, 0])).toBe(0);
});
