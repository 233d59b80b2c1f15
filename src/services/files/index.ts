import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { DeviceSupport } from '../../../modules/device-support';
import { base64ToText, textToBase64 } from './base64';
import type { FileStore } from './types';

const ROOT = `${DocumentDirectoryPath}/data`;
/** Where `clear` moves the files to delete them. */
const ERASED = `${ROOT}-erased`;

const absolute = (path: string): string => (path ? `${ROOT}/${path}` : ROOT);
const parentOf = (path: string): string => path.slice(0, path.lastIndexOf('/'));

/** Creates a folder and its parents, each out of iCloud and safely on disk. */
async function ensureFolder(folder: string): Promise<void> {
  if (await exists(folder)) return;
  await ensureFolder(parentOf(folder));
  await mkdir(folder, { NSURLIsExcludedFromBackupKey: true });
  await DeviceSupport.flush(parentOf(folder));
}

async function removeIfPresent(path: string): Promise<void> {
  if (!(await exists(path))) return;
  await unlink(path);
  // Android reports success even when the file could not be deleted.
  if (await exists(path)) throw new Error(`Could not remove ${path}`);
}

async function readBase64(path: string): Promise<string> {
  // iOS resolves with nothing for a file that it cannot open.
  const base64: string | null = await readFile(absolute(path), 'base64');
  if (typeof base64 !== 'string') throw new Error(`Could not read ${path}`);
  return base64;
}

async function writeBase64(path: string, base64: string): Promise<void> {
  const file = absolute(path);
  await ensureFolder(parentOf(file));
  await writeFile(file, base64, 'base64');
  await DeviceSupport.flush(file);
  // A new file's name is stored in its folder.
  await DeviceSupport.flush(parentOf(file));
}

export const files: FileStore = {
  async list(folder) {
    if (!(await exists(absolute(folder)))) return [];
    const entries = await readDir(absolute(folder));
    return entries.filter(entry => entry.isFile()).map(entry => entry.name);
  },
  readText: async path => base64ToText(await readBase64(path)),
  writeText: async (path, text) => writeBase64(path, textToBase64(text)),
  readBase64,
  writeBase64,
  async move(from, to) {
    const target = absolute(to);
    // Android would replace the file, where iOS refuses.
    if (await exists(target)) throw new Error(`${to} already exists`);
    await ensureFolder(parentOf(target));
    await moveFile(absolute(from), target);
    await DeviceSupport.flush(parentOf(target));
  },
  remove: path => removeIfPresent(absolute(path)),
  async clear() {
    await removeIfPresent(ERASED);
    // A rename is one step, so being cut off leaves every file or none.
    if (await exists(ROOT)) await moveFile(ROOT, ERASED);
    await DeviceSupport.flush(DocumentDirectoryPath);
    await removeIfPresent(ERASED);
  },
};

/** Call before using `files`. A phone runs one copy of the app, so it never waits. */
export const claimStorage: (onWaiting: () => void) => Promise<void> = () => {
  // Finishes a `clear` that was cut off. If it cannot, the next start tries again.
  removeIfPresent(ERASED).catch(() => undefined);
  return ensureFolder(ROOT);
};
