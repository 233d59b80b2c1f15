import { useState } from 'react';
import type { Ledger } from '../../../ledger/ledger';
import { useLedger } from '../../../state/LedgerProvider';

/** The ledger, held still while a form saves, so that its preview does not count the new entry twice. */
export function useSteadyLedger(held: boolean): Ledger {
  const ledger = useLedger();
  const [steady, setSteady] = useState(ledger);
  if (!held && steady !== ledger) {
    setSteady(ledger);
  }
  return steady;
}
