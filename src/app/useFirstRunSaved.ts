import { useEffect, useState } from 'react';
import { useLedgerPart, useLedgerStore } from '../state/LedgerProvider';

/** Memory changes before the disk does. First run stays up until its save has landed, to show a failure. */
export function useFirstRunSaved(): boolean {
  const store = useLedgerStore();
  const done = useLedgerPart(ledger => ledger.device.firstRunDone);
  const [saved, setSaved] = useState(done);
  useEffect(() => {
    if (done && !saved) {
      void store.whole().then(ledger => setSaved(ledger.device.firstRunDone));
    }
  }, [done, saved, store]);
  return saved;
}
