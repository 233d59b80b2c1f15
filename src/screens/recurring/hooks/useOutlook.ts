import { useMemo } from 'react';
import type { Timing } from '../../../ledger/scheduleDates';
import { type Outlook, outlookOf } from '../../../ledger/scheduleEdits';
import { useLedger } from '../../../state/LedgerProvider';
import { useToday } from '../../../state/useToday';

/** What saving a rule with this timing would set going. */
export function useOutlook(
  { frequency, startDate, endDate }: Timing,
  ruleId: string | undefined,
): Outlook {
  const ledger = useLedger();
  const today = useToday();
  return useMemo(
    () => outlookOf(ledger, { frequency, startDate, endDate }, ruleId, today),
    [ledger, frequency, startDate, endDate, ruleId, today],
  );
}
