import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PushedScreen } from '../../components/ui/PushedScreen';
import { findById } from '../../ledger/ledger';
import type { Account } from '../../ledger/schema';
import { useLedgerPart } from '../../state/LedgerProvider';
import { AccountSheet } from '../common/AccountSheet';
import { useAppNavigation, useParams } from '../common/routes';
import { joinDetails } from '../common/rowTexts';
import { useQuickSave } from '../common/useQuickSave';
import { WhenLoaded } from '../common/WhenLoaded';
import { AccountGone } from './AccountGone';
import { MoreSheet } from './components/MoreSheet';
import { Statement } from './components/Statement';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id } = useParams<'Account'>();
  const { save } = useQuickSave();
  const [sheet, setSheet] = useState<'edit' | 'more' | null>(null);
  // A deleted account stays in view while its page slides away.
  const [deleted, setDeleted] = useState<Account>();
  const account =
    useLedgerPart(ledger => findById(ledger.accounts, id)) ?? deleted;
  if (!account) {
    return <AccountGone />;
  }

  const close = (): void => setSheet(null);
  const remove = async (): Promise<void> => {
    setDeleted(account);
    const change = { remove: { accounts: [account] } };
    if (await save(change, t('accounts.wasDeleted'))) {
      navigation.goBack();
    } else {
      setDeleted(undefined);
    }
  };

  return (
    <PushedScreen
      title={account.name}
      subtitle={joinDetails(
        t(`pickers.accountTypes.${account.type}`),
        account.currency,
      )}
      action={{
        icon: 'create-outline',
        label: t('pickers.editAccount'),
        onPress: () => setSheet('edit'),
        testID: 'account-edit',
      }}
      scroll={false}
    >
      <WhenLoaded>
        <Statement account={account} onMore={() => setSheet('more')} />
      </WhenLoaded>
      {sheet === 'edit' && <AccountSheet account={account} onClose={close} />}
      {sheet === 'more' && (
        <MoreSheet account={account} onDelete={remove} onClose={close} />
      )}
    </PushedScreen>
  );
}
