import fc from 'fast-check';
import { anyLedger, anyRange } from '../testing/arbitraries';
import { expense, ledgerWith, rate, transfer } from '../testing/records';
import { ALL_TIME, inRange } from './calendar';
import { isTransfer } from './entries';
import { currencyOf } from './ledger';
import { sum } from './money';
import { splitByMonth } from './periods';
import { findEntries } from './search';
import { totalsByColumn, totalsOf } from './totals';
import { inBase } from './valuation';

test('currencies are converted before they are added, and one without a rate stays out and is named', () => {
  const entries = [
    expense('2027-01-02', 5000, { accountId: 'dollars' }),
    expense('2027-01-03', 300, { accountId: 'yen' }),
    transfer('2027-01-04', 999),
  ];
  const totals = exchangeRates =>
    totalsOf(
      ledgerWith(entries, { settings: { baseCurrency: 'USD' }, exchangeRates }),
      { range: ALL_TIME },
    );
  expect(totals([rate('JPY', '150', { base: 'USD' })])).toMatchObject({
    expense: 5200,
    income: 0,
    gaps: { net: { missingRates: [] } },
  });
  expect(totals([])).toMatchObject({
    expense: 5000,
    gaps: { expense: { missingRates: ['JPY'] }, income: { missingRates: [] } },
  });
});

test('a category is the sum of its converted sums in each currency', () => {
  fc.assert(
    fc.property(anyLedger, anyRange, (ledger, range) => {
      const inside = findEntries(ledger).filter(
        entry => !isTransfer(entry) && inRange(entry.date, range),
      );
      const totalOf = categoryId =>
        sum(
          ['EUR', 'USD', 'JPY'].map(currency => {
            const own = inside.filter(
              entry =>
                entry.categoryId === categoryId &&
                currencyOf(ledger, entry.accountId) === currency,
            );
            return (
              inBase(
                ledger,
                sum(own.map(entry => entry.amountMinor)),
                currency,
              ) ?? 0
            );
          }),
        );
      expect(totalsOf(ledger, { range })).toMatchObject({
        income: totalOf('pay'),
        expense: totalOf('food') + totalOf('rent'),
      });
    }),
  );
});

test('columns add up to the totals of their span', () => {
  fc.assert(
    fc.property(anyLedger, anyRange, (ledger, range) => {
      const columns = totalsByColumn(
        ledger,
        splitByMonth(range, ledger.settings.monthStartDay),
      );
      const whole = totalsOf(ledger, { range });
      expect(sum(columns.map(column => column.expense))).toBe(whole.expense);
      expect(sum(columns.map(column => column.income))).toBe(whole.income);
    }),
  );
});
