import {
  type AccountFlow,
  flowOf,
  balancesBefore,
} from '../../ledger/accountFlows';
import { type Balances, balancesOn, netWorthOf } from '../../ledger/balances';
import type { Report } from './context';
import { type Content, type Html, typed } from './html';
import { inBaseCurrency, rateMark, section, withSwatch } from './parts';
import { type Column, table } from './table';

function isInUse({ openingMinor, inMinor, outMinor }: AccountFlow): boolean {
  return openingMinor !== 0 || inMinor !== 0 || outMinor !== 0;
}

export function accountsSection(report: Report): Html {
  const { ledger, selection, formats, t } = report;
  const { accounts, range } = selection;
  const rows = accounts
    .map(account => ({ account, ...flowOf(ledger, account.id, range) }))
    .filter(row => !row.account.archived || isInUse(row));
  const worth = (balances: Balances): Content => {
    const { amountMinor, gaps } = netWorthOf({ ...ledger, accounts }, balances);
    return [inBaseCurrency(report, amountMinor), rateMark(report, gaps)];
  };
  const figure = (
    name: 'opening' | 'in' | 'out' | 'closing',
    total?: Content,
  ): Column<(typeof rows)[number]> => ({
    title: t(`pdf.${name}`),
    style: 'figure',
    cell: row => formats.money(row[`${name}Minor`], row.account.currency),
    total,
  });
  const isEveryAccount = accounts.length === ledger.accounts.length;
  return section(
    {
      title: t('pdf.balances'),
      detail: t('pdf.balancesDetail'),
      rows: rows.length,
    },
    table(
      [
        {
          title: t('common.account'),
          style: 'text',
          cell: ({ account }) =>
            withSwatch(account.colour, typed(account.name)),
          total: t(isEveryAccount ? 'common.netWorth' : 'common.total'),
        },
        figure('opening', worth(balancesBefore(ledger, range.from))),
        figure('in'),
        figure('out'),
        figure('closing', worth(balancesOn(ledger, range.to))),
      ],
      rows,
    ),
  );
}
