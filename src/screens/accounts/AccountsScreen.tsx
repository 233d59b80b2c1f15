import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../components/format/useFormats';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { PushedScreen } from '../../components/ui/PushedScreen';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { accountGroups } from '../../ledger/holdings';
import { useLedger } from '../../state/LedgerProvider';
import { AccountSheet } from '../common/AccountSheet';
import { AccountRow } from './AccountRow';
import { NetWorthCard } from './components/NetWorthCard';

export function AccountsScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const ledger = useLedger();
  const [adding, setAdding] = useState(false);
  const groups = accountGroups(ledger);
  const add = { label: t('accounts.add'), onPress: () => setAdding(true) };
  return (
    <PushedScreen
      title={t('accounts.title')}
      action={{ ...add, icon: 'add', testID: 'add-account' }}
    >
      {groups.length === 0 ? (
        <EmptyState
          icon="wallet-outline"
          title={t('accounts.empty.title')}
          message={t('accounts.empty.message')}
          action={add}
        />
      ) : (
        <NetWorthCard />
      )}
      {groups.map(({ kind, accounts, baseMinor }) => (
        <Fragment key={kind}>
          <SectionTitle
            title={t(
              kind === 'archived'
                ? 'common.archived'
                : `pickers.accountTypes.${kind}`,
            )}
            detail={
              accounts.length > 1 && baseMinor !== null
                ? formats.money(baseMinor, ledger.settings.baseCurrency)
                : undefined
            }
          />
          <Card list testID={`accounts-${kind}`}>
            {accounts.map(account => (
              <AccountRow
                key={account.id}
                account={account}
                subtitle={
                  account.archived
                    ? t(`pickers.accountTypes.${account.type}`)
                    : undefined
                }
                balanceTestID={`account-balance-${account.id}`}
              />
            ))}
          </Card>
        </Fragment>
      ))}
      {adding && <AccountSheet onClose={() => setAdding(false)} />}
    </PushedScreen>
  );
}
