import type { ReactElement } from 'react';

export function ResetAppButton(): ReactElement | null {
  return null;
}
