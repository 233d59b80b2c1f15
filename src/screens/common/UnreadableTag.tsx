import type { ReactElement } from 'react';
import type { DayRange } from '../../ledger/calendar';
import { absentMonthsIn } from '../../ledger/ledger';
import { useLedger } from '../../state/LedgerProvider';
import { GapTags } from './GapTags';

/** Names the months that a list lacks because they cannot be read. */
export function UnreadableTag({ range }: { range?: DayRange }): ReactElement {
  const unreadableMonths = absentMonthsIn(useLedger(), 'unreadable', range);
  return <GapTags gaps={{ missingRates: [], unreadableMonths }} />;
}
