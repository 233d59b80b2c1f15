import type { Day } from './calendar';
import type { Entry } from './entries';
import { feeExpense } from './fees';
import type { RecurringRule, Transfer } from './schema';

/** What one period posts differently from its rule. */
export interface PeriodEdits {
  amountMinor?: number;
  toAmountMinor?: number;
  /** Zero drops the rule's fee this once. */
  feeMinor?: number;
  note?: string;
}

/** A period always has the same id, so that saving it again cannot double it. */
export function postingId(ruleId: string, date: Day): string {
  return `${ruleId}-${date}`;
}

/** The entries of one period: a transaction, or a transfer and its fee. */
export function postingsOf(
  rule: RecurringRule,
  date: Day,
  now: string,
  edits: PeriodEdits = {},
): Entry[] {
  const shared = {
    id: postingId(rule.id, date),
    amountMinor: edits.amountMinor ?? rule.amountMinor,
    date,
    note: edits.note ?? rule.name,
    recurringId: rule.id,
    createdAt: now,
  };
  if (rule.kind !== 'transfer') {
    const { kind, accountId, categoryId } = rule;
    return [
      {
        ...shared,
        kind,
        accountId,
        categoryId,
        receiptImagePath: null,
        transferId: null,
        updatedAt: now,
      },
    ];
  }
  const transfer: Transfer = {
    ...shared,
    fromAccountId: rule.accountId,
    toAccountId: rule.toAccountId,
    toAmountMinor: edits.toAmountMinor ?? rule.toAmountMinor,
  };
  const fee = rule.fee && {
    ...rule.fee,
    amountMinor: edits.feeMinor ?? rule.fee.amountMinor,
  };
  return fee && fee.amountMinor > 0
    ? [transfer, feeExpense(transfer, fee)]
    : [transfer];
}
