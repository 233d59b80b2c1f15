import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/ui/Card';
import { useLedgerPart } from '../../../state/LedgerProvider';
import { AccountRow } from '../../accounts/AccountRow';
import { useAppNavigation } from '../../common/routes';

const SHOWN = 4;

export function AccountsCard(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const accounts = useLedgerPart(ledger => ledger.accounts).filter(
    account => !account.archived,
  );
  return (
    <Card
      list
      title={t('pickers.accounts')}
      action={{
        label: t('common.seeAll'),
        onPress: () => navigate('Accounts'),
        testID: 'all-accounts',
      }}
    >
      {accounts.slice(0, SHOWN).map(account => (
        <AccountRow key={account.id} account={account} />
      ))}
    </Card>
  );
}
