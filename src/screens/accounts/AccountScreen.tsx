import type { ReactElement } from 'react';

export function AccountScreen(): ReactElement | null {
  return null;
}
