import { useEffect } from 'react';
import { prepareSearch } from '../../../ledger/search';
import { runSteps } from '../../../services/runSteps';
import { useLedger } from '../../../state/LedgerProvider';

/** Readies the history for searching, in slices, so that no keystroke waits for it. Months that are ready cost nothing. */
export function usePreparedSearch(wanted: boolean): void {
  const ledger = useLedger();
  useEffect(() => {
    if (wanted) {
      runSteps(prepareSearch(ledger));
    }
  }, [ledger, wanted]);
}
