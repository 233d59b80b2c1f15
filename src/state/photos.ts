import {
  PHOTO_FOLDER,
  photoNameOf,
  photoPathsIn,
} from '../formats/backup/receipts';
import type { FileStore } from '../services/files/types';
import type { OnProgress } from '../services/runSteps';
import { readSafetyIndex } from './backup/safetyCopy';
import type { LedgerStore } from './ledgerStore';
import { newId } from './stamps';

const SAFE_NAME = /^[a-z0-9][\w.-]{0,99}$/i;

function pathOf(name: string): string {
  return `${PHOTO_FOLDER}/${name}`;
}

function freshName(): string {
  return `${newId()}.jpg`;
}

/** Stores a photo, and gives the path for an entry's `receiptImagePath`. */
export async function savePhoto(
  files: FileStore,
  jpegBase64: string,
): Promise<string> {
  const path = pathOf(freshName());
  await files.writeBase64(path, jpegBase64);
  return path;
}

/** The photo in base64, or null if it is gone or cannot be read. */
export async function readPhoto(
  files: FileStore,
  path: string,
): Promise<string | null> {
  const name = photoNameOf(path);
  return SAFE_NAME.test(name)
    ? files.readBase64(pathOf(name)).then(
        photo => photo || null,
        () => null,
      )
    : null;
}

/**
 * Stores a backup's photos, and gives the new path of each that could not keep its own:
 * one whose name is not a plain one in our folder, or is in use for a different photo.
 */
export async function importPhotos(
  files: FileStore,
  photos: ReadonlyMap<string, string>,
  onProgress?: OnProgress,
): Promise<Map<string, string>> {
  const present = new Set(await files.list(PHOTO_FOLDER));
  // Some file systems ignore case.
  const taken = new Set([...present].map(name => name.toLowerCase()));
  const moved = new Map<string, string>();
  let done = 0;
  for (const [path, photo] of photos) {
    let name = photoNameOf(path);
    if (!present.has(name) || (await readPhoto(files, path)) !== photo) {
      if (!SAFE_NAME.test(name) || taken.has(name.toLowerCase())) {
        name = freshName();
      }
      taken.add(name.toLowerCase());
      await files.writeBase64(pathOf(name), photo);
    }
    if (pathOf(name) !== path) {
      moved.set(path, pathOf(name));
    }
    done += 1;
    onProgress?.(done / photos.size);
  }
  return moved;
}

/**
 * Deletes the photos that neither the ledger nor the safety copy needs. `isHeld` spares those
 * of an open form or of a delete that can still be undone. It never rejects: when a month or
 * the safety copy cannot be read, nobody knows which photos are needed, and all of them stay.
 */
export async function sweepPhotos(
  store: LedgerStore,
  isHeld: (path: string) => boolean = () => false,
): Promise<void> {
  const { files } = store;
  // The save that was passed over may open at the next start, and need its photos.
  if (store.fellBack) {
    return;
  }
  // It takes a turn as a write does, so no save or restore starts to need a photo meanwhile.
  await store
    .replace(async ledger => {
      const stored = (await files.list(PHOTO_FOLDER)).map(pathOf);
      if (stored.length === 0 || Object.keys(ledger.absentMonths).length > 0) {
        return ledger;
      }
      const { safetyCopy } = ledger.device;
      const kept = safetyCopy
        ? (await readSafetyIndex(files, safetyCopy)).photos
        : [];
      const needed = new Set([...photoPathsIn(ledger), ...kept]);
      for (const path of stored) {
        if (!needed.has(path) && !isHeld(path)) {
          await files.remove(path);
        }
      }
      return ledger;
    })
    .catch(() => undefined);
}
