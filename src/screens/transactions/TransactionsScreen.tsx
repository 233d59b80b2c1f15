import type { ReactElement } from 'react';

export function TransactionsScreen(): ReactElement | null {
  return null;
}
