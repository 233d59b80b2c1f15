import type { FileStore } from '../../services/files/types';
import { newId } from '../stamps';
import { LEDGER_FOLDER } from './manifest';

const DAMAGED_FOLDER = 'damaged';

/** Keeps a file that could not be used, where no later save can overwrite or delete it. */
export function setAside(
  files: FileStore,
  name: string,
  folder = LEDGER_FOLDER,
): Promise<void> {
  return files.move(
    `${folder}/${name}`,
    `${DAMAGED_FOLDER}/${name}.${newId()}`,
  );
}
