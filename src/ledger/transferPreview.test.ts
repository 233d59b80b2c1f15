import { account, ledgerWith, transfer } from '../testing/records';
import { feeExpense } from './fees';
import { previewTransfer, type TransferSketch } from './transferPreview';

const bank = account('bank', { openingBalanceMinor: 50000 });
const cash = account('cash', { type: 'cash', openingBalanceMinor: 2000 });
const card = account('card', { type: 'card', openingBalanceMinor: -30000 });
const accounts = [bank, cash, card];
const ledger = ledgerWith([], { accounts });

const sketch = (minor: number, fields: Partial<TransferSketch> = {}) => ({
  from: bank,
  to: card,
  amountMinor: minor,
  toAmountMinor: minor,
  feeMinor: 0,
  ...fields,
});

it('shows both balances, what is owed, and what is left to move after the fee', () => {
  expect(previewTransfer(ledger, sketch(10000, { feeMinor: 100 }), [])).toEqual(
    {
      from: { now: 50000, after: 39900 },
      to: { now: -30000, after: -20000 },
      overdraws: false,
      emptyingMinor: 49900,
      owedMinor: 30000,
    },
  );
});

it('does not count an edited transfer or its fee twice', () => {
  const stored = transfer('2027-01-02', 20000, { toAccountId: 'card' });
  const replaced = [
    stored,
    feeExpense(stored, { amountMinor: 100, categoryId: 'food' }),
  ];
  const edited = ledgerWith(replaced, { accounts });
  expect(previewTransfer(edited, sketch(15000), replaced)).toMatchObject({
    from: { now: 29900, after: 35000 },
    to: { now: -10000, after: -15000 },
    emptyingMinor: 50000,
    owedMinor: 30000,
  });
  expect(
    previewTransfer(edited, sketch(500, { from: card, to: bank }), replaced),
  ).toMatchObject({ from: { after: -30500 }, to: { after: 50500 } });
});

it.each([
  [cash, 2000, 0, false],
  [cash, 2000, 1, true],
  [bank, 90000, 0, false],
])(
  'warns below zero only where that is impossible (%#)',
  (from, minor, feeMinor, overdraws) => {
    expect(
      previewTransfer(ledger, sketch(minor, { from, feeMinor }), []).overdraws,
    ).toBe(overdraws);
  },
);

it('offers nothing from an account in debt, to one that is no debt, or to the same', () => {
  const nothing = { emptyingMinor: 0, owedMinor: 0 };
  expect(
    previewTransfer(ledger, sketch(1, { from: card, to: bank }), []),
  ).toMatchObject(nothing);
  expect(previewTransfer(ledger, sketch(1, { to: bank }), [])).toMatchObject({
    ...nothing,
    from: { after: 50000 },
  });
});
