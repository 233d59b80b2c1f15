import * as z from 'zod';
import type { Backup } from '../../formats/backup/read';
import { photoPathsIn } from '../../formats/backup/receipts';
import { piecesWithoutPhotos, textOf } from '../../formats/backup/write';
import type { Ledger } from '../../ledger/ledger';
import type { FileStore } from '../../services/files/types';
import type { Watcher } from '../../services/runSteps';
import { currentInstant, newId } from '../stamps';
import { checkPlain } from './openBackup';

export const SAFETY_FOLDER = 'safety';

/** About 1.5 MB, which a phone makes and writes without holding up the screen. */
const PIECES_PER_PART = 8;

/** A safety copy is this small file, and a plain backup in the numbered parts beside it. */
const indexSchema = z.object({
  parts: z.int().min(1),
  /** These stay where they are, for as long as the copy is kept. */
  photos: z.array(z.string()),
  lastBackupAt: z.string().nullable(),
});

type SafetyIndex = z.infer<typeof indexSchema>;

/** Writes under a fresh name, so the copy before it stays whole. Gives the path for `device.safetyCopy`. */
export async function writeSafetyCopy(
  files: FileStore,
  ledger: Ledger,
  watcher: Watcher,
): Promise<string> {
  const path = `${SAFETY_FOLDER}/${newId()}.json`;
  const pieces = piecesWithoutPhotos(ledger, currentInstant());
  const parts = Math.ceil(pieces.length / PIECES_PER_PART);
  for (let part = 0; part < parts; part += 1) {
    await files.writeText(
      `${path}.${part}`,
      textOf(pieces.splice(0, PIECES_PER_PART)),
    );
    watcher.onProgress?.((part + 1) / parts);
  }
  const index: SafetyIndex = {
    parts,
    photos: photoPathsIn(ledger),
    lastBackupAt: ledger.device.lastBackupAt,
  };
  await files.writeText(path, JSON.stringify(index));
  return path;
}

export async function readSafetyIndex(
  files: FileStore,
  path: string,
): Promise<SafetyIndex> {
  return indexSchema.parse(JSON.parse(await files.readText(path)));
}

export async function readSafetyCopy(
  files: FileStore,
  path: string,
  watcher: Watcher = {},
): Promise<Backup & Pick<SafetyIndex, 'lastBackupAt'>> {
  const { parts, photos, lastBackupAt } = await readSafetyIndex(files, path);
  const texts = [];
  for (let part = 0; part < parts; part += 1) {
    texts.push(await files.readText(`${path}.${part}`));
  }
  const backup = await checkPlain(texts.join(''), watcher, new Set(photos));
  return { ...backup, lastBackupAt };
}

/** Deletes every other copy, whole or begun. */
export async function keepOnlySafetyCopy(
  files: FileStore,
  kept: string | null,
): Promise<void> {
  for (const name of await files.list(SAFETY_FOLDER)) {
    const path = `${SAFETY_FOLDER}/${name}`;
    if (kept === null || !path.startsWith(kept)) {
      await files.remove(path);
    }
  }
}
