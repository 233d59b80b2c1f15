import { isLiability } from './accounts';
import { isTransfer } from './entries';
import { findById, type Ledger } from './ledger';
import type { Account } from './schema';
import { latestEntries } from './transactionEdits';

export interface Route {
  fromId: string | null;
  toId: string | null;
}

export function canBePaidOff({ type }: Account): boolean {
  return type === 'card' || isLiability(type);
}

export interface UsedRoute {
  from: Account;
  to: Account;
  /** False if only a rule has used it lately. */
  byHand: boolean;
}

/** Each pair of open accounts among the latest transfers, newest first. */
export function recentRoutes(ledger: Ledger): UsedRoute[] {
  const routes: UsedRoute[] = [];
  for (const transfer of latestEntries(ledger).filter(isTransfer)) {
    const from = findById(ledger.accounts, transfer.fromAccountId);
    const to = findById(ledger.accounts, transfer.toAccountId);
    const byHand = transfer.recurringId === null;
    const known = routes.find(route => route.from === from && route.to === to);
    if (known) {
      known.byHand ||= byHand;
    } else if (from && to && !from.archived && !to.archived) {
      routes.push({ from, to, byHand });
    }
  }
  return routes;
}

/**
 * The accounts that a new transfer opens with: those asked for, then the last
 * pair. A destination that is asked for is paid from where it last was, and
 * one is never guessed unless there is only one.
 */
export function usualRoute(ledger: Ledger, asked: Partial<Route>): Route {
  const { lastTransferFromId, lastTransferToId, lastAccountId } = ledger.device;
  const open = ledger.accounts.filter(account => !account.archived);
  const askedTo = findById(open, asked.toId);
  const sources = open.filter(account => account !== askedTo);
  const recent = recentRoutes(ledger);
  const from =
    findById(sources, asked.fromId) ??
    recent.find(route => route.to === askedTo)?.from ??
    findById(sources, lastTransferFromId) ??
    findById(sources, recent[0]?.from.id) ??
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
