import { useContext, useEffect, useRef } from 'react';
import { CoveredContext } from '../../../components/ui/CoveredContext';

/** Gives a way to wait until the lock no longer covers the app. */
export function useUnlocked(): () => Promise<void> {
  const covered = useContext(CoveredContext);
  const unlocked = useRef(Promise.resolve());
  useEffect(() => {
    let release: (() => void) | undefined;
    if (covered) {
      unlocked.current = new Promise(resolve => (release = resolve));
    }
    return release;
  }, [covered]);
  return () => unlocked.current;
}
