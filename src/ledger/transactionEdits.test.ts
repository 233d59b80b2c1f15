import {
  account,
  category,
  expense,
  income,
  ledgerWith,
  transfer,
} from '../testing/records';
import { MOMENT } from '../testing/transfers';
import { applyCheckedChange } from './checkedChange';
import { feeExpense } from './fees';
import {
  addTransaction,
  editTransaction,
  recentCategories,
  usualAccountId,
} from './transactionEdits';

it('remembers the account of a new transaction until it is archived', () => {
  const draft = expense('2027-01-06', 100, { accountId: 'savings' });
  const { ledger } = applyCheckedChange(
    ledgerWith(),
    addTransaction(draft, MOMENT.now),
  );
  expect(usualAccountId(ledger, undefined)).toBe('savings');
  expect(usualAccountId(ledger, 'yen')).toBe('yen');
  const accounts = [account('savings', { archived: true }), account('bank')];
  expect(usualAccountId({ ...ledger, accounts }, undefined)).toBe('bank');
});

it('on a new device, opens with the account last used by hand', () => {
  const ledger = ledgerWith([
    expense('2027-01-02', 100, { accountId: 'savings' }),
    expense('2027-01-03', 100, { accountId: 'yen', recurringId: 'rule' }),
  ]);
  expect(usualAccountId(ledger, undefined)).toBe('savings');
});

it('keeps when an edited transaction was made, and by which rule', () => {
  const stored = expense('2026-12-06', 100, { recurringId: 'rule' });
  const before = ledgerWith([stored]);
  const draft = income('2027-01-06', 250, {
    id: stored.id,
    createdAt: MOMENT.now,
  });
  const { ledger } = applyCheckedChange(
    before,
    editTransaction(before, stored, draft, MOMENT.now),
  );
  expect(ledger.months).toEqual({
    '2027-01': [
      {
        ...draft,
        recurringId: 'rule',
        createdAt: stored.createdAt,
        updatedAt: MOMENT.now,
      },
    ],
  });
});

it('drops the fee of a transfer that becomes an expense', () => {
  const stored = transfer('2027-01-06', 100);
  const before = ledgerWith([
    stored,
    feeExpense(stored, { amountMinor: 5, categoryId: 'rent' }),
  ]);
  const draft = expense('2027-01-06', 100, { id: stored.id });
  const { ledger } = applyCheckedChange(
    before,
    editTransaction(before, stored, draft, MOMENT.now),
  );
  expect(ledger.months['2027-01']).toMatchObject([{ categoryId: 'food' }]);
});

it('offers the categories last chosen by hand, then unused ones', () => {
  const on = (date: string, categoryId: string, fields = {}) =>
    expense(date, 1, { categoryId, ...fields });
  const ledger = ledgerWith(
    [
      on('2026-11-01', 'fun'),
      on('2026-12-01', 'food'),
      on('2027-01-01', 'fun'),
      on('2027-01-02', 'old'),
      on('2027-01-03', 'rent', { recurringId: 'rule' }),
      on('2027-01-04', 'fees', { transferId: 'move' }),
      income('2027-01-05', 1),
    ],
    {
      categories: [
        ...['gym', 'rent', 'fees', 'food', 'fun'].map(id => category(id)),
        category('old', { archived: true }),
        category('pay', { kind: 'income' }),
      ],
    },
  );
  expect(recentCategories(ledger, 'expense', 3).map(({ id }) => id)).toEqual([
    'fun',
    'food',
    'gym',
  ]);
});
