import fc from 'fast-check';
import { balanceOf } from '../ledger/balances';
import { ChangeRefused } from '../ledger/checkedChange';
import { absentMonthsIn, createLedger } from '../ledger/ledger';
import { findEntries } from '../ledger/search';
import { FakeFiles } from '../services/files/fake';
import { anyLedger } from '../testing/arbitraries';
import { budget, expense, ledgerWith, transfer } from '../testing/records';
import { reopened, storeWith, TODAY } from '../testing/stores';
import { openLedgerStore } from './ledgerStore';
import { SaveFailed } from './persistedStore';

const november = expense('2026-11-10', 1000);
const january = expense('2027-01-03', 4550);
const start = ledgerWith([november, january, transfer('2026-12-01', 20000)]);
const shown = store => store.redux.getState().ledger;

async function settledFiles(ledger) {
  const { store, files } = await storeWith(ledger);
  await store.close();
  return files;
}

test('any ledger reopens as it was saved', async () => {
  await fc.assert(
    fc.asyncProperty(anyLedger, async ledger => {
      expect(await reopened(await settledFiles(ledger))).toEqual(ledger);
    }),
    { numRuns: 30 },
  );
});

test('opening reads only the current month, writes nothing, and knows every balance', async () => {
  const files = await settledFiles(start);
  const before = new Map(files.contents);
  const store = await openLedgerStore(files, TODAY);
  expect(Object.keys(shown(store).months)).toEqual(['2027-01']);
  expect(absentMonthsIn(shown(store), 'loading')).toEqual([
    '2026-11',
    '2026-12',
  ]);
  expect(balanceOf(shown(store), 'bank')).toBe(-25550);
  await store.whole();
  await store.close();
  expect(shown(store)).toEqual(start);
  expect(files.contents).toEqual(before);
});

test('a save writes its month and the manifest, and waits for history', async () => {
  const files = await settledFiles(start);
  const store = await openLedgerStore(files, TODAY);
  const written = [];
  files.failure = (operation, path) => {
    if (operation === 'write') {
      written.push(path.split('.')[0]);
    }
    return null;
  };
  await store.save({ add: { entries: [expense('2026-11-11', 1)] } });
  expect(written).toEqual(['ledger/2026-11', 'ledger/manifest-0']);
  expect((await reopened(files)).months['2026-11']).toHaveLength(2);
});

test('saves made at once all land, a repeated one once, and old files are swept', async () => {
  const { store, files } = await storeWith(start);
  const entries = [1, 2, 3, 4, 5].map(amount => expense(TODAY, amount));
  await Promise.all(
    [...entries, ...entries].map(entry =>
      store.save({ add: { entries: [entry] } }),
    ),
  );
  await store.close();
  expect(findEntries(await reopened(files))).toHaveLength(8);
  expect(
    (await files.list('ledger')).filter(name => name.startsWith('2027-01')),
  ).toHaveLength(2);
});

test('a refused change leaves memory and disk alone', async () => {
  const { store, files } = await storeWith(start);
  const stray = expense(TODAY, 1, { accountId: 'nowhere' });
  await expect(store.save({ add: { entries: [stray] } })).rejects.toThrow(
    ChangeRefused,
  );
  expect(shown(store)).toBe(start);
  expect(await reopened(files)).toEqual(start);
});

test('a closed store writes no more', async () => {
  const { store } = await storeWith(start);
  await store.close();
  await expect(store.save({ remove: { entries: [january] } })).rejects.toThrow(
    SaveFailed,
  );
});

const edit = {
  add: {
    budgets: [budget('2027-01', 5000)],
    entries: [expense('2027-02-01', 7)],
  },
  update: { entries: [{ ...november, date: '2027-01-02' }] },
  settings: { monthStartDay: 25 },
};
const other = ledgerWith([expense('2025-05-05', 5), expense(TODAY, 6)]);

describe.each([
  ['the first save', null, store => store.replace(async () => start)],
  ['an edit across months and tables', start, store => store.save(edit)],
  ['a restore', start, store => store.replace(async () => other)],
])('%s', (_name, initial, act) => {
  const before = initial ?? createLedger();

  async function run(failure) {
    const files = initial ? await settledFiles(initial) : new FakeFiles();
    const store = await openLedgerStore(files, TODAY);
    await store.whole();
    let calls = 0;
    files.failure = operation =>
      operation === 'read' ? null : failure(calls++);
    const saved = await act(store).then(
      () => true,
      error => expect(error).toBeInstanceOf(SaveFailed),
    );
    await new Promise(resolve => setTimeout(resolve));
    files.failure = () => null;
    return { files, store, saved, calls };
  }

  test.each(['before', 'halfway', 'after'])(
    'cut off %s each write reopens as before or after it',
    async how => {
      const whole = await run(() => null);
      expect(whole.calls).toBeGreaterThan(3);
      for (let at = 0; at < whole.calls; at++) {
        const { files, saved } = await run(call =>
          call < at ? null : call === at ? how : 'before',
        );
        const allowed = saved
          ? [shown(whole.store)]
          : [before, shown(whole.store)];
        expect(allowed).toContainEqual(await reopened(files));
        const next = await openLedgerStore(files, TODAY);
        await act(next);
        expect(await reopened(files)).toEqual(shown(whole.store));
      }
    },
  );

  test.each(['before', 'halfway', 'after'])(
    'failing %s each write rolls back, and a retry works',
    async how => {
      const whole = await run(() => null);
      for (let at = 0; at < whole.calls; at++) {
        const { files, store, saved } = await run(call =>
          call === at ? how : null,
        );
        const expected = saved ? shown(whole.store) : before;
        expect(shown(store)).toEqual(expected);
        expect(await reopened(files)).toEqual(expected);
        await act(store);
        expect(await reopened(files)).toEqual(shown(whole.store));
      }
    },
  );
});
