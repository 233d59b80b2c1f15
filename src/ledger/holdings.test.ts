import fc from 'fast-check';
import { anyLedger } from '../testing/arbitraries';
import { account, ledgerWith, rate } from '../testing/records';
import { netWorthOf } from './balances';
import { accountGroups, assetsAndDebts } from './holdings';

const ledger = ledgerWith([], {
  accounts: [
    account('loan', { type: 'loan', openingBalanceMinor: -50_000 }),
    account('old', { archived: true, openingBalanceMinor: 700 }),
    account('bank', { openingBalanceMinor: 10_000 }),
    account('dollars', { currency: 'USD', openingBalanceMinor: 12_500 }),
    account('yen', { type: 'wallet', currency: 'JPY', openingBalanceMinor: 9 }),
  ],
  exchangeRates: [rate('USD', '1.25')],
});

test('groups by type with archived accounts last, and has no sum where a rate is missing', () => {
  expect(
    accountGroups(ledger).map(({ kind, accounts, baseMinor }) => [
      kind,
      accounts.map(({ id }) => id),
      baseMinor,
    ]),
  ).toEqual([
    ['bank', ['bank', 'dollars'], 20_000],
    ['wallet', ['yen'], null],
    ['loan', ['loan'], -50_000],
    ['archived', ['old'], 700],
  ]);
});

test('assets and debts count archived accounts, and not those without a rate', () => {
  expect(assetsAndDebts(ledger)).toEqual({
    assetsMinor: 20_700,
    debtsMinor: -50_000,
  });
});

test('assets and debts add up to the net worth', () => {
  fc.assert(
    fc.property(anyLedger, any => {
      const { assetsMinor, debtsMinor } = assetsAndDebts(any);
      expect(assetsMinor + debtsMinor).toBe(netWorthOf(any).amountMinor);
    }),
  );
});
