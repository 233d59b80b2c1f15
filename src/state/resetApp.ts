import { PHOTO_FOLDER } from '../formats/backup/receipts';
import { files } from '../services/files';
import { reminders } from '../services/reminders';
import { sharing } from '../services/sharing';
import { SAFETY_FOLDER } from './backup/safetyCopy';
import type { LedgerStore } from './ledgerStore';
import { appLock } from './lock/appLock';
import { LEDGER_FOLDER } from './storage/manifest';
import { DAMAGED_FOLDER } from './storage/setAside';

const DATA_FOLDERS = [
  DAMAGED_FOLDER,
  SAFETY_FOLDER,
  PHOTO_FOLDER,
  LEDGER_FOLDER,
];

/**
 * Removes everything that the app has stored. The lock goes last, so that a reset which fails
 * or is cut off leaves no data unprotected. After a failure it can be run again.
 */
export async function resetApp(
  store: LedgerStore | null,
  reopen: () => Promise<void>,
): Promise<void> {
  // A save that is still queued would bring the data back.
  await store?.close();
  await sharing.sweep();
  for (const folder of DATA_FOLDERS) {
    for (const name of await files.list(folder)) {
      await files.remove(`${folder}/${name}`);
    }
  }
  await files.clear();
  await reminders.cancelAll();
  // The old figures must leave the screen before the lock opens.
  await reopen();
  await appLock.erase();
}
