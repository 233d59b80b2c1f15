import {
  expense,
  income,
  ledgerWith,
  rate,
  transfer,
} from '../testing/records';
import { dayNet } from './dayNet';

const DAY = '2027-01-05';
const dollars = { accountId: 'dollars' };

test('is income less expenses of that day, without transfers', () => {
  const ledger = ledgerWith([
    income(DAY, 1000),
    expense(DAY, 4550),
    transfer(DAY, 20_000),
    expense('2027-01-06', 1),
  ]);
  expect(dayNet(ledger, {}, DAY)).toEqual({ minor: -3550, currency: 'EUR' });
  expect(dayNet(ledger, { types: ['transfer'] }, DAY)).toBeNull();
});

test('counts only what the filter lets through', () => {
  const ledger = ledgerWith([
    expense(DAY, 300, { note: 'Café' }),
    expense(DAY, 900),
  ]);
  expect(dayNet(ledger, { text: 'cafe' }, DAY)?.minor).toBe(-300);
});

test('stays in a currency that all entries share, and needs no rate for it', () => {
  const ledger = ledgerWith([
    expense(DAY, 500, dollars),
    income(DAY, 200, dollars),
  ]);
  expect(dayNet(ledger, {}, DAY)).toEqual({ minor: -300, currency: 'USD' });
});

test('converts mixed currencies, and never adds them without a rate', () => {
  const entries = [expense(DAY, 1000), expense(DAY, 1250, dollars)];
  const exchangeRates = [rate('USD', '1.25')];
  expect(dayNet(ledgerWith(entries, { exchangeRates }), {}, DAY)).toEqual({
    minor: -2000,
    currency: 'EUR',
  });
  expect(dayNet(ledgerWith(entries), {}, DAY)).toBeNull();
});
