import { type ReactElement, useEffect } from 'react';
import { useTidyPhotos } from '../screens/entry/hooks/useTidyPhotos';
import { FirstRunScreen } from '../screens/firstRun/FirstRunScreen';
import { useSchedules } from '../screens/recurring/useSchedules';
import { useLedgerPart, useLedgerStore } from '../state/LedgerProvider';
import { Navigation } from './navigation/Navigation';

/** The app on a ledger that opened. */
export function OpenApp(): ReactElement {
  const firstRunDone = useLedgerPart(ledger => ledger.device.firstRunDone);
  return firstRunDone ? <Planner /> : <FirstRunScreen />;
}

function Planner(): ReactElement {
  const store = useLedgerStore();
  // History loads once the first figures are on screen.
  useEffect(() => void store.whole(), [store]);
  useSchedules();
  useTidyPhotos();
  return <Navigation />;
}
