import type { ReactElement } from 'react';

export function SpendingEntriesScreen(): ReactElement | null {
  return null;
}
