import { type ComponentProps, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../components/format/useFormats';
import { IconBadge } from '../../components/ui/IconBadge';
import { ListRow } from '../../components/ui/ListRow';
import { type Entry, isTransfer, movementOn } from '../../ledger/entries';
import { findById } from '../../ledger/ledger';
import type { Transaction, Transfer } from '../../ledger/schema';
import { useLedgerPart, useSettings } from '../../state/LedgerProvider';
import { useAppNavigation } from './routes';
import { joinDetails, routeTitle } from './rowTexts';

type ListRowProps = ComponentProps<typeof ListRow>;

export interface EntryRowProps extends Partial<ListRowProps> {
  entry: Entry;
  /** Shows this account's own side, signed, as on its statement. */
  sideOf?: string;
  /** For lists without day headings. */
  showDate?: boolean;
}

type KindRowProps<Kind> = Omit<EntryRowProps, 'entry' | 'showDate'> & {
  entry: Kind;
  date: string | false;
};

/** A transaction or transfer that opens its form. Any `ListRow` prop overrides what it would show. */
export const EntryRow = memo(function EntryRowContent({
  entry,
  showDate = false,
  ...row
}: EntryRowProps): ReactElement {
  const formats = useFormats();
  const shared = {
    testID: `entry-${entry.id}`,
    date: showDate && formats.dayShort(entry.date),
    ...row,
  };
  return isTransfer(entry) ? (
    <TransferRow entry={entry} {...shared} />
  ) : (
    <TransactionRow entry={entry} {...shared} />
  );
});

function TransactionRow({
  entry,
  sideOf,
  date,
  ...row
}: KindRowProps<Transaction>): ReactElement {
  const formats = useFormats();
  const navigation = useAppNavigation();
  const { baseCurrency } = useSettings();
  // A row can outlive its account for one render, while a restore replaces the ledger.
  const account = useLedgerPart(ledger =>
    findById(ledger.accounts, entry.accountId),
  );
  const category = useLedgerPart(ledger =>
    findById(ledger.categories, entry.categoryId),
  );
  const { id, transferId, note } = entry;
  return (
    <ListRow
      title={note || (category?.name ?? '')}
      subtitle={joinDetails(
        date,
        note !== category?.name && note && category?.name,
        !sideOf && account?.name,
      )}
      leading={
        category && <IconBadge icon={category.icon} colour={category.colour} />
      }
      value={formats.money(
        movementOn(entry, entry.accountId),
        account?.currency ?? baseCurrency,
        { signed: true },
      )}
      valueColour={entry.kind}
      onPress={() =>
        transferId
          ? navigation.navigate('Transfer', { id: transferId })
          : navigation.navigate('Transaction', { id })
      }
      {...row}
    />
  );
}

function TransferRow({
  entry,
  sideOf,
  date,
  ...row
}: KindRowProps<Transfer>): ReactElement | null {
  const { t } = useTranslation();
  const formats = useFormats();
  const navigation = useAppNavigation();
  const from = useLedgerPart(ledger =>
    findById(ledger.accounts, entry.fromAccountId),
  );
  const to = useLedgerPart(ledger =>
    findById(ledger.accounts, entry.toAccountId),
  );
  if (!from || !to) {
    return null;
  }
  const sent = formats.money(entry.amountMinor, from.currency);
  const received = formats.money(entry.toAmountMinor, to.currency);
  const crosses = from.currency !== to.currency;
  const shared = {
    leading: <IconBadge icon="swap-horizontal-outline" colour="transfer" />,
    valueColour: 'transfer',
    onPress: () => navigation.navigate('Transfer', { id: entry.id }),
  };
  if (sideOf) {
    const arrives = sideOf === to.id;
    return (
      <ListRow
        {...shared}
        title={
          arrives
            ? t('transfers.from', { name: from.name })
            : t('transfers.to', { name: to.name })
        }
        subtitle={joinDetails(
          date,
          crosses && (arrives ? sent : received),
          entry.note || t('common.transfer'),
        )}
        value={formats.money(
          movementOn(entry, sideOf),
          (arrives ? to : from).currency,
          { signed: true },
        )}
        {...row}
      />
    );
  }
  return (
    <ListRow
      {...shared}
      title={routeTitle(from, to)}
      subtitle={joinDetails(date, entry.note || t('common.transfer'))}
      value={sent}
      valueDetail={crosses ? `→ ${received}` : undefined}
      {...row}
    />
  );
}
