import type { ReactElement } from 'react';

export function BudgetsScreen(): ReactElement | null {
  return null;
}
