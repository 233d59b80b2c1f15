import {
  account,
  category,
  expense,
  ledgerWith,
  rate,
  transfer,
} from '../testing/records';
import { FEE_NAMES, MOMENT, transferDraft } from '../testing/transfers';
import { balanceOf, netWorthOf } from './balances';
import { ALL_TIME } from './calendar';
import type { Change } from './changes';
import { applyCheckedChange } from './checkedChange';
import { feeExpense } from './fees';
import { findEntry, type Ledger } from './ledger';
import { totalsOf } from './totals';
import { addTransfer, editTransfer, type TransferDraft } from './transferEdits';

const apply = (ledger: Ledger, change: Change) =>
  applyCheckedChange(ledger, change).ledger;
const add = (ledger: Ledger, draft: TransferDraft, names = FEE_NAMES) =>
  apply(ledger, addTransfer(ledger, draft, MOMENT, names));
const edit = (ledger: Ledger, draft: TransferDraft) =>
  apply(
    ledger,
    editTransfer(
      ledger,
      findEntry(ledger, draft.id)!,
      draft,
      '2027-02-01T08:00:00.000Z',
      FEE_NAMES,
    ),
  );
const balances = (ledger: Ledger, ...ids: string[]) =>
  ids.map(id => balanceOf(ledger, id));
const totals = (ledger: Ledger) => totalsOf(ledger, { range: ALL_TIME });
const entries = (ledger: Ledger) => Object.values(ledger.months).flat();
const fee = (amountMinor: number, categoryId: string | null = null) => ({
  fee: { amountMinor, categoryId },
});

describe('a transfer', () => {
  it('moves both sides when it is edited, and keeps its place in the day', () => {
    const ledger = edit(
      add(ledgerWith(), transferDraft(20000)),
      transferDraft(15000),
    );
    expect(balances(ledger, 'bank', 'savings')).toEqual([-15000, 15000]);
    expect(entries(ledger)).toMatchObject([{ createdAt: MOMENT.now }]);
  });

  it('pays a card off without touching totals or net worth', () => {
    const before = ledgerWith(
      [expense('2027-01-02', 30000, { accountId: 'card' })],
      {
        accounts: [account('bank'), account('card', { type: 'card' })],
      },
    );
    const after = add(before, transferDraft(30000, { toAccountId: 'card' }));
    expect(balanceOf(after, 'card')).toBe(0);
    expect(totals(after)).toEqual(totals(before));
    expect(netWorthOf(after)).toEqual(netWorthOf(before));
  });

  it('remembers its pair when added, but not when an old one is corrected', () => {
    const added = add(ledgerWith(), transferDraft(100));
    const pair = { lastTransferFromId: 'bank', lastTransferToId: 'savings' };
    expect(added.device).toMatchObject(pair);
    expect(
      edit(added, transferDraft(100, { toAccountId: 'yen' })).device,
    ).toMatchObject(pair);
  });

  it('can take the place of an expense', () => {
    const ledger = edit(
      ledgerWith([expense('2026-12-30', 500, { id: 'move' })]),
      transferDraft(500),
    );
    expect(balances(ledger, 'bank', 'savings')).toEqual([-500, 500]);
    expect(totals(ledger).expense).toBe(0);
  });

  it('keeps the implied rate only on request, in place of the stored one', () => {
    const ledger = ledgerWith([], { exchangeRates: [rate('USD', '1.0875')] });
    const draft = transferDraft(11000, {
      fromAccountId: 'dollars',
      toAccountId: 'bank',
      toAmountMinor: 10000,
    });
    expect(add(ledger, draft).exchangeRates).toBe(ledger.exchangeRates);
    expect(add(ledger, { ...draft, keepRate: true }).exchangeRates).toEqual([
      rate('USD', '1.1', { updatedAt: MOMENT.now }),
    ]);
  });

  it('repeats with its fee, under a name that fits a rule', () => {
    const note = '💶'.repeat(60);
    const draft = transferDraft(10000, {
      ...fee(100),
      date: '2026-11-30',
      note,
    });
    const repeat = {
      frequency: 'monthly',
      endDate: null,
      autoPost: true,
    } as const;
    const before = ledgerWith();
    const ledger = apply(
      before,
      addTransfer(before, draft, MOMENT, FEE_NAMES, repeat),
    );
    expect(balances(ledger, 'bank', 'savings')).toEqual([-20200, 20000]);
    expect(ledger.recurringRules).toMatchObject([
      { name: '💶'.repeat(40), nextDue: '2027-01-30' },
    ]);
    expect(entries(ledger)[0]?.note).toBe(note);
  });
});

describe('a fee', () => {
  const withFee = add(ledgerWith(), transferDraft(10000, fee(100)));

  it('is an expense on top of the amount, and one undo takes back all of it', () => {
    expect(balances(withFee, 'bank', 'savings')).toEqual([-10100, 10000]);
    expect(totals(withFee)).toMatchObject({ income: 0, expense: 100 });
    const before = ledgerWith();
    const { ledger, undo } = applyCheckedChange(
      before,
      addTransfer(before, transferDraft(10000, fee(100)), MOMENT, FEE_NAMES),
    );
    expect(apply(ledger, undo)).toMatchObject({
      categories: before.categories,
      months: {},
    });
  });

  it('follows its transfer to another month and source', () => {
    const ledger = edit(
      withFee,
      transferDraft(10000, {
        ...fee(250, 'rent'),
        fromAccountId: 'savings',
        toAccountId: 'bank',
        date: '2026-12-31',
        note: 'Back',
      }),
    );
    expect(Object.keys(ledger.months)).toEqual(['2026-12']);
    expect(entries(ledger)[1]).toMatchObject({
      accountId: 'savings',
      amountMinor: 250,
      categoryId: 'rent',
      note: 'Back',
    });
  });

  it('can be removed and added again', () => {
    const without = edit(withFee, transferDraft(10000));
    expect(entries(without)).toHaveLength(1);
    expect(totals(edit(without, transferDraft(10000, fee(5)))).expense).toBe(5);
  });

  it('keeps the id and note that it was restored with', () => {
    const stored = transfer('2027-01-06', 10000, { id: 'move' });
    const restored = {
      ...feeExpense(stored, { amountMinor: 100, categoryId: 'rent' }),
      id: 'other',
      note: 'Wire charge',
    };
    const ledger = edit(
      ledgerWith([stored, restored]),
      transferDraft(9000, { ...fee(200, 'rent'), note: 'New' }),
    );
    expect(entries(ledger)[1]).toMatchObject({
      id: 'other',
      note: 'Wire charge',
      amountMinor: 200,
    });
  });

  describe('finds its category', () => {
    const second = transferDraft(100, { id: 'second', ...fee(1) });
    const fees = withFee.categories.at(-1)!;
    const changed = (fields: object) =>
      apply(withFee, { update: { categories: [{ ...fees, ...fields }] } });
    const added = (ledger: Ledger) =>
      ledger.categories.slice(3).map(({ name, archived }) => [name, archived]);

    it('by making it in the language of the moment, once', () => {
      const german = add(ledgerWith(), transferDraft(100, fee(1)), {
        ...FEE_NAMES,
        own: 'Gebühren',
      });
      expect(added(add(german, second))).toEqual([['Gebühren', false]]);
    });

    it('after it was renamed or archived', () => {
      expect(
        added(add(changed({ name: 'Charges', archived: true }), second)),
      ).toEqual([['Charges', false]]);
    });

    it('by name, if the user made it', () => {
      const ledger = add(
        ledgerWith([], { categories: [category('own', { name: 'GEBUHREN' })] }),
        second,
      );
      expect(entries(ledger)[1]).toMatchObject({ categoryId: 'own' });
    });

    it('anew, if the old one now holds income', () => {
      const ledger = add(
        ledgerWith([], { categories: [{ ...fees, kind: 'income' }] }),
        second,
      );
      expect(ledger.categories.map(({ kind }) => kind)).toEqual([
        'income',
        'expense',
      ]);
    });
  });
});
