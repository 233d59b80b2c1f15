import type { ReactElement } from 'react';

export function AccountsScreen(): ReactElement | null {
  return null;
}
