import type { ReactElement } from 'react';

export function CategoryScreen(): ReactElement | null {
  return null;
}
