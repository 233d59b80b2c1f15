import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/ui/EmptyState';
import type { Period } from '../../../ledger/periods';
import { useLedgerPart } from '../../../state/LedgerProvider';
import { Deferred } from '../../common/Deferred';
import { useAppNavigation } from '../../common/routes';
import { WhenLoaded } from '../../common/WhenLoaded';
import { CashFlowCard } from './CashFlowCard';
import { CategoriesCard } from './CategoriesCard';
import { InsightTiles } from './InsightTiles';
import { NetWorthCard } from './NetWorthCard';

export function Trends({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasAccounts = useLedgerPart(ledger => ledger.accounts.length > 0);
  if (!hasAccounts) {
    return (
      <EmptyState
        icon="analytics-outline"
        title={t('reports.empty.title')}
        message={t('reports.empty.message')}
        action={{
          label: t('reports.empty.action'),
          onPress: () => navigation.navigate('Accounts'),
        }}
      />
    );
  }
  return (
    <WhenLoaded>
      <InsightTiles period={period} />
      <CategoriesCard period={period} />
      <Deferred>
        <CashFlowCard period={period} />
        <NetWorthCard period={period} />
      </Deferred>
    </WhenLoaded>
  );
}
