import fc from 'fast-check';
import { balanceOf } from '../ledger/balances';
import { addMonths } from '../ledger/calendar';
import { applyChange } from '../ledger/changes';
import { absentMonthsIn } from '../ledger/ledger';
import { catchUp } from '../ledger/schedule';
import { FakeFiles } from '../services/files/fake';
import { expense, ledgerWith } from '../testing/records';
import { billRule } from '../testing/rules';
import { reopened, storeWith, TODAY } from '../testing/stores';
import { openLedgerStore } from './ledgerStore';
import { SaveFailed } from './persistedStore';

const MONTHS = Array.from({ length: 24 }, (_, back) =>
  addMonths('2027-01', -back),
);
const start = ledgerWith(MONTHS.map(month => expense(`${month}-02`, 100)));
const shown = store => store.redux.getState().ledger;
const adding = (...entries) => ({ add: { entries } });

async function justOpened(ledger = start) {
  const first = await storeWith(ledger);
  await first.store.close();
  const files = new FakeFiles(first.files.contents);
  return { files, store: await openLedgerStore(files, TODAY) };
}

test('a new entry is on disk before history has loaded', async () => {
  const { store, files } = await justOpened();
  const change = adding(expense(TODAY, 450));
  await store.saveNew(change);
  const onDisk = new FakeFiles(files.contents);
  expect(absentMonthsIn(shown(store), 'loading')).toContain('2025-02');
  expect(balanceOf(shown(store), 'bank')).toBe(-2850);

  const { ledger } = applyChange(start, change);
  expect(await reopened(onDisk)).toEqual(ledger);
  expect(await store.whole()).toEqual(ledger);
  expect(shown(store)).toEqual(ledger);
});

test('a new entry joins what an old month holds, and history does not load over it', async () => {
  const { store, files } = await justOpened();
  await store.saveNew(adding(expense('2025-02-20', 7)));
  expect(absentMonthsIn(shown(store), 'loading')).toContain('2025-03');
  expect((await store.whole()).months['2025-02']).toHaveLength(2);
  expect((await reopened(files)).months['2025-02']).toHaveLength(2);
});

test('a new entry for an unreadable month is refused, and its file stays', async () => {
  const { store, files } = await justOpened();
  const before = new Map(files.contents);
  files.failure = (_operation, path) =>
    path.includes('2025-02.') ? 'before' : null;
  await expect(store.saveNew(adding(expense('2025-02-20', 7)))).rejects.toThrow(
    'monthUnreadable',
  );
  await store.close();
  expect(files.contents).toEqual(before);
});

test('bills post up to a month that proves unreadable', async () => {
  const { store, files } = await justOpened({
    ...start,
    recurringRules: [billRule('2025-02-05')],
  });
  files.failure = (_operation, path) =>
    path.includes('2025-04.') ? 'before' : null;
  const undo = await store.saveNew(ledger =>
    catchUp(ledger, { today: TODAY, now: `${TODAY}T09:00:00.000Z` }),
  );
  expect(undo.remove.entries.map(entry => entry.date)).toEqual([
    '2025-02-05',
    '2025-03-05',
  ]);
});

test('a failed early save rolls back, and history still loads', async () => {
  const { store, files } = await justOpened();
  files.failure = operation => (operation === 'write' ? 'halfway' : null);
  await expect(store.saveNew(adding(expense('2025-02-20', 7)))).rejects.toThrow(
    SaveFailed,
  );
  await store.whole();
  expect(shown(store)).toEqual(start);
  expect(await reopened(files)).toEqual(start);
});

test('closing finishes the saves that wait for history', async () => {
  const { store, files } = await justOpened();
  const change = { remove: { entries: start.months['2025-02'] } };
  void store.save(change);
  await store.close();
  expect(await reopened(files)).toEqual(applyChange(start, change).ledger);
});

test('saves of both kinds all land, whenever they come during the loading', async () => {
  const step = fc.record({
    how: fc.constantFrom('save', 'saveNew'),
    month: fc.constantFrom(...MONTHS, '2020-01'),
    ticks: fc.nat(60),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 8 }), async steps => {
      const { store, files } = await justOpened();
      const entries = steps.map(({ month }) => expense(`${month}-03`, 1));
      const saves = [store.whole()];
      for (const [index, { how, ticks }] of steps.entries()) {
        for (let tick = 0; tick < ticks; tick++) {
          await null;
        }
        saves.push(store[how](adding(entries[index])));
      }
      await Promise.all(saves);
      const { ledger } = applyChange(start, adding(...entries));
      expect(shown(store)).toEqual(ledger);
      expect(await reopened(files)).toEqual(ledger);
    }),
    { numRuns: 50 },
  );
});
