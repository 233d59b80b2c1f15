import { useSyncExternalStore } from 'react';
import { files } from '../../services/files';
import { secureLock } from '../../services/secureLock';
import { spareNote } from '../../services/spareNote';
import type { LockState } from './lockState';
import { LockStore } from './lockStore';
import { RecordFiles } from './recordFiles';

export const appLock = new LockStore(
  new RecordFiles(files, spareNote),
  secureLock,
  () => Date.now(),
);

export function useLock(): LockState {
  return useSyncExternalStore(appLock.subscribe, appLock.getState);
}
