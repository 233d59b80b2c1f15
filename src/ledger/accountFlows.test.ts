import fc from 'fast-check';
import { ACCOUNT_IDS, anyLedger, anyRange } from '../testing/arbitraries';
import { expense, income, ledgerWith, transfer } from '../testing/records';
import { flowOf } from './accountFlows';

it('counts transfers as money in and out, in each account’s currency', () => {
  const ledger = ledgerWith([
    income('2026-12-31', 100000),
    expense('2027-01-01', 4550),
    transfer('2027-01-31', 20000, { toAccountId: 'yen', toAmountMinor: 31500 }),
    income('2027-02-01', 7),
  ]);
  const january = { from: '2027-01-01', to: '2027-01-31' };
  expect(flowOf(ledger, 'bank', january)).toEqual({
    openingMinor: 100000,
    inMinor: 0,
    outMinor: 24550,
    closingMinor: 75450,
  });
  expect(flowOf(ledger, 'yen', january)).toEqual({
    openingMinor: 0,
    inMinor: 31500,
    outMinor: 0,
    closingMinor: 31500,
  });
});

it('leads from every opening balance to its closing balance', () => {
  fc.assert(
    fc.property(
      anyLedger,
      anyRange,
      fc.constantFrom(...ACCOUNT_IDS),
      (ledger, range, id) => {
        const flow = flowOf(ledger, id, range);
        expect(flow.openingMinor + flow.inMinor - flow.outMinor).toBe(
          flow.closingMinor,
        );
      },
    ),
  );
});
