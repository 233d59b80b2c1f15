import fc from 'fast-check';
import { balanceOf } from '../ledger/balances';
import { budgetStatuses } from '../ledger/budgets';
import { ALL_TIME } from '../ledger/calendar';
import type { Change } from '../ledger/changes';
import { findEntry, type Ledger } from '../ledger/ledger';
import { sum } from '../ledger/money';
import { totalsOf } from '../ledger/totals';
import {
  addTransfer,
  editTransfer,
  feeOfEntry,
  type TransferDraft,
} from '../ledger/transferEdits';
import { anyDay } from '../testing/arbitraries';
import { account, budget, ledgerWith, rate } from '../testing/records';
import { reopened, storeWith } from '../testing/stores';
import { FEE_NAMES, MOMENT, transferDraft } from '../testing/transfers';
import type { Plan } from './ledgerStore';
import { SaveFailed } from './persistedStore';

// Whole cents for each minor unit, so that the model needs no rounding.
const ACCOUNTS = {
  bank: { currency: 'EUR', opening: 50000, cents: 1 },
  savings: { currency: 'EUR', opening: 0, cents: 1 },
  card: { currency: 'EUR', opening: -30000, cents: 1 },
  yen: { currency: 'JPY', opening: 7000, cents: 2 },
  dinar: { currency: 'KWD', opening: 1234, cents: 4 },
};
const IDS = Object.keys(ACCOUNTS);
const isEuro = (id: string) => ACCOUNTS[id].currency === 'EUR';

const START = ledgerWith([], {
  accounts: IDS.map(id =>
    account(id, {
      currency: ACCOUNTS[id].currency,
      openingBalanceMinor: ACCOUNTS[id].opening,
    }),
  ),
  exchangeRates: [rate('JPY', '50'), rate('KWD', '0.025')],
  budgets: [budget('2027-01', 1000)],
});

const amount = fc.integer({ min: 1, max: 5_000_000 });
const anyDraft = fc
  .record({
    route: fc.shuffledSubarray(IDS, { minLength: 2, maxLength: 2 }),
    sent: amount,
    received: amount,
    date: anyDay,
    fee: fc.option(
      fc.record({
        amountMinor: amount,
        categoryId: fc.constantFrom(null, 'food'),
      }),
      { freq: 2 },
    ),
  })
  .map(({ route, sent, received, ...fields }) =>
    transferDraft(sent, {
      ...fields,
      fromAccountId: route[0],
      toAccountId: route[1],
      toAmountMinor: route.every(isEuro) ? sent : received,
    }),
  );

const anyStep = fc.record({
  action: fc.constantFrom('add', 'add', 'edit', 'delete', 'deleteFee', 'undo'),
  target: fc.nat(),
  draft: anyDraft,
  /** The disk fills up at this write of the commit. */
  failAt: fc.option(fc.nat(2), { freq: 2 }),
  failure: fc.constantFrom('before', 'halfway'),
});

/** The model: the transfers as typed, in a plain list. */
type Model = TransferDraft[];

function expectAgreement(ledger: Ledger, model: Model) {
  const feeOf = (draft: TransferDraft) => draft.fee?.amountMinor ?? 0;
  const over = (drafts: Model, value: (draft: TransferDraft) => number) =>
    sum(drafts.map(value));
  const leaving = (test: (id: string) => boolean) =>
    model.filter(draft => test(draft.fromAccountId));
  const inCents = (draft: TransferDraft) =>
    feeOf(draft) * ACCOUNTS[draft.fromAccountId].cents;

  expect(IDS.map(id => balanceOf(ledger, id))).toEqual(
    IDS.map(
      id =>
        ACCOUNTS[id].opening -
        over(
          leaving(from => from === id),
          draft => draft.amountMinor + feeOf(draft),
        ) +
        over(model, draft =>
          draft.toAccountId === id ? draft.toAmountMinor : 0,
        ),
    ),
  );

  // Euros leave the euro accounts only as fees, or into another currency.
  expect(sum(IDS.filter(isEuro).map(id => balanceOf(ledger, id)))).toBe(
    20000 -
      over(
        leaving(isEuro),
        draft =>
          feeOf(draft) + (isEuro(draft.toAccountId) ? 0 : draft.amountMinor),
      ) +
      over(
        leaving(id => !isEuro(id)),
        draft => (isEuro(draft.toAccountId) ? draft.toAmountMinor : 0),
      ),
  );

  const totals = totalsOf(ledger, { range: ALL_TIME });
  const food = model.filter(draft => draft.fee?.categoryId === 'food');
  const spentOn = (id: string) =>
    totals.categories.find(row => row.categoryId === id)?.amountMinor ?? 0;
  expect(totals).toMatchObject({ income: 0, expense: over(model, inCents) });
  expect(spentOn('food')).toBe(over(food, inCents));
  expect(spentOn('food') + spentOn('default-fees')).toBe(totals.expense);
  expect(
    budgetStatuses(ledger, { kind: 'month', month: '2027-01' })[0]?.spentMinor,
  ).toBe(
    over(
      food.filter(draft => draft.date.startsWith('2027-01')),
      inCents,
    ),
  );
}

function moveOf(
  action: string,
  draft: TransferDraft,
  target: TransferDraft | undefined,
  model: Model,
): [Plan, Model] {
  if (action === 'add' || !target) {
    return [
      ledger => addTransfer(ledger, draft, MOMENT, FEE_NAMES),
      [...model, draft],
    ];
  }
  const stored = (ledger: Ledger) => findEntry(ledger, target.id)!;
  const others = model.filter(other => other !== target);
  if (action === 'delete') {
    return [ledger => ({ remove: { entries: [stored(ledger)] } }), others];
  }
  if (action === 'deleteFee' && target.fee) {
    return [
      ledger => ({
        remove: { entries: [feeOfEntry(ledger, stored(ledger))!] },
      }),
      [...others, { ...target, fee: null }],
    ];
  }
  const edited = { ...draft, id: target.id };
  return [
    ledger =>
      editTransfer(ledger, stored(ledger), edited, MOMENT.now, FEE_NAMES),
    [...others, edited],
  ];
}

it('agrees with a naive model through adds, edits, deletes, undos and failed writes', async () => {
  const seen = { failures: 0, undos: 0 };
  await fc.assert(
    fc.asyncProperty(
      fc.array(anyStep, { maxLength: 25, size: 'max' }),
      async steps => {
        const { store, files } = await storeWith(START);
        const past: [Change, Model][] = [];
        let model: Model = [];
        for (const [index, step] of steps.entries()) {
          const undoing = step.action === 'undo' && past.at(-1);
          const [plan, next] =
            undoing ||
            moveOf(
              step.action,
              { ...step.draft, id: `t${index}` },
              model[step.target % model.length],
              model,
            );
          let writes = 0;
          files.failure = operation =>
            operation === 'write' && writes++ === step.failAt
              ? step.failure
              : null;
          const outcome = await store.save(plan).catch(error => error);
          if (outcome instanceof SaveFailed) {
            seen.failures += 1;
          } else if (outcome instanceof Error) {
            throw outcome;
          } else {
            if (undoing) {
              past.pop();
              seen.undos += 1;
            } else {
              past.push([outcome, model]);
            }
            model = next;
          }
          expectAgreement(store.redux.getState().ledger, model);
          expectAgreement(await reopened(files), model);
        }
      },
    ),
    { numRuns: 60 },
  );
  expect(Math.min(seen.failures, seen.undos)).toBeGreaterThan(10);
}, 60_000);
