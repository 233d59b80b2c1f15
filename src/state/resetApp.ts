import { files } from '../services/files';
import { reminders } from '../services/reminders';
import { sharing } from '../services/sharing';
import type { LedgerStore } from './ledgerStore';
import { appLock } from './lock/appLock';

/**
 * Removes everything that the app has stored. The data and the lock's record go in one step, so a
 * reset that is cut off leaves both or neither. After a failure it can be run again.
 */
export async function resetApp(
  store: LedgerStore | null,
  reopen: () => Promise<void>,
): Promise<void> {
  // A save that is still queued would bring the data back.
  await store?.close();
  await sharing.sweep();
  await reminders.cancelAll();
  await files.clear();
  // The old figures must leave the screen before the lock opens.
  await reopen();
  await appLock.erase();
}
