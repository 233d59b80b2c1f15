import type { ReactElement } from 'react';
import type { Month } from '../../ledger/calendar';

export function MonthTrendCard(_props: { month: Month }): ReactElement | null {
  return null;
}
