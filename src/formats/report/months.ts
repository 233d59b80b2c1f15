import type { DayRange, Month } from '../../ledger/calendar';
import type { Ledger } from '../../ledger/ledger';
import { splitByMonth } from '../../ledger/periods';
import { type Totals, totalsByColumn } from '../../ledger/totals';
import { shortAmount } from '../chartGeometryAxis';
import { pairedBars } from './charts';
import type { Report } from './context';
import { type Content, type Html, markup } from './html';
import {
  inBaseCurrency,
  keptWhole,
  rateMark,
  section,
  toned,
  withSwatch,
} from './parts';
import { INK } from './style';
import { table } from './table';

const MONTHS_IN_YEAR = 12;

/** A long range is cut down to its entries, so that a wide guess at it prints no pages of zeros. */
function spanToShow({ selection, ledger }: Report): DayRange {
  const { range, entries } = selection;
  const months = splitByMonth(range, ledger.settings.monthStartDay);
  return months.length > MONTHS_IN_YEAR
    ? {
        from: entries[0]?.date ?? range.from,
        to: entries.at(-1)?.date ?? range.to,
      }
    : range;
}

function chart(
  { t, formats, ledger }: Report,
  months: readonly (Totals & { month: Month })[],
): Html {
  const yearOf = (month: Month): string =>
    months.length > MONTHS_IN_YEAR ? ` ’${month.slice(2, 4)}` : '';
  const key = [
    withSwatch(INK.incomeBar, t('common.totals.income')),
    withSwatch(INK.expenseBar, t('common.totals.expense')),
  ];
  const bars = pairedBars(
    months.map(({ month, income, expense }) => ({
      label: formats.monthShort(month) + yearOf(month),
      income,
      expense,
    })),
    minor =>
      shortAmount(
        minor,
        ledger.settings.baseCurrency,
        formats.locale,
        t('charts.shortUnits'),
      ),
  );
  return markup`<div class="whole"><div class="key">${key}</div>${bars}</div>`;
}

/** Income against expense. For a single month it would only repeat the totals. */
export function monthsSection(
  report: Report,
  narrowed: Ledger,
  totals: Totals,
): Content {
  const { t, formats } = report;
  const { monthStartDay } = narrowed.settings;
  const months = totalsByColumn(
    narrowed,
    splitByMonth(spanToShow(report), monthStartDay),
  );
  const money = (minor: number): string => inBaseCurrency(report, minor);
  const list = table(
    [
      {
        title: t('common.period.month'),
        style: 'wide',
        cell: ({ month, range, gaps }) => [
          formats.month(month),
          monthStartDay !== 1 && toned('muted', ` · ${formats.range(range)}`),
          rateMark(report, gaps.net),
        ],
        total: t('common.total'),
      },
      ...(['income', 'expense', 'net'] as const).map(figure => ({
        title: t(figure === 'net' ? 'common.net' : `common.totals.${figure}`),
        style: 'figure' as const,
        cell: (month: Totals) => money(month[figure]),
        total: money(totals[figure]),
      })),
    ],
    months,
  );
  return (
    months.length > 1 &&
    section({ title: t('pdf.byMonth') }, [
      chart(report, months),
      keptWhole(months.length, list),
    ])
  );
}
