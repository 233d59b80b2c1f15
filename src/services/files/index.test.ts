import * as mockFs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { claimStorage, files } from '.';

// react-native-fs over a real folder, with the faults that its source has on each platform.
const mockDocuments = { path: '' };
const mockDevice = {
  calls: [] as string[],
  cannotOpen: false,
  cannotDelete: false,
  cannotFlush: false,
};
const mockRecord = (call: string, path: string) =>
  mockDevice.calls.push(`${call} ${path.replace('/documents', '.')}`);
const mockReal = (path: string) =>
  path.replace('/documents', mockDocuments.path);

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  exists: async (path: string) => mockFs.existsSync(mockReal(path)),
  async mkdir(
    path: string,
    options: { NSURLIsExcludedFromBackupKey?: boolean },
  ) {
    mockFs.mkdirSync(mockReal(path), { recursive: true });
    if (options.NSURLIsExcludedFromBackupKey) mockRecord('exclude', path);
  },
  readDir: async (path: string) =>
    mockFs.readdirSync(mockReal(path), { withFileTypes: true }),
  readFile: async (path: string, encoding: 'base64') =>
    mockDevice.cannotOpen
      ? null
      : mockFs.readFileSync(mockReal(path), encoding),
  async writeFile(path: string, content: string, encoding: 'base64') {
    mockFs.writeFileSync(mockReal(path), content, encoding);
    mockRecord(`write ${encoding}`, path);
  },
  moveFile: async (from: string, to: string) =>
    mockFs.renameSync(mockReal(from), mockReal(to)),
  async unlink(path: string) {
    if (!mockDevice.cannotDelete)
      mockFs.rmSync(mockReal(path), { recursive: true });
  },
}));

jest.mock('../../../modules/device-support', () => ({
  DeviceSupport: {
    async flush(path: string) {
      if (mockDevice.cannotFlush) throw new Error('No space left on device');
      mockFs.accessSync(mockReal(path));
      mockRecord('flush', path);
    },
  },
}));

beforeEach(() => {
  mockDocuments.path = mockFs.mkdtempSync(join(tmpdir(), 'files-'));
  Object.assign(mockDevice, {
    calls: [],
    cannotOpen: false,
    cannotDelete: false,
    cannotFlush: false,
  });
});
afterEach(() => mockFs.rmSync(mockDocuments.path, { recursive: true }));

test('text and photos come back as written', async () => {
  await files.writeText('ledger/a.json', 'a much longer first version');
  await files.writeText('ledger/a.json', 'Café 寿司 🍣');
  await files.writeBase64('receipts/a.jpg', '/9j/4A==');
  expect(await files.readText('ledger/a.json')).toBe('Café 寿司 🍣');
  expect(await files.readBase64('receipts/a.jpg')).toBe('/9j/4A==');
});

test('a write keeps its folders out of iCloud and flushes all that it made', async () => {
  const onWaiting = jest.fn();
  await claimStorage(onWaiting);
  await files.writeText('ledger/a.json', '{}');
  expect(onWaiting).not.toHaveBeenCalled();
  expect(mockDevice.calls).toEqual([
    'exclude ./data',
    'flush .',
    'exclude ./data/ledger',
    'flush ./data',
    'write base64 ./data/ledger/a.json',
    'flush ./data/ledger/a.json',
    'flush ./data/ledger',
  ]);
});

test('a write that cannot be flushed fails', async () => {
  await files.writeText('a', '1');
  mockDevice.cannotFlush = true;
  await expect(files.writeText('a', '2')).rejects.toThrow('No space');
});

test('a missing or unreadable file is never taken for empty', async () => {
  await files.writeText('a', '');
  expect(await files.readText('a')).toBe('');
  await expect(files.readText('b')).rejects.toThrow('ENOENT');
  mockDevice.cannotOpen = true;
  await expect(files.readText('a')).rejects.toThrow('Could not read a');
});

test('a listing has the files directly in the folder', async () => {
  expect(await files.list('ledger')).toEqual([]);
  await files.writeText('ledger/a', '');
  await files.writeText('ledger/old/b', '');
  expect(await files.list('ledger')).toEqual(['a']);
});

test('a move makes its folder and never replaces a file', async () => {
  await files.writeText('a', 'first');
  await files.move('a', 'damaged/1/a');
  await files.writeText('a', 'second');
  await expect(files.move('a', 'damaged/1/a')).rejects.toThrow('exists');
  expect(await files.readText('damaged/1/a')).toBe('first');
  expect(await files.readText('a')).toBe('second');
});

test('removing twice is fine, but a file that stays is an error', async () => {
  await files.writeText('a', '');
  await files.writeText('b', '');
  await files.remove('a');
  await files.remove('a');
  expect(await files.list('')).toEqual(['b']);
  mockDevice.cannotDelete = true;
  await expect(files.remove('b')).rejects.toThrow('Could not remove');
  await expect(files.clear()).rejects.toThrow('Could not remove');
});

test('after clearing, new files are still kept out of iCloud', async () => {
  await files.writeText('ledger/a', '');
  await files.clear();
  expect(mockFs.readdirSync(mockDocuments.path)).toEqual([]);
  mockDevice.calls = [];
  await files.writeText('b', '');
  expect(mockDevice.calls).toContain('exclude ./data');
});

test('a clear that is cut off shows no file, and the next start finishes it', async () => {
  await files.writeText('ledger/a.json', '{}');
  mockDevice.cannotDelete = true;
  await expect(files.clear()).rejects.toThrow('Could not remove');
  expect(await files.list('ledger')).toEqual([]);

  mockDevice.cannotDelete = false;
  await claimStorage(jest.fn());
  expect(mockFs.readdirSync(mockDocuments.path)).toEqual(['data']);
});
