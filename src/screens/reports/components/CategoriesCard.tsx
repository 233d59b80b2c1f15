import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Legend } from '../../../components/charts/Legend';
import { useFormats } from '../../../components/format/useFormats';
import { Card } from '../../../components/ui/Card';
import { overviewOf } from '../../../ledger/overview';
import type { Period } from '../../../ledger/periods';
import { useLedger } from '../../../state/LedgerProvider';
import { useToday } from '../../../state/useToday';
import { GapTags } from '../../common/GapTags';
import { useAppNavigation } from '../../common/routes';
import { CategoryDonut } from '../../spending/components/CategoryDonut';
import { useSlices } from '../../spending/hooks/useSlices';

export function CategoriesCard({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const { percent } = useFormats();
  const navigation = useAppNavigation();
  const ledger = useLedger();
  const today = useToday();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const overview = useMemo(
    () => overviewOf(ledger, { period, kind: 'expense' }, today),
    [ledger, period, today],
  );
  const slices = useSlices(overview.rows);
  const title = t('reports.categories.title');
  if (slices.length === 0) {
    return (
      <Card title={title} subtitle={t('reports.top.none')}>
        <GapTags gaps={overview.gaps} />
      </Card>
    );
  }
  return (
    <Card
      title={title}
      action={{
        label: t('common.seeAll'),
        onPress: () => navigation.navigate('Spending', { scope: { period } }),
        testID: 'trends-open-spending',
      }}
    >
      <CategoryDonut
        overview={overview}
        kind="expense"
        selectedId={selectedId}
        onSelect={setSelectedId}
        testID="trends-donut"
      />
      <Legend
        grid
        items={slices.map(({ label, colour, share }) => ({
          label,
          colour,
          value: percent(share),
        }))}
      />
      <GapTags gaps={overview.gaps} />
    </Card>
  );
}
