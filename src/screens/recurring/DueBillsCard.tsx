import type { ReactElement } from 'react';

export function DueBillsCard(): ReactElement | null {
  return null;
}
