import type { ReactElement } from 'react';
import type { Period } from '../../ledger/periods';

export function TransferRoutes(_props: {
  period: Period;
}): ReactElement | null {
  return null;
}
