import { type Entry, isTransfer, movementOn } from '../../ledger/entries';
import { currencyOf, getById } from '../../ledger/ledger';
import type { Transaction } from '../../ledger/schema';
import type { Selection } from '../../ledger/selection';
import { inBatches, type Steps } from '../steps';
import type { Report } from './context';
import { type Content, type Html, typed } from './html';
import { notice, section, toned } from './parts';
import { type Column, tableAround, tableRows } from './table';

/** More than this would be over a hundred pages, and more than a phone lays out in good time. */
export const MOST_LISTED_ENTRIES = 5000;
const ROWS_PER_STEP = 50;

export function hasTooManyToList({ entries }: Selection): boolean {
  return entries.length > MOST_LISTED_ENTRIES;
}

export function listsEntries({ withEntries, selection }: Report): boolean {
  return withEntries && !hasTooManyToList(selection);
}

export function tooManyNotice({ selection, t }: Report): Content {
  return (
    hasTooManyToList(selection) &&
    notice(
      t('pdf.tooMany', {
        entries: selection.entries.length,
        limit: MOST_LISTED_ENTRIES,
      }),
    )
  );
}

export function longTableRows<Row>(
  columns: readonly Column<Row>[],
  rows: readonly Row[],
): Steps<Html[]> {
  return inBatches(rows, ROWS_PER_STEP, batch => tableRows(columns, batch));
}

export function accountName({ ledger }: Report, id: string): Html {
  return typed(getById(ledger.accounts, id).name);
}

export function dateColumn({
  t,
  formats,
}: Report): Column<Pick<Entry, 'date'>> {
  return {
    title: t('common.date'),
    style: 'date',
    cell: ({ date }) => formats.day(date),
  };
}

export function noteColumn({ t }: Report): Column<Pick<Entry, 'note'>> {
  return {
    title: t('common.note'),
    style: 'wide',
    cell: ({ note }) => typed(note),
  };
}

export function* transactionsSection(report: Report): Steps<Content> {
  const { ledger, selection, formats, t } = report;
  const rows = selection.entries.filter(
    (entry): entry is Transaction => !isTransfer(entry),
  );
  const columns: Column<Transaction>[] = [
    dateColumn(report),
    {
      title: t('common.account'),
      style: 'text',
      cell: ({ accountId }) => accountName(report, accountId),
    },
    {
      title: t('common.category'),
      style: 'text',
      cell: ({ categoryId }) =>
        typed(getById(ledger.categories, categoryId).name),
    },
    noteColumn(report),
    {
      title: t('common.amount'),
      style: 'figure',
      cell: entry =>
        toned(
          entry.kind === 'income' ? 'income' : 'plain',
          formats.money(
            movementOn(entry, entry.accountId),
            currencyOf(ledger, entry.accountId),
            { signed: true },
          ),
        ),
    },
  ];
  const body = yield* longTableRows(columns, rows);
  return (
    rows.length > 0 &&
    section(
      { title: t('pdf.entries'), rows: rows.length },
      tableAround(columns, body),
    )
  );
}
