import fc from 'fast-check';
import { rate } from '../testing/records';
import { convert } from './rates';
import { exchangeRateSchema } from './schema';
import { checkRate } from './transferRates';

const money = (minor: number, currency: string) => ({ minor, currency });
const RATES = [rate('USD', '1.0875'), rate('JPY', '163.42')];

it.each([
  [money(100, 'EUR'), money(8600, 'INR'), 'EUR', '86'],
  [money(16342, 'BYN'), money(5000, 'USD'), 'USD', '3.2684'],
  [money(100000, 'JPY'), money(204567, 'KWD'), 'KWD', '488.837'],
  [money(100, 'USD'), money(2540000, 'VND'), 'USD', '2540000'],
  [money(300, 'EUR'), money(1000, 'PLN'), 'EUR', '3.33333'],
])('quotes %j for %j as one or more', (sent, received, base, ratePerBase) => {
  expect(checkRate([], sent, received)).toMatchObject({
    implied: { base, ratePerBase },
    stored: null,
    far: false,
    isNew: true,
  });
});

it('quotes the way round that the stored rate was typed', () => {
  const check = checkRate(
    [rate('GBP', '0.85')],
    money(8600, 'GBP'),
    money(10000, 'EUR'),
  );
  expect(check?.implied).toEqual({
    base: 'EUR',
    currency: 'GBP',
    ratePerBase: '0.86',
  });
  expect(check?.stored?.ratePerBase).toBe('0.85');
});

it.each([
  [10875, false],
  [10400, false],
  [108750, true],
  [1088, true],
])('holds 100.00 EUR for %i cents as far: %s', (cents, far) => {
  expect(checkRate(RATES, money(10000, 'EUR'), money(cents, 'USD'))?.far).toBe(
    far,
  );
});

it('compares through a third currency', () => {
  expect(
    checkRate(RATES, money(10000, 'USD'), money(1503, 'JPY')),
  ).toMatchObject({
    far: true,
    stored: { base: 'USD', ratePerBase: '150.271' },
  });
});

it('says nothing in one currency or without both amounts', () => {
  expect(checkRate(RATES, money(1, 'EUR'), money(1, 'EUR'))).toBeNull();
  expect(checkRate(RATES, money(1, 'EUR'), money(0, 'USD'))).toBeNull();
});

it('never flags what the stored rate suggests', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e9 }), yen => {
      const cents = convert(yen, 'JPY', 'EUR', RATES)!;
      expect(
        checkRate(RATES, money(yen, 'JPY'), money(cents, 'EUR')),
      ).toMatchObject({ far: false, isNew: false });
    }),
  );
});

it('implies a valid rate that gives the received amount back to six digits', () => {
  const amount = fc.integer({ min: 1, max: 1e9 });
  const pair = fc.shuffledSubarray(['JPY', 'EUR', 'KWD'], { minLength: 2 });
  fc.assert(
    fc.property(amount, amount, pair, (sent, received, [from, to]) => {
      const { implied } = checkRate(
        [],
        money(sent, from),
        money(received, to),
      )!;
      const kept = exchangeRateSchema.parse({
        ...rate('USD', '1'),
        ...implied,
      });
      const error = Math.abs(convert(sent, from, to, [kept])! - received);
      expect(error).toBeLessThanOrEqual(received / 100_000);
    }),
  );
});
