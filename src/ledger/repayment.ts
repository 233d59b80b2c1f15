import { balanceOf } from './balances';
import { type MonthEntries, movementOn } from './entries';
import { absentMonthsIn, type Ledger, monthsIn } from './ledger';
import { memoise, remember } from './memo';
import { sum } from './money';
import type { Gaps } from './valuation';

/** In the account's own currency. */
export interface Repayment {
  /** What was owed at the start, plus all that was borrowed or charged since. */
  totalMinor: number;
  repaidMinor: number;
  /** From 0 to 100, rounded down so that 100 means settled. */
  percent: number;
  gaps: Gaps;
}

const inflows = memoise<MonthEntries, Map<string, number>>(() => new Map());

function paidIn(entries: MonthEntries, accountId: string): number {
  return remember(inflows(entries), accountId, () =>
    sum(entries.map(entry => Math.max(movementOn(entry, accountId), 0))),
  );
}

/** How far a debt or loan is paid back; null if nothing was ever owed. */
export function repaymentOf(
  ledger: Ledger,
  accountId: string,
): Repayment | null {
  const paidMinor = sum(
    monthsIn(ledger).map(([, entries]) => paidIn(entries, accountId)),
  );
  const totalMinor = paidMinor - balanceOf(ledger, accountId);
  if (totalMinor <= 0) {
    return null;
  }
  const repaidMinor = Math.min(paidMinor, totalMinor);
  return {
    totalMinor,
    repaidMinor,
    percent: Number((BigInt(repaidMinor) * BigInt(100)) / BigInt(totalMinor)),
    gaps: {
      missingRates: [],
      unreadableMonths: absentMonthsIn(ledger, 'unreadable'),
    },
  };
}
