import { type Entry, isTransfer } from '../../ledger/entries';
import { type Ledger, monthsIn } from '../../ledger/ledger';
import { SCHEMA_VERSION } from '../../ledger/schema';
import { APP_MARK } from './document';
import { photoNameOf } from './receipts';

const BATCH = 500;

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

/** A stretch of a backup's text. It is made only when its turn comes, so the whole text is never in memory. */
export type Piece = () => string;

function listOf(name: string, entries: Entry[]): Piece[] {
  const batches = Array.from(
    { length: Math.ceil(entries.length / BATCH) },
    (_, index) => () => {
      const batch = entries.slice(index * BATCH, (index + 1) * BATCH);
      return (index === 0 ? '' : ',\n') + JSON.stringify(batch).slice(1, -1);
    },
  );
  return [() => `,\n"${name}":[\n`, ...batches, () => ']'];
}

/** A backup up to its photos. Each `photoText` follows, and then `BACKUP_END`. */
export function recordPieces(ledger: Ledger, exportedAt: string): Piece[] {
  const transactions: Entry[] = [];
  const transfers: Entry[] = [];
  for (const [, entries] of monthsIn(ledger)) {
    for (const entry of entries) {
      (isTransfer(entry) ? transfers : transactions).push(entry);
    }
  }
  return [
    () => openingOf(ledger, exportedAt),
    ...listOf('transactions', transactions),
    ...listOf('transfers', transfers),
    () => ',\n"receipts":{',
  ];
}

export function photoText(
  path: string,
  base64: string,
  isFirst: boolean,
): string {
  return `${isFirst ? '' : ','}\n${JSON.stringify(photoNameOf(path))}:"${base64}"`;
}

export const BACKUP_END = '}}\n';

export function piecesWithoutPhotos(
  ledger: Ledger,
  exportedAt: string,
): Piece[] {
  return [...recordPieces(ledger, exportedAt), () => BACKUP_END];
}

export function textOf(pieces: readonly Piece[]): string {
  return pieces.map(piece => piece()).join('');
}
