import type { ReactElement } from 'react';

export function RuleScreen(): ReactElement | null {
  return null;
}
