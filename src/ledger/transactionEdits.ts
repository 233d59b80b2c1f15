import type { Change } from './changes';
import { type Entry, isTransfer } from './entries';
import { findById, type Ledger, monthsIn } from './ledger';
import type { Category, CategoryKind, Transaction } from './schema';
import { feeOfEntry } from './transferEdits';

/** Enough entries to show a habit, and few enough to read at once. */
const RECENT_ENTRIES = 500;

export type TransactionDraft = Omit<
  Transaction,
  'recurringId' | 'transferId' | 'createdAt' | 'updatedAt'
>;

export function addTransaction(draft: TransactionDraft, now: string): Change {
  const stamps = { createdAt: now, updatedAt: now };
  return {
    add: {
      entries: [{ ...draft, ...stamps, recurringId: null, transferId: null }],
    },
    device: { lastAccountId: draft.accountId },
  };
}

/** Puts a transaction in the place of a stored entry. If that was a transfer, its fee goes. */
export function editTransaction(
  ledger: Ledger,
  stored: Entry,
  draft: TransactionDraft,
  now: string,
): Change {
  const { createdAt, recurringId } = stored;
  const fee = feeOfEntry(ledger, stored);
  return {
    update: {
      entries: [
        { ...draft, createdAt, recurringId, transferId: null, updatedAt: now },
      ],
    },
    remove: { entries: fee ? [fee] : [] },
  };
}

/** The account that a new transaction opens with. */
export function usualAccountId(
  ledger: Ledger,
  askedId: string | undefined,
): string | null {
  const open = ledger.accounts.filter(account => !account.archived);
  const account =
    findById(open, askedId) ??
    findById(open, ledger.device.lastAccountId) ??
    // A restore brings the entries, but not what the device remembered.
    findById(open, latestTyped(ledger)[0]?.accountId) ??
    open[0];
  return account?.id ?? null;
}

/** Newest first. */
export function latestEntries(ledger: Ledger): Entry[] {
  const latest: Entry[] = [];
  for (const [, entries] of monthsIn(ledger).reverse()) {
    if (latest.length >= RECENT_ENTRIES) {
      break;
    }
    latest.push(...entries.slice(latest.length - RECENT_ENTRIES).reverse());
  }
  return latest;
}

/** Neither posted by a rule nor a fee. */
function latestTyped(ledger: Ledger): Transaction[] {
  return latestEntries(ledger).flatMap(entry =>
    isTransfer(entry) || entry.recurringId || entry.transferId ? [] : entry,
  );
}

/** The categories last used by hand, newest first, filled up with others. */
export function recentCategories(
  ledger: Ledger,
  kind: CategoryKind,
  count: number,
): Category[] {
  const offered = ledger.categories.filter(
    category => category.kind === kind && !category.archived,
  );
  const used = latestTyped(ledger).flatMap(
    entry => findById(offered, entry.categoryId) ?? [],
  );
  return [...new Set([...used, ...offered])].slice(0, count);
}
