import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { diskCalls } from './diskCalls';

// Stand-ins for the phone's file, picker and share libraries, over a real folder.

const root = fs.mkdtempSync(join(tmpdir(), 'phone files '));

export const phone = {
  temporary: join(root, 'tmp'),
  /** Writes beyond this many fail. */
  writesLeft: Infinity,
  /** What the user or the system does with the next sheet. */
  outcome: 'done' as 'done' | 'cancel' | 'full',
  received: [] as { name: string; bytes: Buffer }[],
  files: () =>
    fs
      .readdirSync(root, { recursive: true, withFileTypes: true })
      .filter(entry => entry.isFile())
      .map(entry => entry.name),
};

beforeEach(() => {
  fs.mkdirSync(phone.temporary, { recursive: true });
  fs.mkdirSync(fileLibrary.CachesDirectoryPath, { recursive: true });
  Object.assign(phone, { writesLeft: Infinity, outcome: 'done', received: [] });
});
afterEach(() => fs.rmSync(root, { recursive: true }));

const writer =
  (flag: string) =>
  async (path: string, content: string, encoding: 'base64') => {
    phone.writesLeft -= 1;
    if (phone.writesLeft < 0) throw new Error('No space left on device');
    fs.writeFileSync(path, content, { encoding, flag });
  };

export const fileLibrary = {
  CachesDirectoryPath: join(root, 'cache'),
  TemporaryDirectoryPath: phone.temporary,
  ...diskCalls,
  read: async (path: string, length: number) =>
    fs.readFileSync(path, 'ascii').slice(0, length),
  writeFile: writer('w'),
  appendFile: writer('a'),
};

function receive(uri: string) {
  const path = fileURLToPath(uri);
  phone.received.push({ name: basename(path), bytes: fs.readFileSync(path) });
}

export const pickerLibrary = {
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  async saveDocuments({ sourceUris }: { sourceUris: string[] }) {
    if (phone.outcome === 'cancel')
      throw Object.assign(new Error(), { code: 'OPERATION_CANCELED' });
    if (phone.outcome === 'full') return [{ error: 'No space left on device' }];
    sourceUris.forEach(receive);
    return [{ error: null }];
  },
};

export const shareLibrary = {
  async open({
    url,
    failOnCancel = true,
  }: {
    url: string;
    failOnCancel?: boolean;
  }) {
    if (phone.outcome === 'done') receive(url);
    else if (failOnCancel) throw new Error('User did not share');
    return { success: phone.outcome === 'done' };
  },
};
