import type { ReactElement } from 'react';

export function RatesScreen(): ReactElement | null {
  return null;
}
