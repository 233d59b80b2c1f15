import { type Balances, balancesOn } from './balances';
import { addToDay, type Day, type DayRange } from './calendar';
import { isTransfer, movementOn, sliceByDate } from './entries';
import { type Ledger, monthsIn } from './ledger';

/** In the account's own currency, transfers included. */
export interface AccountFlow {
  accountId: string;
  openingMinor: number;
  inMinor: number;
  outMinor: number;
  closingMinor: number;
}

/** Balances as a day begins. */
export function balancesBefore(ledger: Ledger, day: Day): Balances {
  return balancesOn(ledger, addToDay(day, -1));
}

/** What each account started with, took in, paid out and ended with. */
export function accountFlows(ledger: Ledger, range: DayRange): AccountFlow[] {
  const closing = balancesOn(ledger, range.to);
  const flows = new Map<string, AccountFlow>();
  for (const [accountId, openingMinor] of balancesBefore(ledger, range.from)) {
    flows.set(accountId, {
      accountId,
      openingMinor,
      inMinor: 0,
      outMinor: 0,
      closingMinor: closing.get(accountId) ?? 0,
    });
  }
  for (const [, entries] of monthsIn(ledger, range)) {
    for (const entry of sliceByDate(entries, range)) {
      const accountIds = isTransfer(entry)
        ? [entry.fromAccountId, entry.toAccountId]
        : [entry.accountId];
      for (const accountId of accountIds) {
        const minor = movementOn(entry, accountId);
        const flow = flows.get(accountId);
        if (flow) {
          flow[minor > 0 ? 'inMinor' : 'outMinor'] += Math.abs(minor);
        }
      }
    }
  }
  return [...flows.values()];
}
