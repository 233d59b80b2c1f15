import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../components/format/useFormats';
import { EmptyState } from '../../../components/ui/EmptyState';
import { IconBadge } from '../../../components/ui/IconBadge';
import { ListRow } from '../../../components/ui/ListRow';
import { Notice } from '../../../components/ui/Notice';
import { Stack } from '../../../components/ui/Stack';
import { statementOf } from '../../../ledger/balances';
import type { Account } from '../../../ledger/schema';
import { useLedger } from '../../../state/LedgerProvider';
import { EntryList } from '../../common/EntryList';
import { UnreadableTag } from '../../common/UnreadableTag';
import { usePaging } from '../../common/usePaging';
import { useArchiving } from '../useArchiving';
import { AccountActions } from './AccountActions';
import { BalanceCard } from './BalanceCard';

interface StatementProps {
  account: Account;
  onMore: () => void;
}

/** An account's balance and actions over its entries, each with the balance after it. */
export function Statement({ account, onMore }: StatementProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const ledger = useLedger();
  const unarchive = useArchiving(account);
  const { limit, showMore } = usePaging();
  const { id, currency, openingBalanceMinor } = account;
  const lines = useMemo(
    () => statementOf(ledger, id, { limit }),
    [ledger, id, limit],
  );
  const showsOldest = lines.length > 0 && lines.length < limit;
  return (
    <EntryList
      items={lines}
      onNearEnd={showMore}
      rowProps={({ balanceMinor }) => {
        const amount = formats.money(balanceMinor, currency);
        return {
          sideOf: id,
          valueDetail: amount,
          valueDetailLabel: t('accounts.balanceAfter', { amount }),
        };
      }}
      header={
        <Stack gap="lg">
          <BalanceCard account={account} />
          {account.archived && (
            <Notice
              tone="warning"
              message={t('accounts.archivedNotice')}
              actions={[{ label: t('common.unarchive'), onPress: unarchive }]}
            />
          )}
          <AccountActions account={account} onMore={onMore} />
          <UnreadableTag />
        </Stack>
      }
      footer={
        showsOldest ? (
          <ListRow
            card
            title={t('pickers.openingBalance')}
            titleColour="muted"
            leading={<IconBadge icon="flag-outline" colour="muted" />}
            value={formats.money(openingBalanceMinor, currency)}
            valueColour="muted"
            valueTestID="account-opening-balance"
          />
        ) : undefined
      }
      empty={
        <EmptyState
          icon="receipt-outline"
          title={t('accounts.noEntries.title')}
          message={t('accounts.noEntries.message')}
        />
      }
    />
  );
}
