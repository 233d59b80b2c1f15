import fc from 'fast-check';
import { ACCOUNT_IDS, anyLedger, anyRange } from '../testing/arbitraries';
import { expense, ledgerWith, rate, transfer } from '../testing/records';
import { flowOf } from './accountFlows';
import { isTransfer } from './entries';
import { feeExpense } from './fees';
import { sum } from './money';
import { routeTotals, transfersOnRoute } from './routeTotals';
import { findEntries } from './search';

const JANUARY = { from: '2027-01-01', to: '2027-01-31' };
const route = (fromAccountId, toAccountId) => ({ fromAccountId, toAccountId });
const withFee = (entry, amountMinor) => [
  entry,
  feeExpense(entry, { amountMinor, categoryId: 'food' }),
];

test('adds up each direction by itself, with both ends of the range and its fees', () => {
  const ledger = ledgerWith([
    ...withFee(transfer('2026-12-31', 1), 1),
    transfer('2027-01-01', 30_000),
    ...withFee(transfer('2027-01-15', 30_000), 150),
    transfer('2027-01-31', 30_000),
    transfer('2027-01-02', 5000, route('savings', 'bank')),
    expense('2027-01-15', 999),
    transfer('2027-02-01', 1),
  ]);
  expect(routeTotals(ledger, JANUARY)).toMatchObject({
    routes: [
      {
        ...route('bank', 'savings'),
        count: 3,
        sentMinor: 90_000,
        feeMinor: 150,
      },
      { ...route('savings', 'bank'), count: 1, sentMinor: 5000, feeMinor: 0 },
    ],
    count: 4,
    movedMinor: 95_000,
    feeMinor: 150,
  });
  expect(
    transfersOnRoute(ledger, route('bank', 'savings'), JANUARY).map(
      ({ date }) => date,
    ),
  ).toEqual(['2027-01-31', '2027-01-15', '2027-01-01']);
});

describe('across currencies', () => {
  const entries = [
    transfer('2027-01-01', 10_000, {
      ...route('bank', 'yen'),
      toAmountMinor: 16_000,
    }),
    ...withFee(
      transfer('2027-01-02', 5000, {
        ...route('dollars', 'bank'),
        toAmountMinor: 4100,
      }),
      250,
    ),
    transfer('2027-01-03', 25_000, {
      ...route('dollars', 'yen'),
      toAmountMinor: 33_000,
    }),
  ];
  const summary = ({ routes }) =>
    routes.map(total => [
      total.sentMinor,
      total.receivedMinor,
      total.baseMinor,
    ]);

  test('a side in the base currency is taken as it is, and the rest is converted', () => {
    const totals = routeTotals(
      ledgerWith(entries, { exchangeRates: [rate('USD', '1.25')] }),
      JANUARY,
    );
    expect(summary(totals)).toEqual([
      [25_000, 33_000, 20_000],
      [10_000, 16_000, 10_000],
      [5000, 4100, 4100],
    ]);
    expect(totals).toMatchObject({ movedMinor: 34_100, feeMinor: 200 });
  });

  test('what lacks a rate is listed last and left out of the totals', () => {
    const totals = routeTotals(ledgerWith(entries), JANUARY);
    expect(summary(totals).at(-1)).toEqual([25_000, 33_000, null]);
    expect(totals).toMatchObject({
      movedMinor: 14_100,
      feeMinor: 0,
      gaps: {
        moved: { missingRates: ['USD'] },
        fees: { missingRates: ['USD'] },
      },
    });
  });
});

test('routes explain all that transfers take into and out of each account', () => {
  fc.assert(
    fc.property(anyLedger, anyRange, (ledger, range) => {
      const { routes } = routeTotals(ledger, range);
      const transfersOnly = ledgerWith(findEntries(ledger).filter(isTransfer));
      for (const accountId of ACCOUNT_IDS) {
        const { inMinor, outMinor } = flowOf(transfersOnly, accountId, range);
        const total = (end, amount) =>
          sum(
            routes
              .filter(row => row[end] === accountId)
              .map(row => row[amount]),
          );
        expect(total('toAccountId', 'receivedMinor')).toBe(inMinor);
        expect(total('fromAccountId', 'sentMinor')).toBe(outMinor);
      }
      for (const row of routes) {
        expect(transfersOnRoute(ledger, row, range)).toHaveLength(row.count);
      }
    }),
  );
});
