import type { ReactElement } from 'react';

export function EntryScreen(): ReactElement | null {
  return null;
}
