import { expense, ledgerWith } from '../testing/records';
import { storeWith } from '../testing/stores';
import { keepPhotosTidy, saveWithPhoto } from './photoKeeping';

const GRACE_MS = 20_000;
const PATH = 'receipts/a.jpg';
const entry = expense('2026-06-01', 100, { receiptImagePath: PATH });
const addWith = (receiptImagePath: string) => ({
  add: { entries: [expense('2027-01-06', 5, { receiptImagePath })] },
});

let stop = () => {};
afterEach(() => {
  stop();
  jest.useRealTimers();
});

async function tidyStore() {
  jest.useFakeTimers({ advanceTimers: true });
  const { store, files } = await storeWith(ledgerWith([entry]));
  files.contents.set(PATH, 'kept').set('receipts/orphan.jpg', 'orphan');
  stop = keepPhotosTidy(store, GRACE_MS);
  async function photosAfter(ms: number) {
    await jest.advanceTimersByTimeAsync(ms);
    await store.whole();
    return [...files.contents]
      .filter(([path]) => path.startsWith('receipts/'))
      .map(([, photo]) => photo);
  }
  return { store, files, photosAfter };
}

it('removes at the start what an earlier run left behind', async () => {
  const { photosAfter } = await tidyStore();
  expect(await photosAfter(0)).toEqual(['kept']);
});

it('removes the photo of a deleted entry after the grace, and no other sweep does so sooner', async () => {
  const { store, photosAfter } = await tidyStore();
  await store.save({ remove: { entries: [entry] } });
  await saveWithPhoto(store, 'new', addWith);
  expect(await photosAfter(GRACE_MS / 2)).toEqual(['kept', 'new']);
  expect(await photosAfter(GRACE_MS)).toEqual(['new']);
});

it('keeps the photo when the delete is undone, and gives a second delete its own grace', async () => {
  const { store, photosAfter } = await tidyStore();
  await store.save(await store.save({ remove: { entries: [entry] } }));
  await photosAfter(GRACE_MS * 0.6);
  const undo = await store.save({ remove: { entries: [entry] } });
  expect(await photosAfter(GRACE_MS * 0.6)).toEqual(['kept']);
  await store.save(undo);
  expect(await photosAfter(GRACE_MS * 2)).toEqual(['kept']);
});

it.each(['receipts/', 'ledger/'])(
  'leaves no entry and no photo when a write to %s fails',
  async folder => {
    const { store, files, photosAfter } = await tidyStore();
    files.failure = (operation, path) =>
      operation === 'write' && path.startsWith(folder) ? 'halfway' : null;
    await expect(saveWithPhoto(store, 'new', addWith)).rejects.toThrow();
    expect(await photosAfter(GRACE_MS * 2)).toEqual(['kept']);
    expect((await store.whole()).months['2027-01']).toBeUndefined();
  },
);

it('spares a photo that is written while a sweep is waiting', async () => {
  const { store, photosAfter } = await tidyStore();
  await saveWithPhoto(store, 'new', addWith);
  expect(await photosAfter(0)).toEqual(['kept', 'new']);
});
