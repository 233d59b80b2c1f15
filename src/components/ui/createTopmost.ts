import { useEffect, useId, useSyncExternalStore } from 'react';
import { createCell } from './createCell';

/** Makes a hook that is true for whichever of its mounted callers came last. */
export function createTopmost(): () => boolean {
  const callers = createCell<string[]>([]);
  return function useIsTopmost(): boolean {
    const id = useId();
    useEffect(() => {
      callers.set([id, ...callers.get()]);
      return () => callers.set(callers.get().filter(other => other !== id));
    }, [id]);
    return useSyncExternalStore(
      callers.subscribe,
      () => callers.get()[0] === id,
    );
  };
}
