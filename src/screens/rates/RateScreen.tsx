import type { ReactElement } from 'react';

export function RateScreen(): ReactElement | null {
  return null;
}
