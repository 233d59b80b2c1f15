import type * as z from 'zod';
import { monthOf } from './calendar';
import { type Applied, applyChange, type Change, writtenTo } from './changes';
import { isTransfer } from './entries';
import {
  budgetFault,
  type CapacityProblem,
  capacityProblem,
  entryFault,
  type Fault,
  isAccountInUse,
  isCategoryInUse,
  rateFault,
  type ReferenceProblem,
  ruleFault,
} from './integrity';
import { feeOf, findById, type Ledger } from './ledger';
import {
  accountSchema,
  budgetSchema,
  categorySchema,
  exchangeRateSchema,
  type FieldProblem,
  fieldProblemOf,
  recurringRuleSchema,
  settingsSchema,
  transactionSchema,
  transferSchema,
} from './schema';

export type RefusalReason =
  | FieldProblem
  | ReferenceProblem
  | CapacityProblem
  | 'accountInUse'
  | 'currencyFixed'
  | 'categoryInUse'
  | 'monthUnreadable';

/** A change that would break the ledger's rules. Trying it again does not help. */
export class ChangeRefused extends Error {
  constructor(readonly reason: RefusalReason) {
    super(reason);
  }
}

function checkRecord(
  schema: z.ZodType,
  record: unknown,
  fault: () => Fault | null = () => null,
): void {
  const { error } = schema.safeParse(record);
  const reason = error
    ? fieldProblemOf(error.issues[0]?.message)
    : fault()?.problem;
  if (reason) {
    throw new ChangeRefused(reason);
  }
}

function checkWritten(after: Ledger, change: Change): void {
  checkRecord(settingsSchema, after.settings);
  writtenTo(change, 'accounts').forEach(account =>
    checkRecord(accountSchema, account),
  );
  writtenTo(change, 'categories').forEach(category =>
    checkRecord(categorySchema, category),
  );
  writtenTo(change, 'budgets').forEach(budget =>
    checkRecord(budgetSchema, budget, () => budgetFault(after, budget)),
  );
  writtenTo(change, 'recurringRules').forEach(rule =>
    checkRecord(recurringRuleSchema, rule, () => ruleFault(after, rule)),
  );
  writtenTo(change, 'exchangeRates').forEach(rate =>
    checkRecord(exchangeRateSchema, rate, () => rateFault(rate)),
  );
  for (const entry of writtenTo(change, 'entries')) {
    checkRecord(
      isTransfer(entry) ? transferSchema : transactionSchema,
      entry,
      () => entryFault(after, entry),
    );
    if (after.absentMonths[monthOf(entry.date)]) {
      throw new ChangeRefused('monthUnreadable');
    }
  }
}

/** What referred to the old version of a record must still hold. */
function checkDisplaced(
  before: Ledger,
  { ledger: after, undo }: Applied,
): void {
  for (const old of writtenTo(undo, 'accounts')) {
    const account = findById(after.accounts, old.id);
    if (account?.currency !== old.currency && isAccountInUse(after, old.id)) {
      throw new ChangeRefused(account ? 'currencyFixed' : 'accountInUse');
    }
  }
  for (const old of writtenTo(undo, 'categories')) {
    if (
      findById(after.categories, old.id)?.kind !== old.kind &&
      isCategoryInUse(after, old.id)
    ) {
      throw new ChangeRefused('categoryInUse');
    }
  }
  for (const old of writtenTo(undo, 'entries').filter(isTransfer)) {
    const fee = feeOf(before, old) && feeOf(after, old);
    const fault = fee && entryFault(after, fee);
    if (fault) {
      throw new ChangeRefused(fault.problem);
    }
  }
}

/** Applies a change, or throws `ChangeRefused`. Every change from a screen passes through here. */
export function applyCheckedChange(ledger: Ledger, change: Change): Applied {
  const applied = applyChange(ledger, change);
  checkWritten(applied.ledger, change);
  checkDisplaced(ledger, applied);
  const problem = capacityProblem(applied.ledger);
  if (problem) {
    throw new ChangeRefused(problem);
  }
  return applied;
}
