import { type Entry, isTransfer } from '../../ledger/entries';
import { type Ledger, monthsIn } from '../../ledger/ledger';
import { SCHEMA_VERSION } from '../../ledger/schema';
import { inBatches, type Steps, stretch } from '../steps';
import { APP_MARK } from './document';
import { photoNameOf } from './receipts';

const BATCH = 500;
const GAP = ',\n';

/** Everything before the entries, with the object left open. */
function openingOf(ledger: Ledger, exportedAt: string): string {
  const missingMonths = Object.keys(ledger.absentMonths).sort();
  return JSON.stringify({
    app: APP_MARK,
    schemaVersion: SCHEMA_VERSION,
    exportedAt,
    ...(missingMonths.length > 0 && { missingMonths }),
    settings: { ...ledger.settings, schemaVersion: SCHEMA_VERSION },
    accounts: ledger.accounts,
    categories: ledger.categories,
    budgets: ledger.budgets,
    recurringRules: ledger.recurringRules,
    exchangeRates: ledger.exchangeRates,
  }).slice(0, -1);
}

function* listOf(name: string, entries: Entry[]): Steps<string[]> {
  const batches = yield* inBatches(entries, BATCH, batch =>
    // `+` would keep both halves, and the engine would copy them all again at the write.
    [GAP, JSON.stringify(batch).slice(1, -1)].join(''),
  );
  return [
    `,\n"${name}":[\n`,
    ...batches.map((batch, index) =>
      index === 0 ? batch.slice(GAP.length) : batch,
    ),
    ']',
  ];
}

/** A backup's text up to its photos, in pieces. `closeBackup` completes it. */
export function* writeRecords(
  ledger: Ledger,
  exportedAt: string,
): Steps<string[]> {
  const transactions: Entry[] = [];
  const transfers: Entry[] = [];
  for (const [, entries] of monthsIn(ledger)) {
    for (const entry of entries) {
      (isTransfer(entry) ? transfers : transactions).push(entry);
    }
  }
  return [
    openingOf(ledger, exportedAt),
    ...(yield* stretch(listOf('transactions', transactions), 0, 0.9)),
    ...(yield* stretch(listOf('transfers', transfers), 0.9, 1)),
  ];
}

/** The whole text, in pieces that each end on a whole character. Photos are in base64, by path. */
export function closeBackup(
  records: readonly string[],
  photos: Iterable<readonly [path: string, base64: string]> = [],
): string[] {
  return [
    ...records,
    ',\n"receipts":{',
    ...Array.from(
      photos,
      ([path, base64], index) =>
        `${index === 0 ? '' : ','}\n${JSON.stringify(photoNameOf(path))}:"${base64}"`,
    ),
    '}}\n',
  ];
}
