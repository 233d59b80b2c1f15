import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodPicker } from '../../components/ui/PeriodPicker';
import { Segments } from '../../components/ui/Segments';
import { TabScreen } from '../../components/ui/TabScreen';
import { useSettings } from '../../state/LedgerProvider';
import { useCurrentMonth, useToday } from '../../state/useToday';
import {
  type TabRoutes,
  useAppNavigation,
  useParams,
  type ViewScope,
} from '../common/routes';
import { FilteredOverview } from '../spending/components/FilteredOverview';
import { readScope } from '../spending/scope';
import { TransferRoutes } from '../transfers/TransferRoutes';
import { Trends } from './components/Trends';

const VIEWS = ['spending', 'trends', 'transfers'] as const;

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { monthStartDay } = useSettings();
  const today = useToday();
  // The route holds the choices, so that a browser's reload keeps them.
  const { setParams } = useNavigation<NavigationProp<TabRoutes, 'Reports'>>();
  const params = useParams<'Reports'>();
  const view = VIEWS.find(id => id === params?.view) ?? 'spending';
  // Until one is chosen the period follows the calendar, since a tab stays open for days.
  const { period, kind, accountIds } = readScope(
    params?.scope,
    useCurrentMonth(),
  );

  function change(part: ViewScope): void {
    setParams({ scope: { ...params?.scope, ...part } });
  }

  function exportView(): void {
    const scopes: Record<typeof view, ViewScope> = {
      spending: { period, accountIds: params?.scope?.accountIds },
      trends: { period },
      transfers: { period, types: ['transfer'] },
    };
    navigation.navigate('Export', {
      scope: scopes[view],
      format: view === 'transfers' ? 'csv' : 'pdf',
    });
  }

  return (
    <TabScreen
      title={t('reports.title')}
      action={{
        icon: 'share-outline',
        label: t('reports.export'),
        onPress: exportView,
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
        onChange={id => setParams({ view: id })}
      />
      <PeriodPicker
        compact
        period={period}
        startDay={monthStartDay}
        today={today}
        onChange={next => change({ period: next })}
      />
      {view === 'spending' && (
        <FilteredOverview
          scope={{ period, kind, accountIds }}
          onChange={next =>
            change({
              types: [next.kind],
              accountIds: [...(next.accountIds ?? [])],
            })
          }
        />
      )}
      {view === 'trends' && <Trends period={period} />}
      {view === 'transfers' && <TransferRoutes period={period} />}
    </TabScreen>
  );
}
