import { type Balances, balancesOn } from './balances';
import { addToDay, type Day, type DayRange } from './calendar';
import { movementOn, sliceByDate } from './entries';
import { type Ledger, monthsIn } from './ledger';

/** In the account's own currency, transfers included. */
export interface AccountFlow {
  openingMinor: number;
  inMinor: number;
  outMinor: number;
  closingMinor: number;
}

/** Balances as a day begins. */
export function balancesBefore(ledger: Ledger, day: Day): Balances {
  return balancesOn(ledger, addToDay(day, -1));
}

/** What an account started with, took in, paid out and ended with. */
export function flowOf(
  ledger: Ledger,
  accountId: string,
  range: DayRange,
): AccountFlow {
  let [inMinor, outMinor] = [0, 0];
  for (const [, entries] of monthsIn(ledger, range)) {
    for (const entry of sliceByDate(entries, range)) {
      const minor = movementOn(entry, accountId);
      inMinor += Math.max(minor, 0);
      outMinor += Math.max(-minor, 0);
    }
  }
  return {
    openingMinor: balancesBefore(ledger, range.from).get(accountId) ?? 0,
    inMinor,
    outMinor,
    closingMinor: balancesOn(ledger, range.to).get(accountId) ?? 0,
  };
}
