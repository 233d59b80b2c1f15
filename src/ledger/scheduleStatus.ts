import { addToDay, type Day, monthOf } from './calendar';
import { currencyOf, getById, type Ledger } from './ledger';
import { countOpenDates, nextDate, openDates } from './scheduleDates';
import type { Account, RecurringRule } from './schema';
import { compareText } from './text';

export type RuleStatus = { rule: RecurringRule } & (
  | { state: 'ended' }
  | { state: 'paused' }
  | { state: 'archived'; account: Account }
  | { state: 'upcoming'; date: Day }
  /** `count` periods wait for the user, the oldest on `date`. */
  | { state: 'due'; date: Day; count: number; unreadable: boolean }
);

export type DueStatus = Extract<RuleStatus, { state: 'due' }>;

const STATE_ORDER = ['due', 'upcoming', 'archived', 'paused', 'ended'];

export function crossesCurrencies(
  ledger: Ledger,
  rule: RecurringRule,
): boolean {
  return (
    rule.kind === 'transfer' &&
    currencyOf(ledger, rule.accountId) !== currencyOf(ledger, rule.toAccountId)
  );
}

/** What arrives in another currency differs each time, so such a transfer always asks. */
export function postsItself(ledger: Ledger, rule: RecurringRule): boolean {
  return rule.autoPost && !crossesCurrencies(ledger, rule);
}

export function isUnreadable(ledger: Ledger, date: Day): boolean {
  return ledger.absentMonths[monthOf(date)]?.reason === 'unreadable';
}

export function archivedAccountOf(
  ledger: Ledger,
  rule: RecurringRule,
): Account | undefined {
  return [
    rule.accountId,
    ...(rule.kind === 'transfer' ? [rule.toAccountId] : []),
  ]
    .map(id => getById(ledger.accounts, id))
    .find(account => account.archived);
}

export function statusOf(
  ledger: Ledger,
  rule: RecurringRule,
  today: Day,
): RuleStatus {
  const date = nextDate(rule);
  const account = archivedAccountOf(ledger, rule);
  if (date === null) {
    return { rule, state: 'ended' };
  }
  if (account) {
    return { rule, state: 'archived', account };
  }
  if (!rule.active) {
    return { rule, state: 'paused' };
  }
  const count = countOpenDates(rule, today);
  const unreadable = isUnreadable(ledger, date);
  return count > 0 && (unreadable || !postsItself(ledger, rule))
    ? { rule, state: 'due', date, count, unreadable }
    : { rule, state: 'upcoming', date };
}

/** Every rule: those that wait for the user, then the coming ones by date, then the idle. */
export function ruleStatuses(ledger: Ledger, today: Day): RuleStatus[] {
  const dateOf = (status: RuleStatus): Day =>
    'date' in status ? status.date : '';
  return ledger.recurringRules
    .map(rule => statusOf(ledger, rule, today))
    .sort(
      (a, b) =>
        STATE_ORDER.indexOf(a.state) - STATE_ORDER.indexOf(b.state) ||
        compareText(dateOf(a), dateOf(b)) ||
        compareText(a.rule.name, b.rule.name),
    );
}

/** The running rules that pay money out, soonest first. Income joins them while it waits for the user. */
export function nextBills(ledger: Ledger, today: Day): RuleStatus[] {
  return ruleStatuses(ledger, today).filter(
    ({ state, rule }) =>
      state === 'due' || (state === 'upcoming' && rule.kind !== 'income'),
  );
}

/** The days, from today to a year ahead, on which a bill falls due or income needs confirming. */
export function reminderDays(ledger: Ledger, today: Day): Day[] {
  const horizon = addToDay(today, 1, 'year');
  const days = ruleStatuses(ledger, today)
    .filter(({ state }) => state === 'due' || state === 'upcoming')
    .filter(({ rule }) => rule.kind !== 'income' || !rule.autoPost)
    .flatMap(({ rule }) => openDates(rule, horizon));
  return [...new Set(days)].filter(day => day >= today).sort();
}
