import type { ReactNode } from 'react';

/** On a phone a covered screen keeps its layout, so its list needs no help. */
export function KeepPlace({ children }: { children: ReactNode }): ReactNode {
  return children;
}
