import { files as appFiles } from '../services/files';
import type { FakeFiles } from '../services/files/fake';
import { everyRecord } from '../testing/backups';
import { TODAY } from '../testing/stores';
import { openLedgerStore } from './ledgerStore';
import { resetApp } from './resetApp';

const mockCalls: string[] = [];
const mockCall = (name: string) => async () => void mockCalls.push(name);

jest.mock('../services/files', () => ({
  files: new (jest.requireActual('../services/files/fake').FakeFiles)(),
}));
jest.mock('../services/reminders', () => ({
  reminders: { cancelAll: () => mockCall('reminders')() },
}));
jest.mock('../services/sharing', () => ({
  sharing: { sweep: () => mockCall('exports')() },
}));
jest.mock('./lock/appLock', () => ({
  appLock: { erase: () => mockCall('lock')() },
}));

const files = appFiles as FakeFiles;

async function usedApp() {
  mockCalls.length = 0;
  files.failure = () => null;
  files.contents.clear();
  const store = await openLedgerStore(files, TODAY);
  await store.replace(async () => everyRecord);
  ['lock/a', 'receipts/a', 'safety/a', 'damaged/a'].forEach(path =>
    files.contents.set(path, 'x'),
  );
  return store;
}

it('leaves no file, even of a queued save, and opens the lock last', async () => {
  const store = await usedApp();
  const queued = store.save({ settings: { monthStartDay: 2 } });
  await resetApp(store, mockCall('reopen'));
  await queued;
  await expect(
    store.save({ settings: { monthStartDay: 3 } }),
  ).rejects.toThrow();
  expect(files.contents.size).toBe(0);
  expect(mockCalls).toEqual(['exports', 'reminders', 'reopen', 'lock']);
});

it('leaves all data and the lock if it fails, and can run again', async () => {
  const store = await usedApp();
  const before = new Map(files.contents);
  files.failure = operation => (operation === 'remove' ? 'before' : null);
  await expect(resetApp(store, mockCall('reopen'))).rejects.toThrow();
  expect(files.contents).toEqual(before);
  expect(mockCalls).not.toContain('lock');
  files.failure = () => null;
  await resetApp(store, mockCall('reopen'));
  expect(files.contents.size).toBe(0);
});
