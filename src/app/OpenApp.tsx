import { type ReactElement, useEffect } from 'react';
import { FirstRunScreen } from '../screens/firstRun/FirstRunScreen';
import { useSchedules } from '../screens/recurring/useSchedules';
import { useLedgerStore } from '../state/LedgerProvider';
import { Navigation } from './navigation/Navigation';
import { useFirstRunSaved } from './useFirstRunSaved';

/** The app on a ledger that opened. */
export function OpenApp(): ReactElement {
  return useFirstRunSaved() ? <Planner /> : <FirstRunScreen />;
}

function Planner(): ReactElement {
  const store = useLedgerStore();
  // History loads once the first figures are on screen.
  useEffect(() => void store.whole(), [store]);
  useSchedules();
  return <Navigation />;
}
