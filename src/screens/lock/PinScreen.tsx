import type { ReactElement } from 'react';

export function PinScreen(): ReactElement | null {
  return null;
}
