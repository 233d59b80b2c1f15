import type { ReactElement } from 'react';

export function RestoreButton(): ReactElement | null {
  return null;
}
