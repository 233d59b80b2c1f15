import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { TabScreen } from '../../components/ui/TabScreen';
import type { Month } from '../../ledger/calendar';
import { monthRange } from '../../ledger/periods';
import { useLedgerPart, useSettings } from '../../state/LedgerProvider';
import { useCurrentMonth } from '../../state/useToday';
import { BackupReminder } from '../backup/BackupReminder';
import { AccountSheet } from '../common/AccountSheet';
import { Deferred } from '../common/Deferred';
import { useAppNavigation } from '../common/routes';
import { StorageNotices } from '../common/StorageNotices';
import { WhenLoaded } from '../common/WhenLoaded';
import { PinOffer } from '../lock/PinOffer';
import { DueBillsCard } from '../recurring/DueBillsCard';
import { MonthTrendCard } from '../reports/MonthTrendCard';
import { TopCategoriesCard } from '../spending/TopCategoriesCard';
import { AccountsCard } from './components/AccountsCard';
import { BudgetsCard } from './components/BudgetsCard';
import { FigureTiles } from './components/FigureTiles';
import { MonthCard } from './components/MonthCard';
import { QuickActions } from './components/QuickActions';
import { RecentCard } from './components/RecentCard';

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const hasAccounts = useLedgerPart(ledger => ledger.accounts.length > 0);
  const [addingAccount, setAddingAccount] = useState(false);
  // Without a choice the dashboard follows the calendar, even if it stays open into a new month.
  const current = useCurrentMonth();
  const [chosen, setChosen] = useState<Month | null>(null);
  const month = chosen ?? current;
  return (
    <TabScreen
      title={t('navigation.Dashboard')}
      action={{
        icon: 'wallet-outline',
        label: t('pickers.accounts'),
        onPress: () => navigate('Accounts'),
        testID: 'open-accounts',
      }}
    >
      <StorageNotices />
      <MonthCard
        month={month}
        onChange={next => setChosen(next === current ? null : next)}
      />
      <WhenLoaded range={monthRange(month, useSettings().monthStartDay)}>
        <FigureTiles month={month} />
        {hasAccounts ? (
          <>
            <QuickActions month={month} />
            <PinOffer />
            <BudgetsCard month={month} />
            <Deferred>
              <DueBillsCard />
              <TopCategoriesCard month={month} />
              <MonthTrendCard month={month} />
              <AccountsCard />
              <RecentCard month={month} />
              <BackupReminder />
            </Deferred>
          </>
        ) : (
          <>
            <Card>
              <EmptyState
                icon="wallet-outline"
                title={t('dashboard.firstAccount')}
                message={t('dashboard.firstAccountMessage')}
                action={{
                  label: t('pickers.newAccount'),
                  onPress: () => setAddingAccount(true),
                  testID: 'add-first-account',
                }}
              />
            </Card>
            <PinOffer />
          </>
        )}
      </WhenLoaded>
      {addingAccount && (
        <AccountSheet onClose={() => setAddingAccount(false)} />
      )}
    </TabScreen>
  );
}
