import type { Backup } from '../../formats/backup/read';
import {
  PHOTO_FOLDER,
  photoPathOf,
  photoPathsIn,
} from '../../formats/backup/receipts';
import type { Ledger } from '../../ledger/ledger';
import type { FileStore } from '../../services/files/types';
import { throttled, type Watcher, watchStretch } from '../../services/runSteps';
import type { LedgerStore } from '../ledgerStore';
import { importPhotos, sweepPhotos } from '../photos';
import { currentInstant } from '../stamps';
import { LEDGER_FOLDER, SLOTS } from '../storage/manifest';
import { emptyStore } from '../storage/reader';
import { setAside } from '../storage/setAside';
import { LedgerWriter } from '../storage/writer';
import {
  keepOnlySafetyCopy,
  SAFETY_FOLDER,
  writeSafetyCopy,
} from './safetyCopy';

/** A file's backup, or the safety copy, which is none and so brings the time of the last real one. */
export type Restorable = Backup & { lastBackupAt?: string | null };

/** Once it has begun, a restore cannot be cancelled. */
type Progress = Pick<Watcher, 'onProgress'>;

/** Each stage's stretch of the bar. */
function stagesOf(
  progress: Progress,
): Record<'safetyCopy' | 'photos' | 'commit', Progress> {
  const whole = throttled(progress);
  return {
    safetyCopy: watchStretch(whole, 0, 0.3),
    photos: watchStretch(whole, 0.3, 0.5),
    commit: watchStretch(whole, 0.5, 1),
  };
}

function withPhotosMoved(
  months: Ledger['months'],
  moved: ReadonlyMap<string, string>,
): Ledger['months'] {
  if (moved.size === 0) {
    return months;
  }
  return Object.fromEntries(
    Object.entries(months).map(([month, entries]) => [
      month,
      entries.map(entry => {
        const receiptImagePath = moved.get(photoPathOf(entry) ?? '');
        return receiptImagePath ? { ...entry, receiptImagePath } : entry;
      }),
    ]),
  );
}

function lastBackupOf({ lastBackupAt, exportedAt }: Restorable): string | null {
  if (lastBackupAt !== undefined) {
    return lastBackupAt;
  }
  // A date in the future would silence the reminder until then.
  const made = new Date(exportedAt);
  return made < new Date() ? made.toISOString() : currentInstant();
}

async function prepare(
  files: FileStore,
  current: Ledger,
  backup: Restorable,
  stages: ReturnType<typeof stagesOf>,
): Promise<Ledger> {
  const { firstRunDone, offerPin } = current.device;
  const safetyCopy = firstRunDone
    ? await writeSafetyCopy(files, current, stages.safetyCopy)
    : null;
  const moved = await importPhotos(
    files,
    backup.photos,
    stages.photos.onProgress,
  );
  return {
    ...backup.ledger,
    months: withPhotosMoved(backup.ledger.months, moved),
    device: {
      ...backup.ledger.device,
      firstRunDone: true,
      offerPin: offerPin || !firstRunDone,
      lastBackupAt: lastBackupOf(backup),
      safetyCopy,
    },
  };
}

/** Removes what the restore replaced or, if it failed, what it had begun to write. */
async function tidyUp(store: LedgerStore): Promise<void> {
  await store
    .replace(async ledger => {
      await keepOnlySafetyCopy(store.files, ledger.device.safetyCopy);
      return ledger;
    })
    // The next restore tidies up again.
    .catch(() => undefined);
  await sweepPhotos(store);
}

/** Replaces everything in one commit. The safety copy and the photos are on disk before it. */
export async function restoreBackup(
  store: LedgerStore,
  backup: Restorable,
  progress: Progress = {},
): Promise<void> {
  const stages = stagesOf(progress);
  try {
    await store.replace(
      current => prepare(store.files, current, backup, stages),
      stages.commit.onProgress,
    );
  } finally {
    await tidyUp(store);
  }
}

/** The names that each folder of the store holds, manifests first: without them, half a store cannot open. */
async function listStore(
  files: FileStore,
): Promise<[folder: string, name: string][]> {
  const found: [string, string][] = [];
  for (const folder of [LEDGER_FOLDER, PHOTO_FOLDER, SAFETY_FOLDER]) {
    for (const name of await files.list(folder)) {
      found[SLOTS.some(slot => slot === name) ? 'unshift' : 'push']([
        folder,
        name,
      ]);
    }
  }
  return found;
}

/** Restores where no store opens. The old one's files, photos and safety copy are moved aside and kept. */
export async function restoreOverDamage(
  files: FileStore,
  backup: Restorable,
  progress: Progress = {},
): Promise<void> {
  const old = await listStore(files);
  const writer = new LedgerWriter(files, emptyStore());
  const stages = stagesOf(progress);
  const ledger = await prepare(files, writer.committed, backup, stages);
  const needed = new Set(photoPathsIn(ledger));
  const makeWay = async (): Promise<void> => {
    for (const [folder, name] of old) {
      if (!needed.has(`${folder}/${name}`)) {
        await setAside(files, name, folder);
      }
    }
  };
  await writer.commitOverDamage(ledger, makeWay, stages.commit.onProgress);
}
