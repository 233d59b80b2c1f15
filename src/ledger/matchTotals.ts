import { ALL_TIME, type Month } from './calendar';
import type { MonthEntries } from './entries';
import { type Ledger, monthsIn } from './ledger';
import { type EntryFilter, monthSearch } from './search';
import { prepareTotals, type Totals, totalsOf } from './totals';

export interface MatchTotals extends Totals {
  /** Every match, with the transfers and those that lack a rate, which no sum includes. */
  count: number;
}

/** Adds up a filter's matches as the overview would, a month at a time, yielding the share that is done. */
export function* addUpMatches(
  ledger: Ledger,
  filter: EntryFilter,
): Generator<number, MatchTotals, void> {
  const { range = ALL_TIME } = filter;
  const search = monthSearch(ledger, filter);
  const searched = monthsIn(ledger, range);
  const months: Record<Month, MonthEntries> = {};
  let count = 0;
  for (const [index, [month, entries]] of searched.entries()) {
    const matches = search(entries);
    prepareTotals(matches);
    months[month] = matches;
    count += matches.length;
    yield (index + 1) / searched.length;
  }
  return { ...totalsOf({ ...ledger, months }, { range }), count };
}
