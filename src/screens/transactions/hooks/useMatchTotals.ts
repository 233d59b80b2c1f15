import { useEffect, useState } from 'react';
import type { Ledger } from '../../../ledger/ledger';
import { addUpMatches, type MatchTotals } from '../../../ledger/matchTotals';
import type { EntryFilter } from '../../../ledger/search';
import { Cancelled, runSteps } from '../../../services/runSteps';
import { useLedger } from '../../../state/LedgerProvider';

interface Answer {
  ledger: Ledger;
  filter: EntryFilter;
  totals: MatchTotals;
}

/** Adds up in slices, so that no keystroke waits for it. Null until this very filter has its answer. */
export function useMatchTotals(filter: EntryFilter): MatchTotals | null {
  const ledger = useLedger();
  const [answer, setAnswer] = useState<Answer>();
  useEffect(() => {
    const job = new AbortController();
    runSteps(addUpMatches(ledger, filter), { signal: job.signal }).then(
      totals => setAnswer({ ledger, filter, totals }),
      (error: unknown) => {
        if (!(error instanceof Cancelled)) {
          throw error;
        }
      },
    );
    return () => job.abort();
  }, [ledger, filter]);
  return answer?.ledger === ledger && answer.filter === filter
    ? answer.totals
    : null;
}
