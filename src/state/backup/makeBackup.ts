import { utf8ToBytes } from '@noble/hashes/utils.js';
import { MAX_BACKUP_BYTES } from '../../formats/backup/document';
import { encryptedSize } from '../../formats/backup/encryption';
import { photoPathsIn } from '../../formats/backup/receipts';
import { closeBackup, writeRecords } from '../../formats/backup/write';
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

const MAX_BYTES_PER_CHARACTER = 3;

export interface BackupRequest {
  exportedAt: string;
  withPhotos: boolean;
  /** Null for a readable file. */
  passphrase: string | null;
  maxBytes?: number;
}

export interface MadeBackup {
  chunks: string[];
  /** Photos that were asked for and could not be read. */
  lostPhotos: number;
}

/** A restore would refuse the file for its size. */
export class BackupTooLarge extends Error {}

/** Stops as soon as they cannot fit, so that memory never holds more than one backup's worth. */
async function readPhotos(
  files: FileStore,
  paths: string[],
  maxBytes: number,
  watcher: Watcher,
): Promise<Map<string, string>> {
  const photos = new Map<string, string>();
  let size = 0;
  for (const [index, path] of paths.entries()) {
    stopIfCancelled(watcher);
    const photo = await readPhoto(files, path);
    if (photo) {
      photos.set(path, photo);
      size += photo.length;
    }
    if (size > maxBytes) {
      throw new BackupTooLarge();
    }
    watcher.onProgress?.((index + 1) / paths.length);
  }
  return photos;
}

async function fits(
  pieces: string[],
  sizeOf: (sizes: number[]) => number,
  maxBytes: number,
  { signal }: Watcher,
): Promise<boolean> {
  // Most backups fit whatever their characters are, which saves measuring them.
  if (
    sizeOf(pieces.map(piece => piece.length * MAX_BYTES_PER_CHARACTER)) <=
    maxBytes
  ) {
    return true;
  }
  const measuring = inBatches(
    pieces,
    1,
    ([piece = '']) => utf8ToBytes(piece).length,
  );
  return sizeOf(await runSteps(measuring, { signal })) <= maxBytes;
}

/** The text of a backup file. Rejects with `BackupTooLarge` rather than make one that cannot be restored. */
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
  const photos = await readPhotos(
    files,
    paths,
    maxBytes,
    watchStretch(watcher, 0, photosRead),
  );
  const records = await runSteps(
    writeRecords(ledger, exportedAt),
    watchStretch(watcher, photosRead, written),
  );
  const pieces = closeBackup(records, photos);
  if (
    !(await fits(
      pieces,
      passphrase === null ? sum : encryptedSize,
      maxBytes,
      watcher,
    ))
  ) {
    throw new BackupTooLarge();
  }
  return {
    chunks:
      passphrase === null
        ? pieces
        : await encryptWith(
            passphrase,
            pieces,
            watchStretch(watcher, written, 1),
          ),
    lostPhotos: paths.length - photos.size,
  };
}
