import type { FileStore } from '../../services/files/types';
import { newId } from '../stamps';
import { LEDGER_FOLDER, pathOf } from './manifest';

export const DAMAGED_FOLDER = 'damaged';

/** Keeps a file that could not be used, where no later save can overwrite or delete it. */
export function setAside(files: FileStore, name: string): Promise<void> {
  return files.move(pathOf(name), `${DAMAGED_FOLDER}/${name}.${newId()}`);
}

/** Makes room for a restore over a store that cannot be opened. */
export async function setStoreAside(files: FileStore): Promise<void> {
  for (const name of await files.list(LEDGER_FOLDER)) {
    await setAside(files, name);
  }
}
