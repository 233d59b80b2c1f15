import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../components/format/useFormats';
import { Row } from '../../../components/ui/Row';
import { type Insights, insightsOf } from '../../../ledger/insights';
import { getById, type Ledger } from '../../../ledger/ledger';
import type { Period } from '../../../ledger/periods';
import { hasGaps } from '../../../ledger/valuation';
import { useLedger } from '../../../state/LedgerProvider';
import { useToday } from '../../../state/useToday';
import { useAppNavigation } from '../../common/routes';
import { useBaseMoney } from '../../spending/hooks/useBaseMoney';
import { InsightTile } from './InsightTile';

const NAMED_EXCESSES = 2;

interface TileProps {
  ledger: Ledger;
  period: Period;
  insights: Insights;
}

function TopTile({ ledger, period, insights }: TileProps): ReactElement {
  const { t } = useTranslation();
  const money = useBaseMoney();
  const navigation = useAppNavigation();
  const { category: total, gaps } = insights.top;
  const category = total && getById(ledger.categories, total.categoryId);
  return (
    <InsightTile
      label={t('reports.top.label')}
      icon="podium-outline"
      colour="warning"
      value={category?.name}
      detail={total ? money(total.amountMinor) : t('reports.top.none')}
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

const DIRECTIONS = {
  up: { icon: 'trending-up', colour: 'expense' },
  down: { icon: 'trending-down', colour: 'income' },
  level: { icon: 'remove', colour: 'muted' },
} as const;

function ChangeTile({ insights: { change } }: TileProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const money = useBaseMoney();
  const tile = {
    ...DIRECTIONS.level,
    label: t('reports.change.label'),
    gaps: change?.gaps,
    testID: 'insight-change',
  };
  if (!change) {
    return <InsightTile {...tile} detail={t('reports.notBegun')} />;
  }
  if (!change.difference) {
    const reason = hasGaps(change.gaps) ? 'incomplete' : 'nothing';
    return <InsightTile {...tile} detail={t(`reports.change.${reason}`)} />;
  }
  const { deltaMinor, previousMinor, percent } = change.difference;
  return (
    <InsightTile
      {...tile}
      {...(deltaMinor !== 0 && DIRECTIONS[deltaMinor > 0 ? 'up' : 'down'])}
      value={
        percent === null
          ? t('reports.change.new')
          : formats.percent(percent, { signed: true })
      }
      detail={t(`reports.change.${change.running ? 'sameDays' : 'against'}`, {
        amount: money(previousMinor),
        range: formats.range(change.previous),
      })}
    />
  );
}

function BudgetTile({ ledger, period, insights }: TileProps): ReactElement {
  const { t } = useTranslation();
  const money = useBaseMoney();
  const navigation = useAppNavigation();
  const { over, count, gaps } = insights.budgets;
  const lines: string[] = over.slice(0, NAMED_EXCESSES).map(status =>
    t('reports.overBudget.excess', {
      name: getById(ledger.categories, status.categoryId).name,
      amount: money(-(status.leftMinor ?? 0)),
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

function DailyTile({ insights: { daily } }: TileProps): ReactElement {
  const { t } = useTranslation();
  const money = useBaseMoney();
  return (
    <InsightTile
      label={t('reports.daily.label')}
      icon="calendar-outline"
      colour="transfer"
      value={daily ? money(daily.amountMinor) : undefined}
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
      <Row wrap>
        <TopTile {...tile} />
        <DailyTile {...tile} />
      </Row>
      <Row wrap>
        <ChangeTile {...tile} />
        <BudgetTile {...tile} />
      </Row>
    </>
  );
}
