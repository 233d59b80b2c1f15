import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodPicker } from '../../components/ui/PeriodPicker';
import { Segments } from '../../components/ui/Segments';
import { TabScreen } from '../../components/ui/TabScreen';
import type { Period } from '../../ledger/periods';
import { useSettings } from '../../state/LedgerProvider';
import { useCurrentMonth } from '../../state/useToday';
import { useAppNavigation } from '../common/routes';
import { SpendingOverview } from '../spending/SpendingOverview';
import { TransferRoutes } from '../transfers/TransferRoutes';
import { Trends } from './components/Trends';

const VIEWS = ['spending', 'trends', 'transfers'] as const;

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { monthStartDay } = useSettings();
  const month = useCurrentMonth();
  const [view, setView] = useState<(typeof VIEWS)[number]>('spending');
  // Until one is chosen the period follows the calendar, since a tab stays open for days.
  const [chosen, setChosen] = useState<Period>();
  const period = chosen ?? { kind: 'month', month };

  function exportPeriod(): void {
    navigation.navigate('Export', {
      scope: { period, types: view === 'transfers' ? ['transfer'] : undefined },
      format: view === 'transfers' ? 'csv' : 'pdf',
    });
  }

  return (
    <TabScreen
      title={t('reports.title')}
      action={{
        icon: 'share-outline',
        label: t('reports.export'),
        onPress: exportPeriod,
        testID: 'reports-export',
      }}
      testID="reports"
    >
      <Segments
        label={t('reports.views.label')}
        options={VIEWS.map(id => ({
          id,
          label: t(`reports.views.${id}`),
          testID: `reports-${id}`,
        }))}
        value={view}
        onChange={setView}
      />
      <PeriodPicker
        period={period}
        startDay={monthStartDay}
        onChange={setChosen}
      />
      {view === 'spending' && <SpendingOverview period={period} />}
      {view === 'trends' && <Trends period={period} />}
      {view === 'transfers' && <TransferRoutes period={period} />}
    </TabScreen>
  );
}
