import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundAction } from '../../../components/ui/RoundAction';
import { Row } from '../../../components/ui/Row';
import type { Account } from '../../../ledger/schema';
import { NEW, useAppNavigation } from '../../common/routes';

interface AccountActionsProps {
  account: Account;
  onMore: () => void;
}

export function AccountActions({
  account: { id, archived },
  onMore,
}: AccountActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const newEntry = { id: NEW, accountId: id };
  return (
    <Row gap="xs" align="flex-start">
      {!archived && (
        <>
          <RoundAction
            icon="add"
            colour="accent"
            label={t('accounts.addEntry')}
            onPress={() => navigation.navigate('Transaction', newEntry)}
            testID="account-add-entry"
          />
          <RoundAction
            icon="swap-horizontal-outline"
            colour="transfer"
            label={t('common.transfer')}
            onPress={() => navigation.navigate('Transfer', newEntry)}
            testID="account-add-transfer"
          />
        </>
      )}
      <RoundAction
        icon="share-outline"
        colour="budget"
        label={t('accounts.export')}
        onPress={() =>
          navigation.navigate('Export', {
            scope: { allTime: true, accountIds: [id] },
          })
        }
        testID="account-export"
      />
      <RoundAction
        icon="ellipsis-horizontal"
        colour="muted"
        label={t('accounts.more')}
        onPress={onMore}
        testID="account-more"
      />
    </Row>
  );
}
