import { ALL_TIME, type DayRange, inRange } from './calendar';
import {
  type Entry,
  type EntryType,
  isTransfer,
  type MonthEntries,
  sliceByDate,
  typeOf,
} from './entries';
import { type Ledger, monthsIn } from './ledger';
import { memoise } from './memo';
import { foldText } from './text';

/** Each part narrows the result. An absent or empty one lets everything through. */
export interface EntryFilter {
  range?: DayRange;
  accountIds?: readonly string[];
  /** A transfer has no category, so this leaves transfers out. */
  categoryIds?: readonly string[];
  types?: readonly EntryType[];
  /** Found in notes, and in the account names of transfers, whatever the case and accents. */
  text?: string;
}

/** Whether it asks for anything beyond a range of days. */
export function isFiltered(filter: EntryFilter): boolean {
  const { accountIds = [], categoryIds = [], types = [], text = '' } = filter;
  return [accountIds, categoryIds, types, text.trim()].some(
    part => part.length > 0,
  );
}

const foldedNotes = memoise((entries: MonthEntries) =>
  entries.map(entry => foldText(entry.note)),
);

/** Folds the notes a month at a time, yielding the share that is done, so that a first search need not. */
export function* prepareSearch(ledger: Ledger): Generator<number, void, void> {
  const months = monthsIn(ledger).reverse();
  for (const [index, [, entries]] of months.entries()) {
    foldedNotes(entries);
    yield (index + 1) / months.length;
  }
}

function matcher({
  accountIds = [],
  categoryIds = [],
  types = [],
}: EntryFilter): (entry: Entry) => boolean {
  const hasAccount = (id: string): boolean =>
    accountIds.length === 0 || accountIds.includes(id);
  return entry => {
    if (types.length > 0 && !types.includes(typeOf(entry))) {
      return false;
    }
    return isTransfer(entry)
      ? categoryIds.length === 0 &&
          (hasAccount(entry.fromAccountId) || hasAccount(entry.toAccountId))
      : hasAccount(entry.accountId) &&
          (categoryIds.length === 0 || categoryIds.includes(entry.categoryId));
  };
}

/** Gives a month's matches, oldest first. */
export function monthSearch(
  ledger: Ledger,
  filter: EntryFilter,
): (entries: MonthEntries) => MonthEntries {
  const { range = ALL_TIME, accountIds, categoryIds, types } = filter;
  const matches = matcher(filter);
  const text = foldText(filter.text?.trim() ?? '');
  if (text === '') {
    const narrows = [accountIds, categoryIds, types].some(ids => ids?.length);
    return entries => {
      const inside = sliceByDate(entries, range);
      return narrows ? inside.filter(matches) : inside;
    };
  }
  const named = new Set(
    ledger.accounts
      .filter(account => foldText(account.name).includes(text))
      .map(account => account.id),
  );
  const namesAccount = (entry: Entry): boolean =>
    named.size > 0 &&
    isTransfer(entry) &&
    (named.has(entry.fromAccountId) || named.has(entry.toAccountId));
  return entries => {
    const notes = foldedNotes(entries);
    return entries.filter(
      (entry, index) =>
        (notes[index]?.includes(text) || namesAccount(entry)) &&
        inRange(entry.date, range) &&
        matches(entry),
    );
  };
}

/** Every match, oldest first. */
export function findEntries(ledger: Ledger, filter: EntryFilter = {}): Entry[] {
  const search = monthSearch(ledger, filter);
  const none: Entry[] = [];
  return none.concat(
    ...monthsIn(ledger, filter.range).map(([, entries]) => search(entries)),
  );
}

/** The newest matches, newest first. Older months are not looked at once there are enough. */
export function newestEntries(
  ledger: Ledger,
  filter: EntryFilter,
  limit: number,
): Entry[] {
  const search = monthSearch(ledger, filter);
  let found: Entry[] = [];
  for (const [, entries] of monthsIn(ledger, filter.range).reverse()) {
    if (found.length >= limit) {
      break;
    }
    found = found.concat([...search(entries)].reverse());
  }
  return found.slice(0, limit);
}
