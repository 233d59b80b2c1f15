import { photoPathsIn } from '../../formats/backup/receipts';
import { FakeFiles } from '../../services/files/fake';
import {
  backupText,
  contentsOf,
  everyRecord,
  EXPORTED_AT,
  PHOTO,
  PHOTO_PATH,
  readText,
} from '../../testing/backups';
import { expense, ledgerWith } from '../../testing/records';
import { reopened, storeWith, TODAY } from '../../testing/stores';
import { type LedgerStore, openLedgerStore } from '../ledgerStore';
import { UnreadableStore } from '../storage/reader';
import { restoreBackup, restoreOverDamage } from './restoreBackup';
import { readSafetyCopy } from './safetyCopy';

const OWN_PHOTO = btoa('another receipt');
const own = ledgerWith([
  expense('2026-05-01', 999, { receiptImagePath: PHOTO_PATH }),
]);
const backup = readText(backupText());
const plain = readText(backupText(ledgerWith([expense('2027-01-01', 1)])));

async function storeWithOwn() {
  const opened = await storeWith(own);
  await opened.files.writeBase64(PHOTO_PATH, OWN_PHOTO);
  return opened;
}

async function undo(store: LedgerStore) {
  const { safetyCopy } = (await store.whole()).device;
  await restoreBackup(
    store,
    await readSafetyCopy(store.files, safetyCopy ?? ''),
  );
}

async function photosOf(files: FakeFiles) {
  return photoPathsIn(await reopened(files)).map(path =>
    files.contents.get(path),
  );
}

beforeEach(() =>
  jest.useFakeTimers({ now: new Date(`${TODAY}T12:00Z`), advanceTimers: true }),
);
afterEach(() => jest.useRealTimers());

it('ends a first run, with nothing to undo and a PIN to offer', async () => {
  const files = new FakeFiles();
  await restoreBackup(await openLedgerStore(files, TODAY), backup);
  const ledger = await reopened(files);
  expect(contentsOf(ledger)).toEqual(contentsOf(everyRecord));
  expect(ledger.device).toMatchObject({
    firstRunDone: true,
    offerPin: true,
    safetyCopy: null,
    lastBackupAt: EXPORTED_AT,
  });
  expect(await photosOf(files)).toEqual([PHOTO]);
});

it('moves its bar while the months are written', async () => {
  const { store, files } = await storeWithOwn();
  const years = Array.from({ length: 20 }, (_, index) =>
    expense(`${2000 + index}-01-01`, 1),
  );
  files.failure = () => {
    jest.advanceTimersByTime(100);
    return null;
  };
  const shares = [];
  await restoreBackup(store, readText(backupText(ledgerWith(years))), {
    onProgress: share => shares.push(share),
  });
  expect(shares.filter(share => share > 0.5).length).toBeGreaterThan(2);
  expect(shares).toEqual([...shares].sort());
  expect(shares.at(-1)).toBe(1);
});

it('takes a backup dated in the future for one made now', async () => {
  const { store } = await storeWithOwn();
  await restoreBackup(store, { ...backup, exportedAt: '2099-01-01T00:00:00Z' });
  expect((await store.whole()).device.lastBackupAt).toContain(TODAY);
});

it('is undone with the old photos, and the undo can be undone', async () => {
  const { store, files } = await storeWithOwn();
  await restoreBackup(store, backup);
  expect(await photosOf(files)).toEqual([PHOTO]);
  expect((await store.whole()).device.offerPin).toBe(false);

  await undo(store);
  const back = await reopened(files);
  expect(contentsOf(back)).toEqual(contentsOf(own));
  expect(back.device.lastBackupAt).toBeNull();
  expect(await photosOf(files)).toEqual([OWN_PHOTO]);

  await undo(store);
  expect(await photosOf(files)).toEqual([PHOTO]);
});

it('keeps a safety copy and its photos until the next restore', async () => {
  const { store, files } = await storeWithOwn();
  await restoreBackup(store, plain);
  expect(await files.list('receipts')).toHaveLength(1);
  const first = await files.list('safety');
  await restoreBackup(store, plain);
  expect(await files.list('receipts')).toEqual([]);
  expect(await files.list('safety')).toHaveLength(first.length);
  expect(await files.list('safety')).not.toContain(first[0]);
});

it('brings back a ledger whose safety copy takes several parts', async () => {
  const large = ledgerWith(
    Array.from({ length: 13_000 }, () => expense('2026-02-01', 1)),
  );
  const { store, files } = await storeWith(large);
  await restoreBackup(store, plain);
  expect((await files.list('safety')).length).toBeGreaterThan(2);
  await undo(store);
  expect(JSON.stringify((await store.whole()).months)).toBe(
    JSON.stringify(large.months),
  );
});

describe.each(['before', 'halfway', 'after'] as const)(
  'a write that fails %s',
  failure => {
    it.each(['once', 'and cuts the power'])(
      '%s leaves old or new data, with its photos and safety copy',
      async mode => {
        let failed = true;
        for (let failing = 1; failed; failing += 1) {
          const { store, files } = await storeWithOwn();
          await restoreBackup(store, plain);
          let writes = 0;
          files.failure = operation => {
            const isOff = mode !== 'once' && writes >= failing;
            writes += Number(operation === 'write');
            return isOff
              ? 'before'
              : operation === 'write' && writes === failing
                ? failure
                : null;
          };
          failed = await restoreBackup(store, backup).then(
            () => false,
            () => true,
          );
          files.failure = () => null;

          const ledger = await reopened(files);
          const isNew = ledger.settings.language === 'de';
          const copy = await readSafetyCopy(
            files,
            ledger.device.safetyCopy ?? '',
          );
          expect(ledger.months['2027-01']).toHaveLength(isNew ? 3 : 1);
          expect(await photosOf(files)).toEqual(isNew ? [PHOTO] : []);
          expect(contentsOf(copy.ledger)).toEqual(
            contentsOf(isNew ? plain.ledger : own),
          );
          expect(
            photoPathsIn(copy.ledger).map(path => files.contents.get(path)),
          ).toEqual(isNew ? [] : [OWN_PHOTO]);
          if (mode === 'once') {
            expect(isNew).toBe(!failed);
            expect(await files.list('safety')).toHaveLength(2);
          }
        }
      },
    );
  },
);

describe('over a store that cannot be opened', () => {
  async function damagedFiles() {
    const { files } = await storeWithOwn();
    files.contents
      .set('ledger/manifest-0', 'junk')
      .set('ledger/manifest-1', 'more junk');
    return files;
  }

  it('keeps every old file', async () => {
    const files = await damagedFiles();
    const before = [...files.contents.values()];
    await restoreOverDamage(files, backup);
    expect((await reopened(files)).accounts).toEqual(everyRecord.accounts);
    expect(await photosOf(files)).toEqual([PHOTO]);
    const kept = await files.list('damaged');
    expect(
      kept.map(name => files.contents.get(`damaged/${name}`)).sort(),
    ).toEqual(before.sort());
  });

  it.each(['before', 'halfway'] as const)(
    'is never taken for empty when a step fails %s, and can be tried again',
    async failure => {
      let failed = true;
      for (let failing = 1; failed; failing += 1) {
        const files = await damagedFiles();
        const before = [...files.contents.values()];
        let steps = 0;
        files.failure = operation => {
          steps += Number(operation !== 'read');
          return steps === failing
            ? failure
            : steps > failing
              ? 'before'
              : null;
        };
        failed = await restoreOverDamage(files, backup).then(
          () => false,
          () => true,
        );
        files.failure = () => null;
        if (failed) {
          await expect(reopened(files)).rejects.toThrow(UnreadableStore);
          await restoreOverDamage(files, backup);
        }
        expect(await photosOf(files)).toEqual([PHOTO]);
        expect([...files.contents.values()]).toEqual(
          expect.arrayContaining(before),
        );
      }
    },
  );
});
