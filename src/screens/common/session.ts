import { createContext, useContext } from 'react';
import type { LedgerStore } from '../../state/ledgerStore';

export interface Session {
  /** Null when the stored ledger could not be opened. */
  store: LedgerStore | null;
  /** Opens the stored ledger afresh, closing the present store first. */
  reopen(): Promise<void>;
}

export const SessionContext = createContext<Session | null>(null);

/** For screens that also work without a ledger: the lock, reset and restore. */
export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) {
    throw new Error('There is no SessionContext above this component');
  }
  return session;
}
