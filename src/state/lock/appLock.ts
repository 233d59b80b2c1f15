import { useSyncExternalStore } from 'react';
import { files } from '../../services/files';
import { secureLock } from '../../services/secureLock';
import type { LockState } from './lockState';
import { LockStore } from './lockStore';

export const appLock = new LockStore(files, secureLock, () => Date.now());

export function useLock(): LockState {
  return useSyncExternalStore(appLock.subscribe, appLock.getState);
}
