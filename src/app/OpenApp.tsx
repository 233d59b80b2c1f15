import { type ReactElement, useEffect, useState } from 'react';
import { useTidyPhotos } from '../screens/entry/hooks/useTidyPhotos';
import { FirstRunScreen } from '../screens/firstRun/FirstRunScreen';
import { useSchedules } from '../screens/recurring/useSchedules';
import { useLedgerPart, useLedgerStore } from '../state/LedgerProvider';
import { Navigation } from './navigation/Navigation';

/** The app on a ledger that opened. One that was reopened may lack what the address names. */
export function OpenApp({ reopened }: { reopened: boolean }): ReactElement {
  const firstRunDone = useLedgerPart(ledger => ledger.device.firstRunDone);
  const [beganInFirstRun] = useState(!firstRunDone);
  return firstRunDone ? (
    <Planner atDashboard={beganInFirstRun || reopened} />
  ) : (
    <FirstRunScreen />
  );
}

function Planner({ atDashboard }: { atDashboard: boolean }): ReactElement {
  const store = useLedgerStore();
  // History loads once the first figures are on screen.
  useEffect(() => void store.whole(), [store]);
  useSchedules();
  useTidyPhotos();
  return <Navigation atDashboard={atDashboard} />;
}
