import type { Store } from '@reduxjs/toolkit';
import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
  useLayoutEffect,
  useMemo,
} from 'react';
import { Provider, useSelector } from 'react-redux';
import type { Ledger } from '../ledger/ledger';
import type { Settings } from '../ledger/schema';
import type { LedgerStore } from './ledgerStore';
import type { RootState } from './persistedStore';

const LedgerStoreContext = createContext<LedgerStore | null>(null);

export function LedgerProvider({
  store,
  children,
}: {
  store: LedgerStore;
  children: ReactNode;
}): ReactElement {
  return (
    <LedgerStoreContext value={store}>
      <Provider store={store.redux}>{children}</Provider>
    </LedgerStoreContext>
  );
}

/** While `paused`, a save renders nothing in here. It all catches up before it is painted again. */
export function LedgerUpdates({
  paused,
  children,
}: {
  paused: boolean;
  children: ReactNode;
}): ReactElement {
  const { redux } = useLedgerStore();
  const { relayed, notify } = useMemo(() => relay(redux), [redux]);
  useLayoutEffect(() => {
    if (paused) {
      return undefined;
    }
    notify();
    return redux.subscribe(notify);
  }, [paused, redux, notify]);
  return <Provider store={relayed}>{children}</Provider>;
}

/** The same store, whose listeners hear only `notify`. */
function relay(redux: Store<RootState>): {
  relayed: Store<RootState>;
  notify: () => void;
} {
  const listeners = new Set<() => void>();
  const subscribe: Store['subscribe'] = listener => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  return {
    relayed: { ...redux, subscribe },
    notify: () => listeners.forEach(listener => listener()),
  };
}

export function useLedgerStore(): LedgerStore {
  const store = useContext(LedgerStoreContext);
  if (!store) {
    throw new Error('There is no LedgerProvider above this component');
  }
  return store;
}

/** One part of the ledger. The component renders again only when that part changes. */
export function useLedgerPart<Part>(select: (ledger: Ledger) => Part): Part {
  return useSelector((state: RootState) => select(state.ledger));
}

export function useLedger(): Ledger {
  return useLedgerPart(ledger => ledger);
}

export function useSettings(): Settings {
  return useLedgerPart(ledger => ledger.settings);
}
