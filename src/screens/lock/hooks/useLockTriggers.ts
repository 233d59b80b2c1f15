import { useEffect } from 'react';
import { AppState } from 'react-native';
import { appLock } from '../../../state/lock/appLock';
import { useSession } from '../../common/session';

/** Loads the lock, and tells it the delay and when the app is left. */
export function useLockTriggers(): void {
  const { store } = useSession();
  useEffect(() => {
    void appLock.load();
    return () => appLock.unload();
  }, []);
  useEffect(() => {
    // iOS is "inactive" under its own prompts too, so that does not count as leaving.
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') {
        const settings = store?.redux.getState().ledger.settings;
        appLock.leave(settings?.lockDelaySec ?? 0);
      } else if (state === 'active') {
        appLock.comeBack();
      }
    });
    return () => subscription.remove();
  }, [store]);
}
