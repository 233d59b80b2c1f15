import fc from 'fast-check';
import { anyLedger, anyScope } from '../testing/arbitraries';
import { expense, ledgerWith, rate, transfer } from '../testing/records';
import { splitByAccount } from './categoryDetail';
import { applyCheckedChange } from './checkedChange';
import {
  breakdownOf,
  entriesBehind,
  leftOutOf,
  moveToCategory,
  totalOfEntries,
  totalsByDay,
} from './drillDown';
import { feeExpense } from './fees';
import { feeOf } from './ledger';
import { sum } from './money';
import { amountsOverTime, spansOf } from './overTime';
import { categoryRows } from './overview';

const JANUARY = {
  period: { kind: 'month', month: '2027-01' },
  kind: 'expense',
} as const;
const RANGE = { from: '2027-01-01', to: '2027-01-31' };
const NOW = '2027-02-01T10:00:00.000Z';
const YEN = { accountId: 'yen' };

it('has entries, days and accounts that add up to the row that was tapped', () => {
  fc.assert(
    fc.property(anyLedger, anyScope, (ledger, scope) => {
      for (const row of categoryRows(ledger, scope)) {
        const categoryIds = [row.category.id];
        const breakdown = breakdownOf(ledger, { ...scope, categoryIds });
        const entries = entriesBehind(ledger, breakdown, 'date');
        const accounts = splitByAccount(ledger, breakdown);
        expect([
          breakdown.totalMinor,
          totalOfEntries(entries),
          sum(totalsByDay(entries).values()),
          sum(accounts.map(part => part.amountMinor)),
        ]).toEqual(Array(4).fill(row.amountMinor));
        expect(entries.filter(one => one.baseMinor !== null)).toHaveLength(
          row.count,
        );
      }
    }),
  );
});

it('has entries that add up to the column or day that was tapped', () => {
  fc.assert(
    fc.property(anyLedger, anyScope, (ledger, scope) => {
      const all = categoryRows(ledger, scope).map(row => row.category.id);
      const { columns, days } = spansOf(scope, ledger.settings.monthStartDay);
      for (const spans of [columns, days]) {
        const chart = amountsOverTime(ledger, spans, [all], scope.accountIds);
        const opened = spans.map((_, index) => {
          const breakdown = breakdownOf(ledger, scope, spans, index);
          return totalOfEntries(entriesBehind(ledger, breakdown, 'size'));
        });
        expect(opened).toEqual(chart.map(({ amounts }) => amounts[0]));
      }
    }),
    { numRuns: 50 },
  );
});

it('values a day as its chart did, though alone it would round otherwise', () => {
  const ledger = ledgerWith(
    ['01', '02', '03'].map(day => expense(`2027-01-${day}`, 100, YEN)),
    { exchangeRates: [rate('JPY', '300')] },
  );
  const { days } = spansOf(JANUARY, 1);
  expect(
    [0, 1, 2].map(day => breakdownOf(ledger, JANUARY, days, day).totalMinor),
  ).toEqual([34, 33, 33]);
});

it('orders by date, or by value in the base currency with no rate last', () => {
  const entries = [
    expense('2027-01-01', 900),
    expense('2027-01-02', 1000, YEN),
    expense('2027-01-03', 5000, { accountId: 'dollars' }),
  ];
  const ledger = ledgerWith(entries, { exchangeRates: [rate('JPY', '200')] });
  const breakdown = breakdownOf(ledger, JANUARY);
  const values = order =>
    entriesBehind(ledger, breakdown, order).map(one => one.baseMinor);
  expect(values('date')).toEqual([null, 500, 900]);
  expect(values('size')).toEqual([900, 500, null]);
  expect(leftOutOf(breakdown.sums)).toEqual([
    { currency: 'USD', minor: 5000, count: 1 },
  ]);
});

describe('moving entries', () => {
  const sent = transfer('2027-01-04', 10_000);
  const fee = feeExpense(sent, { amountMinor: 100, categoryId: 'food' });
  const [lunch, dinner] = [1200, 3000].map(minor =>
    expense('2027-01-05', minor),
  );
  const ledger = ledgerWith([sent, fee, lunch, dinner]);
  const chosen = { range: RANGE, ids: new Set([fee.id, lunch.id]) };
  const move = to =>
    applyCheckedChange(ledger, moveToCategory(ledger, chosen, to, NOW));

  it('moves only those chosen, keeps a fee with its transfer, and undoes', () => {
    const { ledger: after, undo } = move('rent');
    expect(categoryRows(after, JANUARY).map(row => row.amountMinor)).toEqual([
      3000, 1300,
    ]);
    expect(feeOf(after, sent)).toEqual({
      ...fee,
      categoryId: 'rent',
      updatedAt: NOW,
    });
    expect(applyCheckedChange(after, undo).ledger).toEqual(ledger);
  });

  it('is refused for a category of the other kind', () => {
    expect(() => move('pay')).toThrow('wrongKind');
  });
});
