import type { Day } from '../../ledger/calendar';
import type { Ledger } from '../../ledger/ledger';
import type { Selection } from '../../ledger/selection';
import type { Formats } from '../display';
import type { Paper } from './paper';

type CommonWord =
  | 'income'
  | 'expense'
  | 'transfer'
  | 'net'
  | 'netWorth'
  | 'total'
  | 'date'
  | 'note'
  | 'amount'
  | 'account'
  | 'category'
  | 'rateMissing'
  | 'totals.income'
  | 'totals.expense'
  | 'period.month';

type PdfWord =
  | 'report'
  | 'statement'
  | 'created'
  | 'accounts'
  | 'categories'
  | 'types'
  | 'search'
  | 'allAccounts'
  | 'totalsIn'
  | 'lacksMonths'
  | 'lacksRates'
  | 'spending'
  | 'incomeSources'
  | 'share'
  | 'change'
  | 'new'
  | 'budget'
  | 'left'
  | 'over'
  | 'limitedMonths'
  | 'partlyLimited'
  | 'amountsIn'
  | 'summaryDetail'
  | 'comparedWith'
  | 'comparedSoFar'
  | 'byMonth'
  | 'balances'
  | 'balancesDetail'
  | 'opening'
  | 'in'
  | 'out'
  | 'closing'
  | 'openingBalance'
  | 'closingBalance'
  | 'balance'
  | 'details'
  | 'transfers'
  | 'routes'
  | 'routesDetail'
  | 'from'
  | 'to'
  | 'count'
  | 'sent'
  | 'received'
  | 'transferTo'
  | 'transferFrom'
  | 'rates'
  | 'ratesDetail'
  | 'rate'
  | 'rateSet'
  | 'entries'
  | 'tooMany'
  | 'summary';

export type Word =
  `common.${CommonWord}` | `pdf.${PdfWord}` | 'charts.shortUnits';

/** All that a report is made from. */
export interface Report {
  ledger: Ledger;
  selection: Selection;
  /** Lists each entry, unless there are too many. */
  withEntries: boolean;
  /** The period's name, such as "January 2027". */
  periodName: string;
  today: Day;
  paper: Paper;
  formats: Formats;
  t: (word: Word, values?: Record<string, string | number>) => string;
}
