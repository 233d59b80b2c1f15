import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../../components/ui/IconBadge';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { Sheet } from '../../../components/ui/Sheet';
import { isAccountInUse } from '../../../ledger/integrity';
import type { Account } from '../../../ledger/schema';
import { useLedgerPart } from '../../../state/LedgerProvider';
import { useArchiving } from '../useArchiving';

interface MoreSheetProps {
  account: Account;
  onDelete: () => void;
  onClose: () => void;
}

export function MoreSheet({
  account,
  onDelete,
  onClose,
}: MoreSheetProps): ReactElement {
  const { t } = useTranslation();
  const toggleArchived = useArchiving(account);
  const inUse = useLedgerPart(ledger => isAccountInUse(ledger, account.id));
  const task = account.archived ? 'unarchive' : 'archive';
  return (
    <Sheet visible title={account.name} onClose={onClose}>
      <ListRow
        card
        title={t(`common.${task}`)}
        subtitle={t(`accounts.${task}Hint`)}
        leading={<IconBadge icon="archive-outline" colour="warning" />}
        onPress={() => {
          onClose();
          toggleArchived();
        }}
        testID="account-archive"
      />
      {inUse ? (
        <Notice
          title={t('accounts.deleteBlocked')}
          message={t('accounts.deleteReason')}
          testID="account-delete-blocked"
        />
      ) : (
        <ListRow
          card
          title={t('common.delete')}
          titleColour="danger"
          subtitle={t('accounts.deleteHint')}
          leading={<IconBadge icon="trash-outline" colour="danger" />}
          onPress={() => {
            onClose();
            onDelete();
          }}
          testID="account-delete"
        />
      )}
    </Sheet>
  );
}
