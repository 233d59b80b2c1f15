import { type ReactElement, useEffect, useState } from 'react';
import { useTidyPhotos } from '../screens/entry/hooks/useTidyPhotos';
import { FirstRunScreen } from '../screens/firstRun/FirstRunScreen';
import { useSchedules } from '../screens/recurring/useSchedules';
import { useLedgerPart, useLedgerStore } from '../state/LedgerProvider';
import { Navigation } from './navigation/Navigation';

/** The app on a ledger that opened. */
export function OpenApp(): ReactElement {
  const firstRunDone = useLedgerPart(ledger => ledger.device.firstRunDone);
  const [beganInFirstRun] = useState(!firstRunDone);
  return firstRunDone ? (
    <Planner atDashboard={beganInFirstRun} />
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
