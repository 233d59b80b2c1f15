import fc from 'fast-check';
import { anyDay, anyLedger, anyScope } from '../testing/arbitraries';
import { addToDay, ALL_TIME } from './calendar';
import { sum } from './money';
import { amountsOverTime, columnSpans, spansOf } from './overTime';
import { categoryRows } from './overview';

it.each([
  ['2027-01-01', '2027-01-10', 1, 'day', 10],
  ['2027-01-01', '2027-01-31', 1, 'week', 5],
  ['2026-10-25', '2027-01-24', 25, 'month', 3],
  ['2026-01-01', '2026-12-31', 1, 'month', 12],
  ['2024-06-01', '2027-01-06', 1, 'year', 4],
  [ALL_TIME.from, ALL_TIME.to, 1, 'year', 12],
])(
  'cuts %s to %s, with start day %i, by %s into %i',
  (from, to, startDay, unit, count) => {
    expect(columnSpans({ from, to }, startDay).map(span => span.unit)).toEqual(
      Array(count).fill(unit),
    );
  },
);

it('gives every day of a range to exactly one column', () => {
  const anyLength = fc.oneof(fc.nat(80), fc.nat(1500));
  const anyStartDay = fc.integer({ min: 1, max: 28 });
  fc.assert(
    fc.property(anyDay, anyLength, anyStartDay, (from, days, startDay) => {
      const to = addToDay(from, days);
      const ranges = columnSpans({ from, to }, startDay).map(one => one.range);
      expect([...ranges.map(range => range.from), addToDay(to, 1)]).toEqual([
        from,
        ...ranges.map(range => addToDay(range.to, 1)),
      ]);
    }),
  );
});

it('has columns and days that add up to each row', () => {
  fc.assert(
    fc.property(anyLedger, anyScope, (ledger, scope) => {
      const rows = categoryRows(ledger, scope);
      const groups = rows.map(row => [row.category.id]);
      const { columns, days } = spansOf(scope, ledger.settings.monthStartDay);
      for (const spans of days.length > 0 ? [columns, days] : [columns]) {
        const chart = amountsOverTime(ledger, spans, groups, scope.accountIds);
        expect(
          rows.map((_, at) => sum(chart.map(({ amounts }) => amounts[at]))),
        ).toEqual(rows.map(row => row.amountMinor));
      }
    }),
  );
});
