import fc from 'fast-check';
import { account, ledgerWith, rate } from '../../testing/records';
import {
  arriving,
  blankTransfer,
  readTransfer,
  repeatedValuesOf,
  swapped,
  type TransferValues,
  transferValuesOf,
} from './transferValues';

const ledger = ledgerWith([], {
  accounts: ['EUR', 'INR', 'USD', 'BYN', 'JPY', 'KWD']
    .map(currency => account(currency, { currency }))
    .concat(account('savings')),
  exchangeRates: [
    rate('USD', '1.0875'),
    rate('BYN', '3.9'),
    rate('JPY', '163.42'),
    rate('KWD', '0.333'),
  ],
});
const form = (
  fromId: string,
  toId: string,
  fields: Partial<TransferValues>,
) => ({ ...blankTransfer({ fromId, toId }), ...fields });
const read = (values: TransferValues) => readTransfer(ledger, values, 'en-US');
const amounts = (values: TransferValues) => {
  const { terms } = read(values);
  return terms && [terms.amountMinor, terms.toAmountMinor];
};

it('never credits the same number in another currency', () => {
  expect(amounts(form('EUR', 'INR', { amount: '1.00' }))).toBeNull();
  expect(
    amounts(form('EUR', 'INR', { amount: '1.00', received: '86.00' })),
  ).toEqual([100, 8600]);
});

it('takes what was typed over a stored rate, even an emptied field', () => {
  expect(
    amounts(form('BYN', 'USD', { amount: '163.42', received: '50.00' })),
  ).toEqual([16342, 5000]);
  expect(
    amounts(form('BYN', 'USD', { amount: '163.42', received: '' })),
  ).toBeNull();
});

it('keeps a repeated transfer’s rate when the amount sent changes, until something is typed', () => {
  const terms = {
    fromAccountId: 'EUR',
    toAccountId: 'JPY',
    amountMinor: 10000,
    toAmountMinor: 15001,
    fee: null,
  };
  const again = repeatedValuesOf(ledger, terms, 'en-US');
  expect(amounts(again)).toEqual([10000, 15001]);
  expect(amounts({ ...again, amount: '50' })).toEqual([5000, 7501]);
  expect(amounts({ ...again, amount: '50', received: '7000' })).toEqual([
    5000, 7000,
  ]);
  expect(amounts({ ...again, toId: 'USD' })).toEqual([10000, 10875]);
  expect(amounts({ ...again, toId: 'INR' })).toBeNull();
  expect(amounts({ ...again, ...swapped(again, read(again)) })).toEqual([
    15001, 10000,
  ]);
});

it('suggests exactly with 0, 2 and 3 decimals', () => {
  expect(amounts(form('EUR', 'JPY', { amount: '45.5' }))).toEqual([4550, 7436]);
  expect(amounts(form('EUR', 'KWD', { amount: '45.5' }))).toEqual([
    4550, 15152,
  ]);
  expect(amounts(form('KWD', 'EUR', { amount: '0.333' }))).toEqual([333, 100]);
});

it('forces equal amounts in one currency, whatever was typed before', () => {
  expect(
    amounts(form('EUR', 'savings', { amount: '2', received: '9' })),
  ).toEqual([200, 200]);
});

it.each([
  form('EUR', 'EUR', { amount: '1' }),
  form('EUR', 'savings', { amount: '0' }),
  form('EUR', 'JPY', { amount: '1', received: '1.5' }),
  form('EUR', 'savings', { amount: '1', fee: '-1' }),
  form('EUR', 'gone', { amount: '1' }),
])('refuses %j', values => {
  expect(amounts(values)).toBeNull();
});

it.each(['', '0'])('takes a fee of "%s" for none', fee => {
  expect(
    read(form('EUR', 'savings', { amount: '1', fee })).terms?.fee,
  ).toBeNull();
});

it('keeps two typed amounts with their currencies on a swap', () => {
  const typed = form('EUR', 'JPY', { amount: '60.50', received: '9609' });
  expect(amounts({ ...typed, ...swapped(typed, read(typed)) })).toEqual([
    9609, 6050,
  ]);
});

it('pays off in the currency that is owed, and leaves a typed amount alone', () => {
  const payOff = (amount: string) =>
    arriving(ledger, 10875, read(form('EUR', 'USD', { amount })), 'en-US');
  expect(payOff('')).toEqual({ amount: '100.00', received: '108.75' });
  expect(payOff('102')).toEqual({ received: '108.75' });
});

it('reads back any stored transfer unchanged', () => {
  const minor = fc.integer({ min: 1, max: 10 ** 13 });
  fc.assert(
    fc.property(
      fc.shuffledSubarray(['EUR', 'JPY', 'KWD'], { minLength: 2 }),
      fc.tuple(minor, minor, minor),
      fc.constantFrom('en-US', 'de-DE', 'fr-CH', 'ja-JP'),
      (
        [fromAccountId, toAccountId],
        [amountMinor, toAmountMinor, feeMinor],
        locale,
      ) => {
        const fee = { amountMinor: feeMinor, categoryId: 'food' };
        const terms = {
          fromAccountId,
          toAccountId,
          amountMinor,
          toAmountMinor,
          fee,
        };
        const values = transferValuesOf(ledger, terms, locale);
        expect(readTransfer(ledger, values, locale).terms).toEqual(terms);
      },
    ),
  );
});
