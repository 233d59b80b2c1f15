import fc from 'fast-check';
import { anyDay, anyPeriod } from '../testing/arbitraries';
import { describeInEachZone } from '../testing/timeZones';
import { addToDay, countDays, inRange } from './calendar';
import { sum } from './money';
import {
  budgetMonthOf,
  changePeriodKind,
  comparisonOf,
  monthRange,
  rangeOf,
  shiftPeriod,
  splitByMonth,
} from './periods';

const anyStartDay = fc.integer({ min: 1, max: 28 });

describeInEachZone(() => {
  it.each([
    ['month', '2026-12', 1, '2026-12-01', '2026-12-31'],
    ['month', '2026-12', 25, '2026-12-25', '2027-01-24'],
    ['month', '2028-02', 1, '2028-02-01', '2028-02-29'],
    ['month', '2027-02', 28, '2027-02-28', '2027-03-27'],
    ['quarter', '2026-11', 1, '2026-10-01', '2026-12-31'],
    ['quarter', '2026-11', 25, '2026-10-25', '2027-01-24'],
    ['year', '2026-06', 1, '2026-01-01', '2026-12-31'],
    ['year', '2026-06', 25, '2026-01-25', '2027-01-24'],
  ] as const)(
    'runs the %s of %s, with start day %i, from %s to %s',
    (kind, month, startDay, from, to) => {
      expect(rangeOf({ kind, month }, startDay)).toEqual({ from, to });
    },
  );

  it('names a budget month for the month that it starts in', () => {
    expect(budgetMonthOf('2027-01-24', 25)).toBe('2026-12');
    expect(budgetMonthOf('2027-01-25', 25)).toBe('2027-01');
    expect(budgetMonthOf('2027-01-01', 1)).toBe('2027-01');
  });

  it('moves a custom range by its own length', () => {
    const period = { kind: 'custom', from: '2026-12-22', to: '2026-12-31' };
    expect(shiftPeriod(period, 1)).toEqual({
      kind: 'custom',
      from: '2027-01-01',
      to: '2027-01-10',
    });
  });

  it('keeps its place in time when the kind changes', () => {
    const custom = changePeriodKind(
      { kind: 'month', month: '2026-12' },
      'custom',
      25,
    );
    expect(custom).toMatchObject({ from: '2026-12-25', to: '2027-01-24' });
    expect(changePeriodKind(custom, 'year', 25)).toEqual({
      kind: 'year',
      month: '2026-12',
    });
  });

  it.each([
    ['month', '2027-01', 1, '2027-02-01', '2026-12-01', '2026-12-31', false],
    ['month', '2027-01', 1, '2027-01-06', '2026-12-01', '2026-12-06', true],
    ['month', '2027-03', 1, '2027-03-30', '2027-02-01', '2027-02-28', true],
    ['month', '2026-12', 25, '2027-01-06', '2026-11-25', '2026-12-06', true],
    ['quarter', '2027-01', 1, '2027-02-10', '2026-10-01', '2026-11-10', true],
    ['year', '2028-01', 1, '2028-02-29', '2027-01-01', '2027-02-28', true],
  ] as const)(
    'compares the %s of %s, with start day %i, on %s with %s to %s',
    (kind, month, startDay, today, from, to, running) => {
      expect(comparisonOf({ kind, month }, startDay, today)).toMatchObject({
        previous: { from, to },
        running,
      });
    },
  );

  it('puts every day in its budget month', () => {
    fc.assert(
      fc.property(anyDay, anyStartDay, (day, startDay) =>
        inRange(day, monthRange(budgetMonthOf(day, startDay), startDay)),
      ),
    );
  });

  it('leaves no gap or overlap between periods, or between their months', () => {
    fc.assert(
      fc.property(anyPeriod, anyStartDay, (period, startDay) => {
        const range = rangeOf(period, startDay);
        const next = shiftPeriod(period, 1);
        expect(rangeOf(next, startDay).from).toBe(addToDay(range.to, 1));
        expect(shiftPeriod(next, -1)).toEqual(period);
        const parts = splitByMonth(range, startDay);
        expect(sum(parts.map(part => countDays(part.range)))).toBe(
          countDays(range),
        );
      }),
    );
  });

  it('compares only with days of the period before', () => {
    fc.assert(
      fc.property(anyPeriod, anyStartDay, anyDay, (period, startDay, today) =>
        inRange(
          comparisonOf(period, startDay, today).previous.to,
          rangeOf(shiftPeriod(period, -1), startDay),
        ),
      ),
    );
  });
});
