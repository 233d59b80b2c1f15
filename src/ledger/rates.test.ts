import { budget, ledgerWith, rate } from '../testing/records';
import { convert, currenciesWithoutRate, ratesUsed } from './rates';

const dollar = rate('USD', '1.25');
const yen = rate('JPY', '160');

test('a rate works both ways and across decimals, rounding halves away from zero', () => {
  expect(convert(10000, 'USD', 'EUR', [dollar])).toBe(8000);
  expect([2, -2].map(minor => convert(minor, 'EUR', 'USD', [dollar]))).toEqual([
    3, -3,
  ]);
  expect(convert(160, 'JPY', 'EUR', [yen])).toBe(100);
  expect(convert(100, 'EUR', 'KWD', [rate('KWD', '0.3345')])).toBe(335);
});

test('a pair without its own rate goes through one other currency, never two', () => {
  expect(convert(100, 'USD', 'JPY', [dollar, yen])).toBe(128);
  expect(
    convert(100, 'USD', 'JPY', [
      dollar,
      yen,
      rate('JPY', '150', { base: 'USD' }),
    ]),
  ).toBe(150);
  expect(
    convert(100, 'USD', 'KRW', [
      dollar,
      yen,
      rate('KRW', '9', { base: 'JPY' }),
    ]),
  ).toBeNull();
});

test('the most recently updated route wins, and then the first by code', () => {
  const viaFranc = updatedAt => [
    rate('USD', '1', { base: 'CHF', updatedAt }),
    rate('JPY', '200', { base: 'CHF', updatedAt }),
  ];
  expect(
    convert(100, 'USD', 'JPY', [
      dollar,
      yen,
      ...viaFranc('2026-01-01T00:00:00Z'),
    ]),
  ).toBe(128);
  expect(
    convert(100, 'USD', 'JPY', [dollar, yen, ...viaFranc(dollar.updatedAt)]),
  ).toBe(200);
  expect(
    ratesUsed(['USD', 'JPY'], 'JPY', [dollar, yen, rate('GBP', '0.8')]),
  ).toEqual([yen, dollar]);
});

test('a result too large to be exact is no figure at all', () => {
  expect(
    convert(10 ** 13, 'EUR', 'VND', [rate('VND', '270000000')]),
  ).toBeNull();
});

test('accounts and limits both ask for rates', () => {
  const ledger = ledgerWith([], {
    exchangeRates: [dollar],
    budgets: [budget('2027-01', 1, { currency: 'GBP' })],
  });
  expect(currenciesWithoutRate(ledger)).toEqual(['GBP', 'JPY']);
});
