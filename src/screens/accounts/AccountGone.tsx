import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/ui/EmptyState';
import { PushedScreen } from '../../components/ui/PushedScreen';
import { useAppNavigation } from '../common/routes';

/** For an address that names an account which is not there. */
export function AccountGone(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <PushedScreen title={t('common.account')}>
      <EmptyState
        icon="wallet-outline"
        title={t('accounts.gone.title')}
        action={{
          label: t('accounts.gone.action'),
          onPress: () => navigation.popTo('Accounts'),
        }}
      />
    </PushedScreen>
  );
}
