import { monthOf } from './calendar';
import { type Entry, isTransfer } from './entries';
import {
  feeOf,
  findById,
  type Ledger,
  monthsIn,
  monthSummaries,
} from './ledger';
import { memoise } from './memo';
import { sum } from './money';
import { endsBeforeStart } from './scheduleDates';
import type {
  Budget,
  CategoryKind,
  ExchangeRate,
  RecurringRule,
  Transaction,
} from './schema';

export const MAX_ENTRIES = 300_000;

export type ReferenceProblem =
  | 'missingReference'
  | 'wrongKind'
  | 'sameAccount'
  | 'unequalAmounts'
  | 'feeMismatch'
  | 'repeated'
  | 'endsBeforeStart'
  | 'sameCurrency';

/** What is wrong between a well-formed record and the rest of the ledger. */
export interface Fault {
  field: string;
  problem: ReferenceProblem;
}

function accountFault(ledger: Ledger, field: string, id: string): Fault | null {
  return findById(ledger.accounts, id)
    ? null
    : { field, problem: 'missingReference' };
}

function categoryFault(
  ledger: Ledger,
  id: string,
  kind: CategoryKind,
  field = 'categoryId',
): Fault | null {
  const category = findById(ledger.categories, id);
  if (!category) {
    return { field, problem: 'missingReference' };
  }
  return category.kind === kind ? null : { field, problem: 'wrongKind' };
}

function routeFault(
  ledger: Ledger,
  fromId: string,
  {
    toAccountId,
    amountMinor,
    toAmountMinor,
  }: { toAccountId: string; amountMinor: number; toAmountMinor: number },
): Fault | null {
  const [from, to] = [
    findById(ledger.accounts, fromId),
    findById(ledger.accounts, toAccountId),
  ];
  if (!to || from === to) {
    return {
      field: 'toAccountId',
      problem: to ? 'sameAccount' : 'missingReference',
    };
  }
  return from?.currency === to.currency && amountMinor !== toAmountMinor
    ? { field: 'toAmountMinor', problem: 'unequalAmounts' }
    : null;
}

function feeFault(ledger: Ledger, fee: Transaction): Fault | null {
  const transfer = findById(
    ledger.months[monthOf(fee.date)] ?? [],
    fee.transferId,
  );
  if (!transfer || !isTransfer(transfer)) {
    return { field: 'transferId', problem: 'missingReference' };
  }
  if (feeOf(ledger, transfer)?.id !== fee.id) {
    return { field: 'transferId', problem: 'repeated' };
  }
  const belongs =
    fee.kind === 'expense' &&
    fee.accountId === transfer.fromAccountId &&
    fee.date === transfer.date;
  return belongs ? null : { field: 'transferId', problem: 'feeMismatch' };
}

/** Each of these takes a record that the ledger already holds. */
export function entryFault(ledger: Ledger, entry: Entry): Fault | null {
  if (isTransfer(entry)) {
    return (
      accountFault(ledger, 'fromAccountId', entry.fromAccountId) ??
      routeFault(ledger, entry.fromAccountId, entry)
    );
  }
  return (
    accountFault(ledger, 'accountId', entry.accountId) ??
    categoryFault(ledger, entry.categoryId, entry.kind) ??
    (entry.transferId === null ? null : feeFault(ledger, entry))
  );
}

const budgetsBySlot = memoise(
  (budgets: readonly Budget[]) =>
    new Map(
      budgets.map(budget => [budget.month + budget.categoryId, budget.id]),
    ),
);

export function budgetFault(ledger: Ledger, budget: Budget): Fault | null {
  const slots = budgetsBySlot(ledger.budgets);
  const shared =
    slots.size < ledger.budgets.length &&
    ledger.budgets.some(
      other =>
        other.id !== budget.id &&
        other.month === budget.month &&
        other.categoryId === budget.categoryId,
    );
  return shared
    ? { field: 'month', problem: 'repeated' }
    : categoryFault(ledger, budget.categoryId, 'expense');
}

export function ruleFault(ledger: Ledger, rule: RecurringRule): Fault | null {
  if (endsBeforeStart(rule)) {
    return { field: 'endDate', problem: 'endsBeforeStart' };
  }
  return (
    accountFault(ledger, 'accountId', rule.accountId) ??
    (rule.kind === 'transfer'
      ? (routeFault(ledger, rule.accountId, rule) ??
        (rule.fee &&
          categoryFault(
            ledger,
            rule.fee.categoryId,
            'expense',
            'fee.categoryId',
          )))
      : categoryFault(ledger, rule.categoryId, rule.kind))
  );
}

export function rateFault(rate: ExchangeRate): Fault | null {
  return rate.currency === rate.base
    ? { field: 'currency', problem: 'sameCurrency' }
    : null;
}

export type CapacityProblem = 'tooManyEntries' | 'sumsTooLarge';

/** Keeps a ledger small enough to be restored, and every sum in it exact. */
export function capacityProblem(ledger: Ledger): CapacityProblem | null {
  const summaries = monthSummaries(ledger).map(([, summary]) => summary);
  if (
    sum(summaries.map(summary => summary.transactions + summary.transfers)) >
    MAX_ENTRIES
  ) {
    return 'tooManyEntries';
  }
  const openings = sum(
    ledger.accounts.map(account => Math.abs(account.openingBalanceMinor)),
  );
  return Number.isSafeInteger(
    openings + sum(summaries.map(summary => summary.volume)),
  )
    ? null
    : 'sumsTooLarge';
}

/** An account in use cannot be deleted, and its currency is fixed. */
export function isAccountInUse(ledger: Ledger, id: string): boolean {
  return (
    ledger.recurringRules.some(
      rule =>
        rule.accountId === id ||
        (rule.kind === 'transfer' && rule.toAccountId === id),
    ) ||
    monthSummaries(ledger).some(([, { net }]) =>
      net.some(([accountId]) => accountId === id),
    )
  );
}

/** A month that is not in memory may use any category. */
export function isCategoryInUse(ledger: Ledger, id: string): boolean {
  return (
    Object.keys(ledger.absentMonths).length > 0 ||
    ledger.budgets.some(budget => budget.categoryId === id) ||
    ledger.recurringRules.some(
      rule =>
        (rule.kind === 'transfer' ? rule.fee?.categoryId : rule.categoryId) ===
        id,
    ) ||
    monthsIn(ledger).some(([, entries]) =>
      entries.some(entry => !isTransfer(entry) && entry.categoryId === id),
    )
  );
}
