import {
  clear,
  createStore,
  del,
  get,
  keys,
  promisifyRequest,
  set,
  type UseStore,
} from 'idb-keyval';
import { base64ToText, textToBase64 } from './base64';
import type { FileStore } from './types';

type StoredFile = { text: string } | { base64: string };

const NAME = 'budget-planner';
/** A reloading page holds its lock for a moment longer; that is no second tab. */
const RELOAD_GRACE_MS = 500;

const relaxedStore = createStore(NAME, 'files');

/** idb-keyval cannot ask for a flush, so writes open a transaction of their own. */
const store: UseStore = (mode, use) =>
  relaxedStore('readonly', ({ name, transaction }) =>
    use(
      transaction.db
        .transaction(name, mode, { durability: 'strict' })
        .objectStore(name),
    ),
  );

async function read(path: string): Promise<StoredFile> {
  const file = await get<StoredFile>(path, store);
  if (!file) throw new Error(`${path} does not exist`);
  return file;
}

export const files: FileStore = {
  async list(folder) {
    const prefix = folder ? `${folder}/` : '';
    return (await keys<string>(store))
      .filter(path => path.startsWith(prefix))
      .map(path => path.slice(prefix.length))
      .filter(name => !name.includes('/'));
  },
  async readText(path) {
    const file = await read(path);
    return 'text' in file ? file.text : base64ToText(file.base64);
  },
  writeText: (path, text) => set(path, { text }, store),
  async readBase64(path) {
    const file = await read(path);
    return 'base64' in file ? file.base64 : textToBase64(file.text);
  },
  writeBase64: (path, base64) => set(path, { base64 }, store),
  async move(from, to) {
    const file = await read(from);
    if (await get(to, store)) throw new Error(`${to} already exists`);
    await store('readwrite', objects => {
      objects.add(file, to);
      objects.delete(from);
      return promisifyRequest(objects.transaction);
    });
  },
  remove: path => del(path, store),
  clear: () => clear(store),
};

/**
 * Call once, before using `files`. Resolves when this tab alone has the data,
 * and calls `onWaiting` first if another tab has to close for that.
 */
export function claimStorage(onWaiting: () => void): Promise<void> {
  // Not awaited: Firefox asks the user, and a refusal changes nothing here.
  void navigator.storage.persist();
  return new Promise((resolve, reject) => {
    const waiting = setTimeout(onWaiting, RELOAD_GRACE_MS);
    navigator.locks
      .request(NAME, () => {
        clearTimeout(waiting);
        resolve();
        // The lock is held until the tab closes.
        return new Promise(() => {});
      })
      .catch(reject);
  });
}
