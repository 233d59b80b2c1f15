import type { ReactElement } from 'react';

export function RecurringScreen(): ReactElement | null {
  return null;
}
