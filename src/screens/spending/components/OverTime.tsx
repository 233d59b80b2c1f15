import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ColumnChart } from '../../../components/charts/ColumnChart';
import { HeatMap } from '../../../components/charts/HeatMap';
import { Card } from '../../../components/ui/Card';
import type { Day } from '../../../ledger/calendar';
import type { OverviewScope } from '../../../ledger/comparison';
import { amountsOverTime, spansOf } from '../../../ledger/overTime';
import { useLedger } from '../../../state/LedgerProvider';
import { useToday } from '../../../state/useToday';
import { useAppNavigation } from '../../common/routes';
import type { Slice } from '../hooks/useSlices';
import { useSpanLabels } from '../hooks/useSpanLabels';
import { toViewScope } from '../scope';

interface OverTimeProps {
  scope: OverviewScope;
  slices: readonly Slice[];
  /** Narrows both charts, and the entries that they open. */
  selected: Slice | undefined;
  onShowAll: () => void;
}

/** Stacked columns, and for a month its calendar. */
export function OverTime({
  scope,
  slices,
  selected,
  onShowAll,
}: OverTimeProps): ReactElement {
  const { t } = useTranslation();
  const ledger = useLedger();
  const today = useToday();
  const navigation = useAppNavigation();
  const labelsOf = useSpanLabels();
  const { baseCurrency, monthStartDay } = ledger.settings;
  const { columns, days } = spansOf(scope, monthStartDay);
  const series = selected ? [selected] : slices;
  const groups = series.map(slice => slice.categoryIds);
  const only =
    selected && t('spending.overTime.only', { name: selected.label });
  const showAll = selected && { label: t('common.all'), onPress: onShowAll };

  function open(part: { column: Day } | { day: Day }): void {
    navigation.navigate('SpendingEntries', {
      scope: toViewScope({ ...scope, categoryIds: selected?.categoryIds }),
      ...part,
    });
  }

  return (
    <>
      <Card
        title={t('spending.overTime.title')}
        subtitle={only ?? t('spending.overTime.hint')}
        action={showAll}
      >
        <ColumnChart
          label={t('spending.overTime.title')}
          currency={baseCurrency}
          series={series.map(({ label, colour }) => ({ label, colour }))}
          columns={amountsOverTime(
            ledger,
            columns,
            groups,
            scope.accountIds,
          ).map(({ span, amounts }) => ({
            id: span.range.from,
            ...labelsOf(span),
            values: amounts,
          }))}
          onPress={column => open({ column })}
          testID="spending-columns"
        />
      </Card>
      {days.length > 0 && (
        <Card
          title={t('spending.overTime.calendar')}
          subtitle={only ?? t('spending.overTime.calendarHint')}
          action={showAll}
        >
          <HeatMap
            label={t('spending.overTime.calendar')}
            currency={baseCurrency}
            colour={scope.kind}
            today={today}
            days={amountsOverTime(
              ledger,
              days,
              [groups.flat()],
              scope.accountIds,
            ).map(({ span, amounts: [value = 0] }) => ({
              day: span.range.from,
              value,
            }))}
            onPress={day => open({ day })}
            testID="spending-days"
          />
        </Card>
      )}
    </>
  );
}
