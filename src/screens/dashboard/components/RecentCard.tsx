import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import type { Month } from '../../../ledger/calendar';
import { monthRange } from '../../../ledger/periods';
import { newestEntries } from '../../../ledger/search';
import { useLedger } from '../../../state/LedgerProvider';
import { EntryRow } from '../../common/EntryRow';
import { NEW, useAppNavigation } from '../../common/routes';

const SHOWN = 4;

export function RecentCard({ month }: { month: Month }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const ledger = useLedger();
  const entries = newestEntries(
    ledger,
    { range: monthRange(month, ledger.settings.monthStartDay) },
    SHOWN,
  );
  if (entries.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="receipt-outline"
          title={t('dashboard.noEntries')}
          action={{
            label: t('navigation.add'),
            onPress: () => navigate('Transaction', { id: NEW }),
          }}
        />
      </Card>
    );
  }
  const seeAll = (): void =>
    navigate('Tabs', {
      screen: 'Transactions',
      params: { scope: { period: { kind: 'month', month } } },
    });
  return (
    <Card
      list
      title={t('dashboard.recent')}
      action={{ label: t('common.seeAll'), onPress: seeAll }}
    >
      {entries.map(entry => (
        <EntryRow
          key={entry.id}
          entry={entry}
          showDate
          testID={`recent-${entry.id}`}
        />
      ))}
    </Card>
  );
}
