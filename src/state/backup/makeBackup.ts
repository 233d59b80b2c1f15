import { utf8ToBytes } from '@noble/hashes/utils.js';
import { MAX_BACKUP_BYTES } from '../../formats/backup/document';
import { encryptedSize } from '../../formats/backup/encryption';
import { photoPathsIn } from '../../formats/backup/receipts';
import {
  BACKUP_END,
  photoText,
  recordPieces,
  textOf,
} from '../../formats/backup/write';
import { inBatches } from '../../formats/steps';
import type { Ledger } from '../../ledger/ledger';
import { sum } from '../../ledger/money';
import type { FileStore } from '../../services/files/types';
import {
  runSteps,
  stopIfCancelled,
  type Watcher,
  watchStretch,
} from '../../services/runSteps';
import { readPhoto } from '../photos';
import { encryptWith } from './passphrase';

export interface BackupRequest {
  exportedAt: string;
  withPhotos: boolean;
  /** Null for a readable file. */
  passphrase: string | null;
  maxBytes?: number;
}

export interface MadeBackup {
  chunks: Uint8Array[];
  /** Photos that were asked for and could not be read. */
  lostPhotos: number;
}

/** A restore would refuse the file for its size. */
export class BackupTooLarge extends Error {}

/** Stops as soon as they pass the limit, so that memory never holds more than one backup's worth. */
async function photoChunks(
  files: FileStore,
  paths: string[],
  maxBytes: number,
  watcher: Watcher,
): Promise<Uint8Array[]> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for (const [index, path] of paths.entries()) {
    stopIfCancelled(watcher);
    const photo = await readPhoto(files, path);
    if (photo) {
      chunks.push(utf8ToBytes(photoText(path, photo, chunks.length === 0)));
      size += photo.length;
    }
    if (size > maxBytes) {
      throw new BackupTooLarge();
    }
    watcher.onProgress?.((index + 1) / paths.length);
  }
  return chunks;
}

/** The bytes of a backup file. Rejects with `BackupTooLarge` rather than make one that cannot be restored. */
export async function makeBackup(
  files: FileStore,
  ledger: Ledger,
  {
    exportedAt,
    withPhotos,
    passphrase,
    maxBytes = MAX_BACKUP_BYTES,
  }: BackupRequest,
  watcher: Watcher = {},
): Promise<MadeBackup> {
  const written = passphrase === null ? 1 : 0.2;
  const paths = withPhotos ? photoPathsIn(ledger) : [];
  const photosRead = paths.length > 0 ? written / 2 : 0;
  const photos = await photoChunks(
    files,
    paths,
    maxBytes,
    watchStretch(watcher, 0, photosRead),
  );
  const records = await runSteps(
    inBatches(recordPieces(ledger, exportedAt), 1, pieces =>
      utf8ToBytes(textOf(pieces)),
    ),
    watchStretch(watcher, photosRead, written),
  );
  const plain = [...records, ...photos, utf8ToBytes(BACKUP_END)];
  const sizeOf = passphrase === null ? sum : encryptedSize;
  if (sizeOf(plain.map(chunk => chunk.length)) > maxBytes) {
    throw new BackupTooLarge();
  }
  return {
    chunks:
      passphrase === null
        ? plain
        : await encryptWith(
            passphrase,
            plain,
            watchStretch(watcher, written, 1),
          ),
    lostPhotos: paths.length - photos.length,
  };
}
