import type { ReactElement } from 'react';

export function LockGate({
  children,
}: {
  children: ReactElement;
}): ReactElement | null {
  return children;
}
