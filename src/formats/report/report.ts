import { overviewOf } from '../../ledger/overview';
import { findConversion, ratesUsed } from '../../ledger/rates';
import { narrowLedger, statementAccount } from '../../ledger/selection';
import { totalsOf } from '../../ledger/totals';
import { type Steps, stretch } from '../steps';
import { accountsSection } from './accounts';
import { categoriesSection } from './categories';
import type { Report } from './context';
import { listsEntries, tooManyNotice, transactionsSection } from './entries';
import { heading } from './heading';
import { type Content, markup } from './html';
import { monthsSection } from './months';
import { figures, inBaseCurrency, notice, section } from './parts';
import { ratesSection } from './rates';
import { statement } from './statement';
import { styleSheet } from './style';
import { routesSection, transfersSection } from './transfers';

// The phone's web view would run a script, and could read the app's files.
const POLICY = "default-src 'none'; style-src 'unsafe-inline'";

interface Analysis {
  totals: Content;
  breakdown: Content;
  routes: Content;
  /** Of the transactions and limits. */
  currencies: string[];
}

/** Income and spending in the base currency, from the functions that the screens use. */
function* analyse(report: Report): Steps<Analysis> {
  const { selection, today, t } = report;
  const { scope, range } = selection;
  const narrowed = narrowLedger(report.ledger, scope);
  yield 0.25;
  const totals = totalsOf(narrowed, { range });
  yield 0.5;
  const period = scope.period ?? { kind: 'custom', ...range };
  const view = { period, accountIds: scope.accountIds };
  const spending = overviewOf(narrowed, { ...view, kind: 'expense' }, today);
  const income = overviewOf(narrowed, { ...view, kind: 'income' }, today);
  yield 0.75;
  const hasTotals = totals.categories.length > 0;
  return {
    totals: figures([
      [
        t('common.totals.income'),
        inBaseCurrency(report, totals.income),
        'income',
      ],
      [
        t('common.totals.expense'),
        inBaseCurrency(report, totals.expense),
        'expense',
      ],
      [t('common.net'), inBaseCurrency(report, totals.net), 'plain'],
    ]),
    breakdown: hasTotals && [
      categoriesSection(report, spending, 'expense'),
      categoriesSection(report, income, 'income'),
      monthsSection(report, narrowed, totals),
    ],
    routes: routesSection(report, narrowed),
    currencies: [
      ...totals.currencies,
      ...spending.rates.flatMap(rate => [rate.base, rate.currency]),
      ...spending.rows.flatMap(row => row.gaps.missingRates),
    ],
  };
}

/** What the figures leave out. */
function notices(report: Report, currencies: ReadonlySet<string>): Content {
  const { ledger, selection, formats, t } = report;
  const months = selection.unreadableMonths.map(formats.month);
  const unvalued = [...currencies].filter(
    currency =>
      !findConversion(
        ledger.exchangeRates,
        currency,
        ledger.settings.baseCurrency,
      ),
  );
  return [
    months.length > 0 &&
      notice(t('pdf.lacksMonths', { months: months.join(', ') })),
    unvalued.length > 0 &&
      notice(t('pdf.lacksRates', { currencies: unvalued.sort().join(', ') })),
    tooManyNotice(report),
  ];
}

/** A printable page that loads nothing: a report, or a statement if it is of one whole account. */
export function* writeReport(report: Report): Steps<string> {
  const { ledger, selection, periodName, paper, formats, t } = report;
  const { baseCurrency } = ledger.settings;
  const account = statementAccount(selection);
  const { totals, breakdown, routes, ...analysis } = yield* stretch(
    analyse(report),
    0,
    0.2,
  );
  const hasAccounts = selection.hasBalances && !account;
  const currencies = new Set([
    ...analysis.currencies,
    ...(hasAccounts ? selection.accounts.map(one => one.currency) : []),
  ]);
  const rates = ratesSection(
    report,
    ratesUsed(currencies, baseCurrency, ledger.exchangeRates),
  );
  const sections = account
    ? [
        yield* stretch(statement(report, account), 0.2, 1),
        breakdown && [
          section(
            {
              title: t('pdf.summary'),
              detail: t('pdf.summaryDetail', { currency: baseCurrency }),
              rows: 1,
            },
            totals,
          ),
          breakdown,
        ],
        rates,
      ]
    : [
        totals,
        breakdown,
        hasAccounts && accountsSection(report),
        routes,
        rates,
        listsEntries(report) && [
          yield* stretch(transactionsSection(report), 0.2, 0.9),
          yield* stretch(transfersSection(report), 0.9, 1),
        ],
      ];
  const kind = t(account ? 'pdf.statement' : 'pdf.report');
  const title = [kind, account?.name, periodName].filter(Boolean).join(' · ');
  return markup`<!doctype html>
<html lang="${formats.locale}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<title>${title}</title>${styleSheet(paper, title)}</head>
<body>${heading(report, kind, account)}${notices(report, currencies)}${sections}</body></html>`
    .source;
}
