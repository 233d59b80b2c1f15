import {
  expense,
  income,
  ledgerWith,
  rate,
  transfer,
} from '../testing/records';
import { finish } from '../testing/steps';
import { ALL_TIME } from './calendar';
import { addUpMatches } from './matchTotals';
import { totalsOf } from './totals';

const note = 'Pharmacy';
const dollars = { accountId: 'dollars', note };

test('adds up only the matches, and counts a transfer without adding it', () => {
  const ledger = ledgerWith([
    expense('2026-12-05', 1200, { note }),
    expense('2027-01-04', 800, { note }),
    expense('2027-01-05', 9999),
    income('2027-01-05', 300, { note }),
    transfer('2027-01-06', 5000, { note }),
  ]);
  expect(finish(addUpMatches(ledger, { text: 'pharm' }))).toMatchObject({
    count: 4,
    expense: 2000,
    income: 300,
  });
  const range = { from: '2027-01-01', to: '2027-01-04' };
  expect(finish(addUpMatches(ledger, { text: 'pharm', range }))).toMatchObject({
    count: 1,
    expense: 800,
    income: 0,
  });
});

test('converts once over all months, as the overview does', () => {
  const days = ['2026-11-05', '2026-12-05', '2027-01-05'];
  const ledger = ledgerWith(
    days.map(day => expense(day, 100, dollars)),
    { exchangeRates: [rate('USD', '3')] },
  );
  const matches = finish(addUpMatches(ledger, { text: note }));
  expect(matches.expense).toBe(100);
  expect(matches).toMatchObject(totalsOf(ledger, { range: ALL_TIME }));
});

test('leaves out what lacks a rate, and says so only if it matches', () => {
  const ledger = ledgerWith([
    expense('2027-01-05', 500, dollars),
    expense('2027-01-05', 700, { note }),
  ]);
  expect(finish(addUpMatches(ledger, { text: note }))).toMatchObject({
    count: 2,
    expense: 700,
    gaps: { net: { missingRates: ['USD'] } },
  });
  expect(
    finish(addUpMatches(ledger, { accountIds: ['bank'] })).gaps.net
      .missingRates,
  ).toEqual([]);
});
