import { addToDay, type Day } from './calendar';
import type { Change } from './changes';
import { findById, findEntry, type Ledger, monthsIn } from './ledger';
import { caughtUp, type Moment } from './schedule';
import {
  countOpenDates,
  dateAfter,
  firstDateFrom,
  lastSettledDate,
  laterDay,
  nextDate,
  type Schedule,
  type Timing,
} from './scheduleDates';
import { postingId, postingsOf } from './schedulePostings';
import type { BillRule, RecurringRule, TransferRule } from './schema';

type Progress = 'nextDue' | 'active';

/** A rule as a form describes it. The engine keeps track of its progress. */
export type RuleDraft = Omit<BillRule, Progress> | Omit<TransferRule, Progress>;

/** A new rule begins at its start. A changed or revived schedule continues from today. */
function scheduleFor(
  ledger: Ledger,
  timing: Timing,
  stored: RecurringRule | undefined,
  today: Day,
): Schedule {
  if (!stored) {
    return { ...timing, nextDue: timing.startDate };
  }
  const keepsDates =
    timing.frequency === stored.frequency &&
    timing.startDate === stored.startDate;
  if (keepsDates && (nextDate(stored) || timing.endDate === stored.endDate)) {
    return { ...timing, nextDue: stored.nextDue };
  }
  // What was settled today, or before the clock was set back, must not come up again.
  const settled = lastSettledDate(stored);
  const from = settled ? laterDay(today, addToDay(settled, 1)) : today;
  let nextDue = firstDateFrom(timing, from);
  while (findEntry(ledger, postingId(stored.id, nextDue))) {
    nextDue = dateAfter(timing, nextDue);
  }
  return { ...timing, nextDue };
}

export interface Outlook {
  /** Periods up to today, which saving posts or puts up to confirm. */
  count: number;
  /** The first open date, past or future; null if there is none before the end. */
  first: Day | null;
}

/** What saving a rule with this timing would set going. */
export function outlookOf(
  ledger: Ledger,
  timing: Timing,
  ruleId: string | undefined,
  today: Day,
): Outlook {
  const stored = findById(ledger.recurringRules, ruleId);
  const schedule = scheduleFor(ledger, timing, stored, today);
  return { count: countOpenDates(schedule, today), first: nextDate(schedule) };
}

/**
 * Saves a new or edited rule together with what it has to post. `first` is for a
 * rule made from an entry just typed: that entry needs no confirming and keeps its note.
 */
export function saveRule(
  ledger: Ledger,
  draft: RuleDraft,
  moment: Moment,
  first?: { note: string },
): Change {
  const stored = findById(ledger.recurringRules, draft.id);
  const { nextDue } = scheduleFor(ledger, draft, stored, moment.today);
  const saved = { ...draft, nextDue, active: stored?.active ?? true };
  const postsFirst = first && !stored && nextDue <= moment.today;
  const { rule, entries } = caughtUp(
    ledger,
    postsFirst ? { ...saved, nextDue: dateAfter(saved, nextDue) } : saved,
    moment,
  );
  const typed = postsFirst ? postingsOf(saved, nextDue, moment.now, first) : [];
  return { add: { recurringRules: [rule], entries: [...typed, ...entries] } };
}

/** Removes a rule. What it posted stays, as ordinary entries. */
export function deleteRule(ledger: Ledger, ruleId: string): Change | null {
  const rule = findById(ledger.recurringRules, ruleId);
  if (!rule) {
    return null;
  }
  const entries = monthsIn(ledger).flatMap(([, month]) =>
    month
      .filter(entry => entry.recurringId === ruleId)
      .map(entry => ({ ...entry, recurringId: null })),
  );
  return { remove: { recurringRules: [rule] }, update: { entries } };
}
