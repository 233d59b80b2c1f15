import type { Day } from './calendar';
import type { Change } from './changes';
import type { Entry } from './entries';
import { findById, type Ledger } from './ledger';
import { dateAfter, firstDateFrom, nextDate, openDates } from './scheduleDates';
import { type PeriodEdits, postingsOf } from './schedulePostings';
import { archivedAccountOf, isUnreadable, postsItself } from './scheduleStatus';
import type { RecurringRule } from './schema';

/** The user's calendar day, and the instant that new entries are stamped with. */
export interface Moment {
  today: Day;
  now: string;
}

/** A rule moved on, with the entries that must be saved in the same commit. */
export interface Advance {
  rule: RecurringRule;
  entries: Entry[];
}

/** One period of one rule. */
export interface RulePeriod {
  ruleId: string;
  date: Day;
}

/** Drops the periods before today. It never moves back, so a clock set back repeats nothing. */
function continuedFromToday(rule: RecurringRule, today: Day): RecurringRule {
  const date = nextDate(rule);
  return date !== null && date < today
    ? { ...rule, nextDue: firstDateFrom(rule, today) }
    : rule;
}

/** Posts what a rule has missed. It stops short of a month that cannot be read. */
export function caughtUp(
  ledger: Ledger,
  rule: RecurringRule,
  { today, now }: Moment,
): Advance {
  if (rule.active && archivedAccountOf(ledger, rule)) {
    return { rule: continuedFromToday(rule, today), entries: [] };
  }
  const missed =
    rule.active && postsItself(ledger, rule) ? openDates(rule, today) : [];
  const blocked = missed.findIndex(date => isUnreadable(ledger, date));
  const dates = blocked < 0 ? missed : missed.slice(0, blocked);
  const last = dates[dates.length - 1];
  return {
    rule: last ? { ...rule, nextDue: dateAfter(rule, last) } : rule,
    entries: dates.flatMap(date => postingsOf(rule, date, now)),
  };
}

function changeOf(advances: readonly Advance[]): Change {
  return {
    add: { entries: advances.flatMap(({ entries }) => entries) },
    update: { recurringRules: advances.map(({ rule }) => rule) },
  };
}

/** Brings every rule up to today; null if there is nothing to do. */
export function catchUp(ledger: Ledger, moment: Moment): Change | null {
  const advances = ledger.recurringRules.flatMap(rule => {
    const advance = caughtUp(ledger, rule, moment);
    return advance.rule === rule ? [] : [advance];
  });
  return advances.length > 0 ? changeOf(advances) : null;
}

/** Null unless the period is the rule's next, so that a second tap or a retry does nothing. */
function settle(
  ledger: Ledger,
  { ruleId, date }: RulePeriod,
  entriesOf: (rule: RecurringRule) => Entry[],
): Change | null {
  const rule = findById(ledger.recurringRules, ruleId);
  if (!rule || nextDate(rule) !== date) {
    return null;
  }
  const moved = { ...rule, nextDue: dateAfter(rule, date) };
  return changeOf([{ rule: moved, entries: entriesOf(rule) }]);
}

/** Posts one period on its own date. */
export function confirmPeriod(
  ledger: Ledger,
  period: RulePeriod,
  now: string,
  edits?: PeriodEdits,
): Change | null {
  return settle(ledger, period, rule =>
    postingsOf(rule, period.date, now, edits),
  );
}

export function skipPeriod(ledger: Ledger, period: RulePeriod): Change | null {
  return settle(ledger, period, () => []);
}

/** Pauses a rule, or resumes it from today. */
export function setRuleActive(
  ledger: Ledger,
  ruleId: string,
  active: boolean,
  moment: Moment,
): Change | null {
  const rule = findById(ledger.recurringRules, ruleId);
  if (!rule || rule.active === active) {
    return null;
  }
  const resumed = active ? continuedFromToday(rule, moment.today) : rule;
  return changeOf([caughtUp(ledger, { ...resumed, active }, moment)]);
}

/** An account's rules as they must be saved with its return from the archive: without the time between. */
export function rulesAfterArchive(
  ledger: Ledger,
  accountId: string,
  today: Day,
): RecurringRule[] {
  return ledger.recurringRules
    .filter(rule => archivedAccountOf(ledger, rule)?.id === accountId)
    .map(rule => continuedFromToday(rule, today));
}
