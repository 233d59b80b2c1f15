import type { ReactElement } from 'react';

export function SpendingScreen(): ReactElement | null {
  return null;
}
