import type { ReactElement } from 'react';

export function LockSettings(): ReactElement | null {
  return null;
}
