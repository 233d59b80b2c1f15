import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PeriodPicker } from '../../components/ui/PeriodPicker';
import { PushedScreen } from '../../components/ui/PushedScreen';
import type { OverviewScope } from '../../ledger/comparison';
import { useSettings } from '../../state/LedgerProvider';
import { useCurrentMonth, useToday } from '../../state/useToday';
import { useAppNavigation, useParams } from '../common/routes';
import { FilteredOverview } from './components/FilteredOverview';
import { readScope, toViewScope } from './scope';

export function SpendingScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { monthStartDay } = useSettings();
  const today = useToday();
  const { period, kind, accountIds } = readScope(
    useParams<'Spending'>()?.scope,
    useCurrentMonth(),
  );
  const scope = { period, kind, accountIds };

  // The route holds the scope, so that a browser's reload keeps it.
  function show(next: OverviewScope): void {
    navigation.setParams({ scope: toViewScope(next) });
  }

  return (
    <PushedScreen
      title={t(kind === 'income' ? 'common.totals.income' : 'spending.title')}
    >
      <PeriodPicker
        compact
        period={period}
        startDay={monthStartDay}
        today={today}
        onChange={next => show({ ...scope, period: next })}
      />
      <FilteredOverview offersExport scope={scope} onChange={show} />
    </PushedScreen>
  );
}
