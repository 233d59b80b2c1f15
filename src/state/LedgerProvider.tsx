import {
  createContext,
  type ReactElement,
  type ReactNode,
  useContext,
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
