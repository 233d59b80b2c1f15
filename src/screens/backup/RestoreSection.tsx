import type { ReactElement } from 'react';

export function RestoreSection(): ReactElement | null {
  return null;
}
