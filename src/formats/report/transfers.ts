import { isTransfer } from '../../ledger/entries';
import { currencyOf, type Ledger } from '../../ledger/ledger';
import { routeTotals } from '../../ledger/routeTotals';
import type { Transfer } from '../../ledger/schema';
import type { Steps } from '../steps';
import type { Report } from './context';
import { accountName, dateColumn, longTableRows, noteColumn } from './entries';
import type { Content } from './html';
import { section } from './parts';
import { type Column, table, tableAround } from './table';

type Ends = Pick<Transfer, 'fromAccountId' | 'toAccountId'>;

function endColumns(report: Report): Column<Ends>[] {
  return [
    {
      title: report.t('pdf.from'),
      style: 'text',
      cell: row => accountName(report, row.fromAccountId),
    },
    {
      title: report.t('pdf.to'),
      style: 'text',
      cell: row => accountName(report, row.toAccountId),
    },
  ];
}

function amountColumns<Row extends Ends>(
  { ledger, formats, t }: Report,
  sent: (row: Row) => number,
  received: (row: Row) => number,
): Column<Row>[] {
  const money = (minor: number, accountId: string): string =>
    formats.money(minor, currencyOf(ledger, accountId));
  return [
    {
      title: t('pdf.sent'),
      style: 'figure',
      cell: row => money(sent(row), row.fromAccountId),
    },
    {
      title: t('pdf.received'),
      style: 'figure',
      cell: row => money(received(row), row.toAccountId),
    },
  ];
}

/** Transfers added up for each pair of accounts. */
export function routesSection(report: Report, narrowed: Ledger): Content {
  const { t, formats, selection } = report;
  const { routes } = routeTotals(narrowed, selection.range);
  type Route = (typeof routes)[number];
  const columns: Column<Route>[] = [
    ...endColumns(report),
    {
      title: t('pdf.count'),
      style: 'figure',
      cell: route => formats.number(route.count),
    },
    ...amountColumns<Route>(
      report,
      route => route.sentMinor,
      route => route.receivedMinor,
    ),
  ];
  return (
    routes.length > 0 &&
    section(
      {
        title: t('pdf.routes'),
        detail: t('pdf.routesDetail'),
        rows: routes.length,
      },
      table(columns, routes),
    )
  );
}

export function* transfersSection(report: Report): Steps<Content> {
  const transfers = report.selection.entries.filter(isTransfer);
  const columns: Column<Transfer>[] = [
    dateColumn(report),
    ...endColumns(report),
    noteColumn(report),
    ...amountColumns<Transfer>(
      report,
      transfer => transfer.amountMinor,
      transfer => transfer.toAmountMinor,
    ),
  ];
  const rows = yield* longTableRows(columns, transfers);
  return (
    transfers.length > 0 &&
    section(
      { title: report.t('pdf.transfers'), rows: transfers.length },
      tableAround(columns, rows),
    )
  );
}
