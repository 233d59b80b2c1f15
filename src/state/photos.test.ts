import { FakeFiles } from '../services/files/fake';
import { expense, ledgerWith } from '../testing/records';
import { storeWith, TODAY } from '../testing/stores';
import { openLedgerStore } from './ledgerStore';
import { importPhotos, readPhoto, savePhoto, sweepPhotos } from './photos';

it('reads a saved photo, and nothing outside its folder', async () => {
  const files = new FakeFiles([['ledger/manifest-0', 'secret']]);
  expect(await readPhoto(files, await savePhoto(files, 'AAAA'))).toBe('AAAA');
  expect(await readPhoto(files, 'receipts/gone.jpg')).toBeNull();
  expect(await readPhoto(files, 'ledger/manifest-0')).toBeNull();
  expect(await readPhoto(files, 'receipts/../ledger/manifest-0')).toBeNull();
});

describe('importing', () => {
  it.each([
    '../ledger/manifest-0',
    'receipts/../../lock/record',
    'receipts/..',
    'receipts/',
    'C:\\photos\\b.jpg',
    '/var/mobile/b.jpg',
    'receipts/b\0.jpg',
    `receipts/${'b'.repeat(300)}`,
    'receipts/a.jpg',
    'receipts/A.JPG',
  ])('gives %j a new file inside the folder', async path => {
    const files = new FakeFiles([['receipts/a.jpg', 'OLD=']]);
    const moved =
      (await importPhotos(files, new Map([[path, 'NEW=']]))).get(path) ?? '';
    expect(moved).toMatch(/^receipts\/\w[\w.-]{0,99}$/);
    expect(moved.toLowerCase()).not.toBe('receipts/a.jpg');
    expect([...files.contents]).toEqual([
      ['receipts/a.jpg', 'OLD='],
      [moved, 'NEW='],
    ]);
  });

  it('keeps apart two photos of one name', async () => {
    const files = new FakeFiles();
    const moved = await importPhotos(
      files,
      new Map([
        ['x/a.jpg', 'ONE='],
        ['y/a.jpg', 'TWO='],
      ]),
    );
    expect([...moved.values()].map(path => files.contents.get(path))).toEqual([
      'ONE=',
      'TWO=',
    ]);
  });

  it('does not write again a photo that is there', async () => {
    const files = new FakeFiles([['receipts/a.jpg', 'OLD=']]);
    files.failure = operation => (operation === 'write' ? 'before' : null);
    expect(await importPhotos(files, new Map(files.contents))).toEqual(
      new Map(),
    );
  });
});

describe('a sweep', () => {
  const NAMES = ['used.jpg', 'held.jpg', 'stray.jpg'];

  async function stored() {
    const { files } = await storeWith(
      ledgerWith([
        expense('2026-03-01', 1, { receiptImagePath: 'receipts/used.jpg' }),
      ]),
    );
    NAMES.forEach(name => files.contents.set(`receipts/${name}`, 'AAAA'));
    return files;
  }

  it('waits for history, and spares what is used or held', async () => {
    const files = await stored();
    await sweepPhotos(
      await openLedgerStore(files, TODAY),
      path => path === 'receipts/held.jpg',
    );
    expect(await files.list('receipts')).toEqual(['used.jpg', 'held.jpg']);
  });

  it('removes nothing while a month cannot be read', async () => {
    const files = await stored();
    files.failure = (_operation, path) =>
      path.includes('2026-03') ? 'before' : null;
    await sweepPhotos(await openLedgerStore(files, TODAY));
    expect(await files.list('receipts')).toEqual(NAMES);
  });

  it('removes nothing after a fallback, as the later save may open again', async () => {
    const files = await stored();
    const store = await openLedgerStore(files, TODAY);
    const entry = expense(TODAY, 1, { receiptImagePath: 'receipts/stray.jpg' });
    await store.save({ add: { entries: [entry] } });
    files.failure = (_operation, path) =>
      path === 'ledger/manifest-0' ? 'before' : null;
    await sweepPhotos(await openLedgerStore(files, TODAY));
    expect(await files.list('receipts')).toEqual(NAMES);
  });

  it('removes nothing while the safety copy cannot be read', async () => {
    const files = await stored();
    const store = await openLedgerStore(files, TODAY);
    await store.save({ device: { safetyCopy: 'safety/gone.json' } });
    await sweepPhotos(store);
    expect(await files.list('receipts')).toEqual(NAMES);
  });
});
