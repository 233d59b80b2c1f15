import fc from 'fast-check';
import { ACCOUNT_IDS, anyLedger, anyRange } from '../testing/arbitraries';
import { account, expense, ledgerWith, rate } from '../testing/records';
import { balanceOf, balancesOn, netWorthOf, statementOf } from './balances';
import { inRange } from './calendar';
import { movementOn } from './entries';
import { sum } from './money';
import { findEntries } from './search';

test('net worth counts loans below zero, archived accounts and future entries, and leaves out what lacks a rate', () => {
  const accounts = [
    account('bank', { openingBalanceMinor: 100000 }),
    account('loan', { type: 'loan', openingBalanceMinor: -30000 }),
    account('old', {
      currency: 'USD',
      openingBalanceMinor: 1250,
      archived: true,
    }),
    account('yen', { currency: 'JPY', openingBalanceMinor: 5000 }),
  ];
  const ledger = ledgerWith([expense('2099-01-01', 4550)], {
    accounts,
    exchangeRates: [rate('USD', '1.25')],
  });
  expect(balanceOf(ledger, 'bank')).toBe(95450);
  expect(netWorthOf(ledger)).toEqual({
    amountMinor: 66450,
    gaps: { missingRates: ['JPY'], unreadableMonths: [] },
  });
});

test('balances on a day and running balances agree with adding every entry up', () => {
  fc.assert(
    fc.property(
      anyLedger,
      anyRange,
      fc.constantFrom(...ACCOUNT_IDS),
      (ledger, range, id) => {
        const own = findEntries(ledger, { accountIds: [id] });
        const balanceAfter = entries =>
          sum(entries.map(entry => movementOn(entry, id)));
        expect(balancesOn(ledger, range.to).get(id)).toBe(
          balanceAfter(own.filter(entry => entry.date <= range.to)),
        );
        const lines = own
          .map((entry, index) => ({
            entry,
            balanceMinor: balanceAfter(own.slice(0, index + 1)),
          }))
          .filter(({ entry }) => inRange(entry.date, range))
          .reverse();
        expect(statementOf(ledger, id, { range })).toMatchObject(lines);
        expect(statementOf(ledger, id, { range, limit: 2 })).toMatchObject(
          lines.slice(0, 2),
        );
      },
    ),
  );
});
