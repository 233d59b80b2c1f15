import type { ReactElement } from 'react';

export function CategoriesScreen(): ReactElement | null {
  return null;
}
