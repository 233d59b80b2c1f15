import type { ReactElement } from 'react';

export function TransferRouteScreen(): ReactElement | null {
  return null;
}
