import fc from 'fast-check';
import { anyDay, anyEntry, anyLedger } from '../testing/arbitraries';
import {
  account,
  budget,
  category,
  expense,
  ledgerWith,
  rate,
  transfer,
} from '../testing/records';
import { applyCheckedChange } from './checkedChange';
import { MAX_AMOUNT_MINOR } from './money';
import { findEntries } from './search';

const DAY = '2027-01-05';
const moved = transfer(DAY, 10000);
const fee = expense(DAY, 100, { transferId: moved.id });
const ledger = ledgerWith([moved, fee], {
  budgets: [budget('2027-01', 5000)],
  exchangeRates: [rate('USD', '1.25')],
});
const adding = (...entries) => ({ add: { entries } });

test.each([
  ['notPositive', adding(expense(DAY, 0))],
  ['notWhole', adding(expense(DAY, 1.5))],
  ['badDate', adding(expense('2027-02-29', 1))],
  ['tooLong', adding(expense(DAY, 1, { note: 'x'.repeat(201) }))],
  ['missingReference', adding(expense(DAY, 1, { categoryId: 'gone' }))],
  ['wrongKind', adding(expense(DAY, 1, { categoryId: 'pay' }))],
  ['sameAccount', adding(transfer(DAY, 1, { toAccountId: 'bank' }))],
  ['unequalAmounts', adding(transfer(DAY, 1, { toAmountMinor: 2 }))],
  [
    'sumsTooLarge',
    adding(
      ...Array.from({ length: 901 }, () => expense(DAY, MAX_AMOUNT_MINOR)),
    ),
  ],
  ['feeMismatch', { update: { entries: [{ ...moved, date: '2027-01-06' }] } }],
  [
    'missingReference',
    { update: { entries: [{ ...moved, date: '2027-02-06' }] } },
  ],
  ['repeated', { add: { budgets: [budget('2027-01', 1)] } }],
  ['accountInUse', { remove: { accounts: [account('savings')] } }],
  [
    'currencyFixed',
    { update: { accounts: [account('savings', { currency: 'USD' })] } },
  ],
  ['categoryInUse', { remove: { categories: [category('food')] } }],
  ['unknownCurrency', { settings: { baseCurrency: 'XXX' } }],
])('refuses as %s', (reason, change) => {
  expect(() => applyCheckedChange(ledger, change)).toThrow(reason);
});

test('a transfer takes its fee along when deleted and undone, but a fee goes alone', () => {
  const deleted = applyCheckedChange(ledger, { remove: { entries: [moved] } });
  expect(deleted.ledger.months).toEqual({});
  expect(applyCheckedChange(deleted.ledger, deleted.undo).ledger).toEqual(
    ledger,
  );
  expect(
    findEntries(
      applyCheckedChange(ledger, { remove: { entries: [fee] } }).ledger,
    ),
  ).toEqual([moved]);
});

test('a rate typed the other way round replaces the pair’s rate', () => {
  const reversed = rate('EUR', '0.9', { base: 'USD' });
  expect(
    applyCheckedChange(ledger, { add: { exchangeRates: [reversed] } }).ledger
      .exchangeRates,
  ).toEqual([reversed]);
});

test('any mix of adds, moves and deletes gives the expected entries, and its undo the ones before', () => {
  fc.assert(
    fc.property(
      anyLedger,
      fc.array(anyEntry, { maxLength: 3 }),
      anyDay,
      fc.nat(6),
      (before, added, date, cut) => {
        const stored = findEntries(before);
        const updated = stored
          .slice(cut, cut + 3)
          .map(entry => ({ ...entry, date }));
        const change = {
          add: { entries: added },
          update: { entries: updated },
          remove: { entries: stored.slice(0, cut) },
        };
        const after = applyCheckedChange(before, change);
        expect(after.ledger.months).toEqual(
          ledgerWith([...added, ...updated, ...stored.slice(cut + 3)]).months,
        );
        expect(applyCheckedChange(after.ledger, after.undo).ledger).toEqual(
          before,
        );
      },
    ),
  );
});
