import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../components/format/useFormats';
import { Row } from '../../../components/ui/Row';
import { type Insights, insightsOf } from '../../../ledger/insights';
import { getById, type Ledger } from '../../../ledger/ledger';
import type { Period } from '../../../ledger/periods';
import { useLedger } from '../../../state/LedgerProvider';
import { useToday } from '../../../state/useToday';
import { useAppNavigation } from '../../common/routes';
import { InsightTile } from './InsightTile';

const NAMED_EXCESSES = 2;

interface TileProps {
  ledger: Ledger;
  period: Period;
  insights: Insights;
}

function TopTile({ ledger, period, insights }: TileProps): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const navigation = useAppNavigation();
  const { category: total, gaps } = insights.top;
  const category = total && getById(ledger.categories, total.categoryId);
  return (
    <InsightTile
      label={t('reports.top.label')}
      icon="podium-outline"
      colour="warning"
      value={category?.name}
      detail={
        total
          ? money(total.amountMinor, ledger.settings.baseCurrency)
          : t('reports.top.none')
      }
      gaps={gaps}
      onPress={
        category
          ? () =>
              navigation.navigate('Category', {
                id: category.id,
                scope: { period },
              })
          : undefined
      }
      testID="insight-top"
    />
  );
}

function ChangeTile({ ledger, insights: { change } }: TileProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const tile = { label: t('reports.change.label'), testID: 'insight-change' };
  if (!change) {
    const detail = t('reports.notBegun');
    return (
      <InsightTile {...tile} icon="remove" colour="muted" detail={detail} />
    );
  }
  const { currentMinor, previousMinor, percent } = change;
  const moved =
    currentMinor > previousMinor
      ? ({ icon: 'trending-up', colour: 'expense' } as const)
      : ({ icon: 'trending-down', colour: 'income' } as const);
  const isLevel = currentMinor === previousMinor;
  return (
    <InsightTile
      {...tile}
      icon={isLevel ? 'remove' : moved.icon}
      colour={isLevel ? 'muted' : moved.colour}
      value={
        percent === null && !isLevel
          ? t('reports.change.new')
          : formats.percent(percent ?? 0, { signed: true })
      }
      detail={t(`reports.change.${change.running ? 'sameDays' : 'against'}`, {
        amount: formats.money(previousMinor, ledger.settings.baseCurrency),
        range: formats.range(change.previous),
      })}
      gaps={change.gaps}
    />
  );
}

function BudgetTile({ ledger, period, insights }: TileProps): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const navigation = useAppNavigation();
  const { over, count, gaps } = insights.budgets;
  const lines: string[] = over.slice(0, NAMED_EXCESSES).map(status =>
    t('reports.overBudget.excess', {
      name: getById(ledger.categories, status.categoryId).name,
      amount: money(-(status.leftMinor ?? 0), ledger.settings.baseCurrency),
    }),
  );
  if (over.length > NAMED_EXCESSES) {
    const more = over.length - NAMED_EXCESSES;
    lines.push(t('reports.overBudget.more', { count: more }));
  }
  const unlimited = period.kind === 'custom' ? 'custom' : 'noLimits';
  return (
    <InsightTile
      label={t('reports.overBudget.label')}
      icon={over.length > 0 ? 'alert-circle-outline' : 'speedometer-outline'}
      colour={over.length > 0 ? 'danger' : 'budget'}
      value={
        count > 0
          ? t('reports.overBudget.count', { over: over.length, all: count })
          : undefined
      }
      detail={
        lines.join('\n') ||
        t(`reports.overBudget.${count > 0 ? 'within' : unlimited}`)
      }
      gaps={gaps}
      onPress={() =>
        period.kind === 'month'
          ? navigation.navigate('Budgets', { month: period.month })
          : navigation.navigate('Spending', { scope: { period } })
      }
      testID="insight-budgets"
    />
  );
}

function DailyTile({ ledger, insights: { daily } }: TileProps): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const { baseCurrency } = ledger.settings;
  return (
    <InsightTile
      label={t('reports.daily.label')}
      icon="calendar-outline"
      colour="transfer"
      value={daily ? money(daily.amountMinor, baseCurrency) : undefined}
      detail={
        daily
          ? t('reports.daily.days', { count: daily.days })
          : t('reports.notBegun')
      }
      gaps={daily?.gaps}
      testID="insight-daily"
    />
  );
}

export function InsightTiles({ period }: { period: Period }): ReactElement {
  const ledger = useLedger();
  const today = useToday();
  const insights = useMemo(
    () => insightsOf(ledger, period, today),
    [ledger, period, today],
  );
  const tile = { ledger, period, insights };
  return (
    <>
      <Row>
        <TopTile {...tile} />
        <DailyTile {...tile} />
      </Row>
      <Row>
        <ChangeTile {...tile} />
        <BudgetTile {...tile} />
      </Row>
    </>
  );
}
