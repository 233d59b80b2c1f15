import fc from 'fast-check';
import { apportion, formatMoney, scaleAmount, sum } from './money';

test.each([
  [95450, 'EUR', 'en-US', false, '€954.50'],
  [-5, 'EUR', 'en-US', false, '-€0.05'],
  [5, 'EUR', 'en-US', true, '+€0.05'],
  [0, 'EUR', 'en-US', true, '€0.00'],
  [-0, 'EUR', 'en-US', false, '€0.00'],
  [100000, 'EUR', 'de-DE', true, '+1.000,00\u00a0€'],
  [31500, 'JPY', 'en-US', false, '¥31,500'],
  [1005, 'KWD', 'en-US', false, 'KWD\u00a01.005'],
  // Intl gives the forint and the Iraqi dinar fewer decimals than ISO 4217 does.
  [1001, 'IQD', 'en-US', false, 'IQD\u00a01.001'],
  [1001, 'HUF', 'en-US', false, 'HUF\u00a010.01'],
  [Number.MAX_SAFE_INTEGER, 'USD', 'en-US', false, '$90,071,992,547,409.91'],
])(
  '%d %s in %s (signed: %s) shows as %s',
  (minor, currency, locale, signed, text) => {
    expect(formatMoney(minor, currency, locale, { signed })).toBe(text);
  },
);

test('halves round away from zero', () => {
  expect([5, -5, 4, 15].map(amount => scaleAmount(amount, 1, 10))).toEqual([
    1, -1, 0, 2,
  ]);
});

test('shares add up to the total, each within one of its exact part', () => {
  expect(apportion(100, [1, 1, 1])).toEqual([34, 33, 33]);
  fc.assert(
    fc.property(
      fc.nat(1e6),
      fc.array(fc.integer({ min: 1, max: 1e9 }), { minLength: 1 }),
      (total, weights) => {
        const shares = apportion(total, weights);
        expect(sum(shares)).toBe(total);
        shares.forEach((share, index) =>
          expect(
            Math.abs(share - (total * weights[index]) / sum(weights)),
          ).toBeLessThan(1),
        );
      },
    ),
  );
});
