import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ColumnChart } from '../../../components/charts/ColumnChart';
import { useFormats } from '../../../components/format/useFormats';
import { Card } from '../../../components/ui/Card';
import type { Month } from '../../../ledger/calendar';
import { historyOf } from '../../../ledger/categoryDetail';
import type { DrillScope } from '../../../ledger/drillDown';
import type { Category } from '../../../ledger/schema';
import { useLedger } from '../../../state/LedgerProvider';
import { useToday } from '../../../state/useToday';
import { GapTags } from '../../common/GapTags';

interface HistoryCardProps {
  category: Category;
  scope: DrillScope;
  lastMonth: Month;
  onChooseMonth: (month: Month) => void;
}

/** Twelve months of one category, with its average and each month's limit. */
export function HistoryCard({
  category,
  scope,
  lastMonth,
  onChooseMonth,
}: HistoryCardProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const ledger = useLedger();
  const today = useToday();
  const { months, averageMinor, gaps } = useMemo(
    () => historyOf(ledger, scope, lastMonth, today),
    [ledger, scope, lastMonth, today],
  );
  const title = t('spending.history.title');
  const average = { label: t('spending.history.average'), colour: 'muted' };
  return (
    <Card title={title} subtitle={t('spending.history.hint')}>
      <ColumnChart
        label={title}
        currency={ledger.settings.baseCurrency}
        height={150}
        series={[{ label: category.name, colour: category.colour }]}
        columns={months.map(({ month, amountMinor, limitMinor }) => ({
          id: month,
          label: formats.monthShort(month),
          title: formats.month(month),
          values: [amountMinor],
          mark: limitMinor,
        }))}
        mark={{ label: t('spending.budget.limit'), colour: 'text' }}
        lines={
          averageMinor === null ? [] : [{ ...average, value: averageMinor }]
        }
        selectedId={scope.period.kind === 'month' ? scope.period.month : null}
        onPress={onChooseMonth}
        testID="category-months"
      />
      <GapTags gaps={gaps} />
    </Card>
  );
}
