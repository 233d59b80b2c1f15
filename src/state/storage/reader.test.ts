import { balanceOf } from '../../ledger/balances';
import { absentMonthsIn } from '../../ledger/ledger';
import { totalsOf } from '../../ledger/totals';
import { expense, ledgerWith } from '../../testing/records';
import { reopened, storeWith, TODAY } from '../../testing/stores';
import { openLedgerStore } from '../ledgerStore';
import { seal, unseal } from './checksum';
import { NewerStore } from './manifest';
import { UnreadableStore } from './reader';

const first = ledgerWith([
  expense('2026-11-10', 1000),
  expense('2027-01-03', 4550),
]);
const NEWEST = 'ledger/manifest-0';

async function twoGenerations() {
  const { store, files } = await storeWith(first);
  await store.save({ add: { entries: [expense(TODAY, 1)] } });
  await store.close();
  return { files, newest: unseal(files.contents.get(NEWEST)) };
}

function damage(files, path) {
  const damaged = files.contents
    .get(path)
    .replace(/\d(?=\D*$)/, digit => String((Number(digit) + 1) % 10));
  files.contents.set(path, damaged);
  return damaged;
}

const keptAside = files =>
  [...files.contents]
    .filter(([path]) => path.startsWith('damaged/'))
    .map(([, text]) => text);

test.each([
  ['manifest', () => NEWEST],
  ['month', newest => `ledger/${newest.months['2027-01'].file}`],
])(
  'a damaged %s from the last save falls back, says so, and is kept',
  async (_name, pathIn) => {
    const { files, newest } = await twoGenerations();
    const damaged = damage(files, pathIn(newest));
    const store = await openLedgerStore(files, TODAY);
    expect(store.fellBack).toBe(true);
    expect(await store.whole()).toEqual(first);
    await store.save({ add: { entries: [expense(TODAY, 2)] } });
    await store.close();
    expect(keptAside(files)).toContain(damaged);
    expect((await openLedgerStore(files, TODAY)).fellBack).toBe(false);
  },
);

test('a passing read error costs nothing at the next start', async () => {
  const { files } = await twoGenerations();
  files.failure = (operation, path) =>
    operation === 'read' && path === NEWEST ? 'before' : null;
  const store = await openLedgerStore(files, TODAY);
  await store.whole();
  await store.close();
  expect(balanceOf(await reopened(files), 'bank')).toBe(-5551);
});

test('a month that is read at the second try is not kept as damaged', async () => {
  const { files } = await twoGenerations();
  let reads = 0;
  files.failure = (operation, path) =>
    operation === 'read' && path.includes('2026-11') && reads++ === 0
      ? 'before'
      : null;
  const store = await openLedgerStore(files, TODAY);
  await store.save({ add: { entries: [expense('2026-11-11', 2)] } });
  await store.save({ add: { entries: [expense(TODAY, 3)] } });
  await store.close();
  expect(keptAside(files)).toEqual([]);
});

test('a damaged old month is named, badged and closed to writes, and its file outlives a restore', async () => {
  const { files, newest } = await twoGenerations();
  const damaged = damage(files, `ledger/${newest.months['2026-11'].file}`);
  const store = await openLedgerStore(files, TODAY);
  const ledger = await store.whole();
  expect(absentMonthsIn(ledger, 'unreadable')).toEqual(['2026-11']);
  expect(balanceOf(ledger, 'bank')).toBe(-5551);
  const year = { from: '2026-01-01', to: '2026-12-31' };
  expect(
    totalsOf(ledger, { range: year }).gaps.expense.unreadableMonths,
  ).toEqual(['2026-11']);
  await expect(
    store.save({ add: { entries: [expense('2026-11-11', 5)] } }),
  ).rejects.toThrow('monthUnreadable');
  await store.save({ add: { entries: [expense('2026-12-11', 5)] } });
  expect(absentMonthsIn(await reopened(files), 'unreadable')).toEqual([
    '2026-11',
  ]);

  await store.replace(async () => first);
  await store.save({ settings: { monthStartDay: 2 } });
  await store.close();
  expect(keptAside(files)).toEqual([damaged]);
  expect((await reopened(files)).months).toEqual(first.months);
});

test.each([
  [
    'both manifests damaged',
    files =>
      ['0', '1'].forEach(slot => damage(files, `ledger/manifest-${slot}`)),
  ],
  [
    'both manifests gone',
    files =>
      ['0', '1'].forEach(slot =>
        files.contents.delete(`ledger/manifest-${slot}`),
      ),
  ],
  [
    'an emptied table',
    (files, newest) =>
      files.contents.set(`ledger/${newest.tables.accounts.file}`, ''),
  ],
  [
    'every read failing',
    files =>
      (files.failure = operation => (operation === 'read' ? 'before' : null)),
  ],
])('a store with %s is not taken for empty', async (_name, harm) => {
  const { files, newest } = await twoGenerations();
  harm(files, newest);
  const before = new Map(files.contents);
  await expect(openLedgerStore(files, TODAY)).rejects.toThrow(UnreadableStore);
  expect(files.contents).toEqual(before);
});

test('a damaged month of the very first save does not bring back first run', async () => {
  const { files } = await storeWith(first);
  const { months } = unseal(files.contents.get('ledger/manifest-1'));
  damage(files, `ledger/${months['2027-01'].file}`);
  const ledger = await reopened(files);
  expect(absentMonthsIn(ledger, 'unreadable')).toEqual(['2027-01']);
  expect(balanceOf(ledger, 'bank')).toBe(-5550);
});

test('a store from a later release is refused, with no fallback', async () => {
  const { files, newest } = await twoGenerations();
  files.contents.set(NEWEST, seal({ ...newest, version: 2 }));
  await expect(openLedgerStore(files, TODAY)).rejects.toThrow(NewerStore);
});
