import { flowOf } from '../../ledger/accountFlows';
import { statementOf } from '../../ledger/balances';
import { type Entry, isTransfer } from '../../ledger/entries';
import { getById } from '../../ledger/ledger';
import type { Account } from '../../ledger/schema';
import type { Steps } from '../steps';
import type { Report } from './context';
import {
  accountName,
  dateColumn,
  listsEntries,
  longTableRows,
  noteColumn,
} from './entries';
import { type Content, typed } from './html';
import { figures, section, toned } from './parts';
import { type Column, tableAround } from './table';

interface Line extends Pick<Entry, 'date' | 'note'> {
  details: Content;
  movementMinor: number;
  balanceMinor: number;
}

function detailsOf(report: Report, entry: Entry, account: Account): Content {
  const { t, ledger } = report;
  if (!isTransfer(entry)) {
    return typed(getById(ledger.categories, entry.categoryId).name);
  }
  return entry.fromAccountId === account.id
    ? [t('pdf.transferTo'), ' ', accountName(report, entry.toAccountId)]
    : [t('pdf.transferFrom'), ' ', accountName(report, entry.fromAccountId)];
}

/** One account in its own currency, oldest line first, as a bank would print it. */
export function* statement(report: Report, account: Account): Steps<Content> {
  const { ledger, selection, formats, t } = report;
  const { range } = selection;
  const money = (minor: number): string =>
    formats.money(minor, account.currency);
  const { openingMinor, inMinor, outMinor, closingMinor } = flowOf(
    ledger,
    account.id,
    range,
  );
  const summary = figures([
    [t('pdf.openingBalance'), money(openingMinor), 'plain'],
    [t('pdf.in'), money(inMinor), 'income'],
    [t('pdf.out'), money(outMinor), 'expense'],
    [t('pdf.closingBalance'), money(closingMinor), 'plain'],
  ]);
  if (!listsEntries(report)) {
    return summary;
  }
  const columns: Column<Line>[] = [
    { ...dateColumn(report), total: formats.day(range.to) },
    {
      title: t('pdf.details'),
      style: 'text',
      cell: line => line.details,
      total: t('pdf.closingBalance'),
    },
    { ...noteColumn(report), style: 'text' },
    {
      title: t('pdf.in'),
      style: 'figure',
      cell: ({ movementMinor }) =>
        movementMinor > 0 && toned('income', money(movementMinor)),
      total: money(inMinor),
    },
    {
      title: t('pdf.out'),
      style: 'figure',
      cell: ({ movementMinor }) => movementMinor < 0 && money(-movementMinor),
      total: money(outMinor),
    },
    {
      title: t('pdf.balance'),
      style: 'figure',
      cell: line => money(line.balanceMinor),
      total: money(closingMinor),
    },
  ];
  const opening = {
    date: range.from,
    note: '',
    details: t('pdf.openingBalance'),
    movementMinor: 0,
    balanceMinor: openingMinor,
  };
  const lines = statementOf(ledger, account.id, { range })
    .reverse()
    .map(({ entry, ...amounts }) => ({
      ...amounts,
      date: entry.date,
      note: entry.note,
      details: detailsOf(report, entry, account),
    }));
  const rows = yield* longTableRows(columns, [opening, ...lines]);
  return [
    summary,
    section(
      { title: t('pdf.entries'), rows: lines.length },
      tableAround(columns, rows),
    ),
  ];
}
