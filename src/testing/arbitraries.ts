import fc from 'fast-check';
import { addToDay, type Day, type DayRange, monthOf } from '../ledger/calendar';
import type { OverviewScope } from '../ledger/comparison';
import type { Entry } from '../ledger/entries';
import type { Ledger } from '../ledger/ledger';
import type { Period } from '../ledger/periods';
import { expense, income, ledgerWith, rate, transfer } from './records';

export const ACCOUNT_IDS = ['bank', 'savings', 'dollars', 'yen'];
const EURO_ACCOUNTS = ['bank', 'savings'];

/** From November 2026 to April 2027, across a year's end and a change of daylight saving. */
export const anyDay: fc.Arbitrary<Day> = fc
  .nat(170)
  .map(days => addToDay('2026-11-01', days));

export const anyRange: fc.Arbitrary<DayRange> = fc
  .tuple(anyDay, fc.nat(120))
  .map(([from, days]) => ({ from, to: addToDay(from, days) }));

export const anyPeriod: fc.Arbitrary<Period> = fc.oneof(
  anyRange.map(range => ({ kind: 'custom' as const, ...range })),
  {
    weight: 3,
    arbitrary: fc.record({
      kind: fc.constantFrom('month', 'quarter', 'year'),
      month: anyDay.map(monthOf),
    }),
  },
);

export const anyScope: fc.Arbitrary<OverviewScope> = fc.record({
  period: anyPeriod,
  kind: fc.constantFrom('expense', 'income'),
  accountIds: fc.subarray(ACCOUNT_IDS),
});

const anyAmount = fc.integer({ min: 1, max: 5_000_000 });
const anyNote = fc.string({ unit: 'grapheme', maxLength: 12 });

const anyTransaction = fc
  .tuple(
    anyDay,
    anyAmount,
    anyNote,
    fc.constantFrom(...ACCOUNT_IDS),
    fc.constantFrom('food', 'rent', 'pay'),
  )
  .map(([date, amount, note, accountId, categoryId]) =>
    (categoryId === 'pay' ? income : expense)(date, amount, {
      note,
      accountId,
      categoryId,
    }),
  );

const anyTransfer = fc
  .tuple(
    anyDay,
    anyAmount,
    anyAmount,
    anyNote,
    fc.shuffledSubarray(ACCOUNT_IDS, { minLength: 2, maxLength: 2 }),
  )
  .map(([date, amount, received, note, route]) =>
    transfer(date, amount, {
      note,
      fromAccountId: route[0],
      toAccountId: route[1],
      toAmountMinor: route.every(id => EURO_ACCOUNTS.includes(id))
        ? amount
        : received,
    }),
  );

export const anyEntry: fc.Arbitrary<Entry> = fc.oneof(
  { arbitrary: anyTransaction, weight: 3 },
  anyTransfer,
);

/** A valid ledger on the accounts and categories of `ledgerWith`, with any start day and some rates missing. */
export const anyLedger: fc.Arbitrary<Ledger> = fc
  .tuple(
    fc.array(anyEntry, { maxLength: 40, size: 'max' }),
    fc.subarray([rate('USD', '1.0875'), rate('JPY', '163.42')]),
    fc.integer({ min: 1, max: 28 }),
    fc.constantFrom('EUR', 'USD', 'JPY'),
  )
  .map(([entries, exchangeRates, monthStartDay, baseCurrency]) =>
    ledgerWith(entries, {
      exchangeRates,
      settings: { monthStartDay, baseCurrency },
    }),
  );
