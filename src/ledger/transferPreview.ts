import { balanceOf } from './balances';
import { type Entry, movementOn } from './entries';
import type { Ledger } from './ledger';
import { sum } from './money';
import type { Account, AccountType } from './schema';
import { canBePaidOff } from './transferRoute';

const NEVER_OVERDRAWN: readonly AccountType[] = ['cash', 'wallet', 'savings'];

/** A transfer while it is typed. An amount that is missing is zero. */
export interface TransferSketch {
  from: Account | undefined;
  to: Account | undefined;
  amountMinor: number;
  toAmountMinor: number;
  feeMinor: number;
}

export interface BalanceChange {
  now: number;
  after: number;
}

export interface TransferPreview {
  from: BalanceChange | null;
  to: BalanceChange | null;
  /** It takes cash, a wallet or savings below zero. */
  overdraws: boolean;
  /** All that the source holds, less the fee; zero if nothing is left. */
  emptyingMinor: number;
  /** What is owed on the destination; zero if nothing is. */
  owedMinor: number;
}

/** What a transfer would do. `replaced` are the stored entries that saving it takes the place of. */
export function previewTransfer(
  ledger: Ledger,
  { from, to, amountMinor, toAmountMinor, feeMinor }: TransferSketch,
  replaced: readonly Entry[],
): TransferPreview {
  const without = ({ id }: Account): number =>
    balanceOf(ledger, id) - sum(replaced.map(entry => movementOn(entry, id)));
  const possible = from?.id !== to?.id;
  const change = (account: Account, movement: number): BalanceChange => {
    const now = balanceOf(ledger, account.id);
    return { now, after: possible ? without(account) + movement : now };
  };
  const source = from ? change(from, -amountMinor - feeMinor) : null;
  return {
    from: source,
    to: to ? change(to, toAmountMinor) : null,
    overdraws:
      from !== undefined &&
      source !== null &&
      NEVER_OVERDRAWN.includes(from.type) &&
      source.after < Math.min(0, source.now),
    emptyingMinor: from && possible ? Math.max(0, without(from) - feeMinor) : 0,
    owedMinor:
      to && possible && canBePaidOff(to) ? Math.max(0, -without(to)) : 0,
  };
}
