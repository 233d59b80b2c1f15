import { type Entry, isTransfer } from '../../ledger/entries';
import { type Ledger, monthsIn } from '../../ledger/ledger';
import { memoise } from '../../ledger/memo';
import { isBase64 } from './bytes';
import { isObject } from './document';

export const PHOTO_FOLDER = 'receipts';

/** The last part of a path, under which a backup holds the photo. */
export function photoNameOf(path: string): string {
  return path.slice(
    Math.max(path.lastIndexOf('/'), path.lastIndexOf('\\')) + 1,
  );
}

export function photoPathOf(entry: Entry): string | null {
  return isTransfer(entry) ? null : entry.receiptImagePath;
}

const pathsInMonth = memoise((entries: readonly Entry[]) =>
  entries.map(photoPathOf).filter(path => path !== null),
);

/** The photos that the entries in memory refer to, each once. */
export function photoPathsIn(ledger: Ledger): string[] {
  return [
    ...new Set(
      monthsIn(ledger).flatMap(([, entries]) => pathsInMonth(entries)),
    ),
  ];
}

/** The photo that a file holds for a path, unless it is missing or damaged. */
export function photoIn(receipts: unknown, path: string): string | null {
  const photo = isObject(receipts)
    ? (receipts[path] ?? receipts[photoNameOf(path)])
    : null;
  return isBase64(photo) ? photo : null;
}
