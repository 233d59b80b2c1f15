import type { BudgetStatus } from '../../ledger/budgets';
import type { Difference } from '../../ledger/comparison';
import {
  joinPortions,
  type Overview,
  type OverviewRow,
} from '../../ledger/overview';
import type { CategoryKind } from '../../ledger/schema';
import { splitSlivers } from '../chartGeometry';
import { donut } from './charts';
import type { Report } from './context';
import { type Content, markup, typed } from './html';
import { inBaseCurrency, rateMark, section, toned, withSwatch } from './parts';
import { INK } from './style';
import { type Column, columnsOf, table } from './table';

function changeText(
  { t, formats }: Report,
  change: Difference | null,
): Content {
  if (!change) {
    return null;
  }
  return change.percent === null
    ? t('pdf.new')
    : formats.percent(change.percent, { signed: true });
}

function limitText(report: Report, budget: BudgetStatus | null): Content {
  if (!budget || budget.limitMinor === null) {
    return null;
  }
  const { limitMinor, coverage } = budget;
  return [
    inBaseCurrency(report, limitMinor),
    coverage &&
      markup`<br>${toned('muted', report.t('pdf.limitedMonths', coverage))}`,
  ];
}

function leftText(report: Report, budget: BudgetStatus | null): Content {
  if (!budget || budget.leftMinor === null) {
    return null;
  }
  const amount = inBaseCurrency(report, Math.abs(budget.leftMinor));
  return budget.level === 'over'
    ? toned('expense', report.t('pdf.over', { amount }))
    : toned(budget.level === 'near' ? 'warning' : 'plain', amount);
}

function budgetColumns(report: Report): Column<OverviewRow>[] {
  return [
    {
      title: report.t('pdf.budget'),
      style: 'figure',
      cell: ({ budget }) => limitText(report, budget),
    },
    {
      title: report.t('pdf.left'),
      style: 'figure',
      cell: ({ budget }) => leftText(report, budget),
    },
  ];
}

/** Spending has a donut, whose smallest categories share one grey slice. */
export function categoriesSection(
  report: Report,
  overview: Overview,
  kind: CategoryKind,
): Content {
  const { t, formats, selection } = report;
  const { rows, differences } = overview;
  const total = inBaseCurrency(report, overview.totalMinor);
  const hasDonut = kind === 'expense' && overview.totalMinor > 0;
  const { shown, slivers } = splitSlivers(rows, row => row.amountMinor);
  const colourOf = (row: OverviewRow): string =>
    hasDonut && slivers.includes(row) ? INK.other : row.category.colour;
  const compares =
    selection.scope.period !== null && rows.some(row => row.change);

  const columns = columnsOf<OverviewRow>(
    {
      title: t('common.category'),
      style: hasDonut ? 'text' : 'wide',
      cell: row =>
        withSwatch(colourOf(row), [
          typed(row.category.name),
          rateMark(report, row.gaps),
        ]),
      total: t('common.total'),
    },
    {
      title: t('common.amount'),
      style: 'figure',
      cell: row => inBaseCurrency(report, row.amountMinor),
      total,
    },
    {
      title: t('pdf.share'),
      style: 'figure',
      cell: row => formats.percent(row.share),
    },
    compares && {
      title: t('pdf.change'),
      style: 'figure',
      cell: row => changeText(report, row.change),
      total: changeText(report, differences.total),
    },
    ...(rows.some(row => row.budget) ? budgetColumns(report) : []),
  );
  const slices = [
    ...shown.map(row => ({ value: row.amountMinor, colour: colourOf(row) })),
    { value: joinPortions(slivers).amountMinor, colour: INK.other },
  ];
  const comparison =
    compares &&
    t(differences.running ? 'pdf.comparedSoFar' : 'pdf.comparedWith', {
      current: formats.range(differences.current),
      previous: formats.range(differences.previous),
    });
  const partly =
    rows.some(row => row.budget?.coverage) && t('pdf.partlyLimited');
  return (
    rows.length > 0 &&
    section(
      {
        title: t(kind === 'expense' ? 'pdf.spending' : 'pdf.incomeSources'),
        detail: [comparison, partly].filter(Boolean).join(' '),
        rows: rows.length,
      },
      markup`<div class="beside">${hasDonut && donut(slices, t('common.total'), total)}<div class="rest">${table(columns, rows)}</div></div>`,
    )
  );
}
