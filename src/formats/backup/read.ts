import type { Month } from '../../ledger/calendar';
import {
  compareEntries,
  type Entry,
  groupByMonth,
  summarise,
} from '../../ledger/entries';
import { MAX_ENTRIES } from '../../ledger/integrity';
import { createLedger, type Ledger, type Tables } from '../../ledger/ledger';
import {
  categorySchema,
  type RecurringRule,
  recurringRuleSchema,
  type Transaction,
} from '../../ledger/schema';
import { inBatches, type Steps, stretch } from '../steps';
import type { BackupDocument } from './document';
import { flawOf, parseList } from './lists';
import { photoIn } from './receipts';
import { checkReferences } from './references';
import { BackupRefused } from './refusal';
import {
  fileAccountSchema,
  fileBudgetSchema,
  fileRateSchema,
  fileTransactionSchema,
  fileTransferSchema,
  type Outline,
  outlineSchema,
} from './schemas';

/** A file's contents, checked in full. */
export interface Backup {
  exportedAt: string;
  ledger: Ledger;
  /** In base64, by the path that entries give. A path is the file's own text: not yet safe to write to. */
  photos: ReadonlyMap<string, string>;
  /** Entries whose photo the file lacks. Their paths are cleared. */
  missingPhotos: number;
  /** Months that could not be read when the file was made. */
  missingMonths: Month[];
}

function outlineOf(file: BackupDocument): Outline {
  const result = outlineSchema.safeParse(file);
  if (!result.success) {
    throw new BackupRefused({ record: null, ...flawOf(result.error) });
  }
  const { transactions, transfers } = result.data;
  if (transactions.length + transfers.length > MAX_ENTRIES) {
    throw new BackupRefused('tooManyEntries');
  }
  return result.data;
}

function* parseTables(outline: Outline): Steps<Tables> {
  const base = outline.settings.baseCurrency;
  const rates = yield* parseList(
    'exchangeRates',
    outline.exchangeRates,
    fileRateSchema(base),
  );
  return {
    accounts: yield* parseList('accounts', outline.accounts, fileAccountSchema),
    categories: yield* parseList(
      'categories',
      outline.categories,
      categorySchema,
    ),
    budgets: yield* parseList(
      'budgets',
      outline.budgets,
      fileBudgetSchema(base),
    ),
    recurringRules: yield* parseList(
      'recurringRules',
      outline.recurringRules,
      recurringRuleSchema,
    ),
    // A table of rates often lists its own base, at 1, which says nothing.
    exchangeRates: rates.filter(
      rate => rate.currency !== rate.base || Number(rate.ratePerBase) !== 1,
    ),
  };
}

// The next two change records in place: they are fresh copies that no ledger holds yet.

function forgetGoneRules(
  entries: Entry[],
  rules: readonly RecurringRule[],
): void {
  const ids = new Set(rules.map(rule => rule.id));
  for (const entry of entries) {
    if (entry.recurringId !== null && !ids.has(entry.recurringId)) {
      entry.recurringId = null;
    }
  }
}

function* matchPhotos(
  transactions: Transaction[],
  receipts: unknown,
  keptPaths: ReadonlySet<string>,
): Steps<Pick<Backup, 'photos' | 'missingPhotos'>> {
  const photos = new Map<string, string>();
  let missingPhotos = 0;
  for (const transaction of transactions) {
    const path = transaction.receiptImagePath;
    if (path === null || photos.has(path) || keptPaths.has(path)) {
      continue;
    }
    const photo = photoIn(receipts, path);
    if (photo) {
      photos.set(path, photo);
    } else {
      transaction.receiptImagePath = null;
      missingPhotos += path ? 1 : 0;
    }
    yield 0;
  }
  return { photos, missingPhotos };
}

function* sortIntoMonths(entries: Entry[]): Steps<Ledger['months']> {
  const months = [...groupByMonth(entries)];
  yield* inBatches(months, 1, batch =>
    // Summaries are remembered, so later checks and the save need no long pass of their own.
    batch.forEach(([, list]) => summarise(list.sort(compareEntries))),
  );
  return Object.fromEntries(months);
}

/**
 * Checks a plain backup, or throws `BackupRefused`.
 * `keptPaths` are photos that the file need not hold, as the device kept them for it.
 */
export function* readBackup(
  file: BackupDocument,
  keptPaths: ReadonlySet<string> = new Set(),
): Steps<Backup> {
  const outline = outlineOf(file);
  const tables = yield* stretch(parseTables(outline), 0, 0);
  const transactions = yield* stretch(
    parseList('transactions', outline.transactions, fileTransactionSchema),
    0,
    0.7,
  );
  const transfers = yield* stretch(
    parseList('transfers', outline.transfers, fileTransferSchema),
    0.7,
    0.8,
  );
  const entries = [...transactions, ...transfers];
  forgetGoneRules(entries, tables.recurringRules);
  const photos = yield* stretch(
    matchPhotos(transactions, file.receipts, keptPaths),
    0.8,
    0.8,
  );
  const ledger = {
    ...createLedger({ ...tables, settings: outline.settings }),
    months: yield* stretch(sortIntoMonths(entries), 0.8, 0.9),
  };
  yield* stretch(checkReferences(ledger, { transactions, transfers }), 0.9, 1);
  const { exportedAt, missingMonths } = outline;
  return { exportedAt, missingMonths, ledger, ...photos };
}
