import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { type Day, type Month } from '../ledger/calendar';
import { budgetMonthOf } from '../ledger/periods';
import { useSettings } from './LedgerProvider';
import { currentDay } from './stamps';

const CHECK_EVERY_MS = 60_000;

// Timers stop in the background, so a return to the foreground checks the date too.
function watchDate(onChange: () => void): () => void {
  const timer = setInterval(onChange, CHECK_EVERY_MS);
  const foreground = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

export function useToday(): Day {
  return useSyncExternalStore(watchDate, currentDay);
}

/** The budget month that today is in. */
export function useCurrentMonth(): Month {
  return budgetMonthOf(useToday(), useSettings().monthStartDay);
}
