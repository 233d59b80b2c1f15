import type { ReactNode } from 'react';
import { Loading } from '../../components/ui/Loading';
import type { DayRange } from '../../ledger/calendar';
import { absentMonthsIn } from '../../ledger/ledger';
import { useLedgerPart } from '../../state/LedgerProvider';

/** Holds back figures and lists until their months are in memory, so that no partial total shows. */
export function WhenLoaded({
  range,
  children,
}: {
  range?: DayRange;
  children: ReactNode;
}): ReactNode {
  const loading = useLedgerPart(
    ledger => absentMonthsIn(ledger, 'loading', range).length > 0,
  );
  return loading ? <Loading /> : children;
}
