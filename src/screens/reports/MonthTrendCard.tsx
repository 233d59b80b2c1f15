import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart } from '../../components/charts/LineChart';
import { useFormats } from '../../components/format/useFormats';
import { Card } from '../../components/ui/Card';
import type { Month } from '../../ledger/calendar';
import { absentMonthsIn } from '../../ledger/ledger';
import { monthRange } from '../../ledger/periods';
import { runningTotalsOf } from '../../ledger/trends';
import { useLedger } from '../../state/LedgerProvider';
import { useToday } from '../../state/useToday';
import { GapTags } from '../common/GapTags';
import { useFlowSeries } from './useFlowSeries';

/** The dashboard's card. A month without income or expenses has none. */
export function MonthTrendCard({
  month,
}: {
  month: Month;
}): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const ledger = useLedger();
  const today = useToday();
  const series = useFlowSeries();
  const { points, isEmpty, gaps } = useMemo(
    () => runningTotalsOf(ledger, month, today),
    [ledger, month, today],
  );
  const range = monthRange(month, ledger.settings.monthStartDay);
  if (isEmpty || absentMonthsIn(ledger, 'loading', range).length > 0) {
    return null;
  }
  return (
    <Card
      title={t('reports.monthTrend.title')}
      subtitle={t('reports.monthTrend.subtitle')}
    >
      <LineChart
        fromZero
        label={t('reports.monthTrend.subtitle')}
        currency={ledger.settings.baseCurrency}
        series={series}
        points={points.map(({ day, income, expense }) => ({
          id: day,
          label: formats.dayShort(day),
          title: formats.dayLong(day),
          values: [income, expense],
        }))}
        testID="month-trend"
      />
      <GapTags gaps={gaps} />
    </Card>
  );
}
