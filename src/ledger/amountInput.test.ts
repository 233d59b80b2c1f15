import fc from 'fast-check';
import { parseAmount, parseRate } from './amountInput';
import { amountToText, formatMoney, MAX_AMOUNT_MINOR } from './money';

test.each([
  ['2.000', 'EUR', 'de-DE', 200000],
  ['2.000,50', 'EUR', 'de-DE', 200050],
  ['45,50', 'EUR', 'de-DE', 4550],
  ['2,000.50', 'EUR', 'en-US', 200050],
  ['45,50', 'EUR', 'en-US', 4550],
  ['2,000', 'EUR', 'en-US', 200000],
  ['77.99', 'EUR', 'en-US', 7799],
  ['70.46', 'EUR', 'en-US', 7046],
  ['82.49', 'EUR', 'en-US', 8249],
  ['45', 'EUR', 'en-US', 4500],
  ['45.5', 'EUR', 'de-DE', 4550],
  ['45.', 'EUR', 'en-US', 4500],
  [',5', 'EUR', 'en-US', 50],
  ['45,-', 'EUR', 'de-DE', 4500],
  [' € 1 234,56 ', 'EUR', 'fr-FR', 123456],
  ['1’234.50 CHF', 'CHF', 'de-CH', 123450],
  ['R$ 1.234,56', 'BRL', 'pt-BR', 123456],
  ['12,34,567.89', 'INR', 'en-IN', 123456789],
  ['1.234.567', 'EUR', 'en-US', 123456700],
  ['１，２００円', 'JPY', 'ja-JP', 1200],
  ['١٢٫٥٠٠', 'KWD', 'de-DE', 12500],
  ['१२३.४५', 'INR', 'en-IN', 12345],
  ['1.234', 'KWD', 'en-US', 1234],
  ['1.234', 'KWD', 'de-DE', 1234000],
  ['0,500', 'KWD', 'en-US', 500],
])('%j in %s (%s) is %d', (typed, currency, locale, minor) => {
  expect(parseAmount(typed, currency, locale)).toEqual({ ok: true, minor });
});

test.each([
  [' ', 'EUR', 'empty'],
  ['abc', 'EUR', 'notAnAmount'],
  ['1e5', 'EUR', 'notAnAmount'],
  ['45k', 'EUR', 'notAnAmount'],
  ['1.2.3', 'EUR', 'notAnAmount'],
  ['1,5.25', 'EUR', 'notAnAmount'],
  ['5+3', 'EUR', 'notAnAmount'],
  ['.', 'EUR', 'notAnAmount'],
  ['-5', 'EUR', 'negative'],
  ['€−5', 'EUR', 'negative'],
  ['2.000', 'EUR', 'tooManyDecimals'],
  ['0,005', 'EUR', 'tooManyDecimals'],
  ['1.5', 'JPY', 'tooManyDecimals'],
  ['100000000000.01', 'EUR', 'tooLarge'],
  ['9'.repeat(400), 'EUR', 'tooLarge'],
])('%j in %s is refused as %s', (typed, currency, problem) => {
  expect(parseAmount(typed, currency, 'en-US')).toEqual({ ok: false, problem });
});

test('an amount as the app shows it, or puts it in a field, reads back the same', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }),
      fc.constantFrom('EUR', 'USD', 'JPY', 'KWD', 'CHF'),
      fc.constantFrom('en-US', 'de-DE', 'de-CH', 'pt-BR', 'ja-JP', 'en-IN'),
      (minor, currency, locale) => {
        expect(
          parseAmount(amountToText(minor, currency, locale), currency, locale),
        ).toEqual({ ok: true, minor });
        expect(
          parseAmount(formatMoney(minor, currency, locale), currency, locale),
        ).toEqual({ ok: true, minor });
      },
    ),
  );
});

test.each([
  ['1,0875', '1.0875'],
  ['.5', '0.5'],
  ['16,300', '16300'],
  ['163', '163'],
  ['one', null],
])('the rate %j reads as %j', (typed, rate) => {
  expect(parseRate(typed, 'en-US')).toBe(rate);
});
