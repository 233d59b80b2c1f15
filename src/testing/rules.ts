import type { Day } from '../ledger/calendar';
import type { Change } from '../ledger/changes';
import { applyCheckedChange } from '../ledger/checkedChange';
import type { Entry } from '../ledger/entries';
import { type Ledger, monthsIn } from '../ledger/ledger';
import type { Moment } from '../ledger/schedule';
import type { BillRule, RecurringRule, TransferRule } from '../ledger/schema';
import { ledgerWith } from './records';

/** 800.00 of rent from the bank each month, posted automatically. */
export function billRule(
  startDate: Day,
  fields: Partial<BillRule> = {},
): BillRule {
  return {
    id: 'bill',
    name: 'Rent',
    kind: 'expense',
    amountMinor: 80000,
    accountId: 'bank',
    categoryId: 'rent',
    frequency: 'monthly',
    startDate,
    endDate: null,
    nextDue: startDate,
    autoPost: true,
    active: true,
    ...fields,
  };
}

/** 100.00 from the bank to savings each month, posted automatically. */
export function transferRule(
  startDate: Day,
  fields: Partial<TransferRule> = {},
): TransferRule {
  return {
    ...billRule(startDate),
    id: 'saving',
    name: 'Saving',
    kind: 'transfer',
    amountMinor: 10000,
    categoryId: null,
    toAccountId: 'savings',
    toAmountMinor: 10000,
    fee: null,
    ...fields,
  };
}

export function withRules(...recurringRules: RecurringRule[]): Ledger {
  return ledgerWith([], { recurringRules });
}

export function on(today: Day): Moment {
  return { today, now: `${today}T09:00:00.000Z` };
}

/** The ledger after each plan in turn, checked as a save checks it. */
export function after(
  ledger: Ledger,
  ...plans: ((ledger: Ledger) => Change | null)[]
): Ledger {
  return plans.reduce(
    (current, plan) => applyCheckedChange(current, plan(current) ?? {}).ledger,
    ledger,
  );
}

export function entriesOf(ledger: Ledger): Entry[] {
  return monthsIn(ledger).flatMap(([, entries]) => entries);
}

export function datesOf(ledger: Ledger): Day[] {
  return entriesOf(ledger).map(entry => entry.date);
}
