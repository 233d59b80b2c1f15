import { isLiability } from './accounts';
import { findById, type Ledger } from './ledger';
import type { Account } from './schema';

export interface Route {
  fromId: string | null;
  toId: string | null;
}

export function canBePaidOff({ type }: Account): boolean {
  return type === 'card' || isLiability(type);
}

/**
 * The accounts that a new transfer opens with: those asked for, then the last
 * pair. A destination is never guessed unless there is only one.
 */
export function usualRoute(ledger: Ledger, asked: Partial<Route>): Route {
  const { lastTransferFromId, lastTransferToId, lastAccountId } = ledger.device;
  const open = ledger.accounts.filter(account => !account.archived);
  const askedTo = findById(open, asked.toId);
  const sources = open.filter(account => account !== askedTo);
  const from =
    findById(sources, asked.fromId) ??
    findById(sources, lastTransferFromId) ??
    findById(sources, lastAccountId) ??
    sources.find(account => !canBePaidOff(account)) ??
    sources[0];
  const targets = open.filter(account => account !== from);
  const to =
    askedTo ??
    findById(targets, lastTransferToId) ??
    (targets.length === 1 ? targets[0] : undefined);
  return { fromId: from?.id ?? null, toId: to?.id ?? null };
}
