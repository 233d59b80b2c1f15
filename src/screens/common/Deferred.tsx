import { type ReactNode, useDeferredValue } from 'react';

/** For what starts below the fold: it appears, and follows its props, just after the rest is painted. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(children, null);
}
