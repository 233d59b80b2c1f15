import { useRoute } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../components/format/useFormats';
import { EmptyState } from '../../components/ui/EmptyState';
import { Loading } from '../../components/ui/Loading';
import { PushedScreen } from '../../components/ui/PushedScreen';
import { type Entry, isTransfer } from '../../ledger/entries';
import { absentMonthsIn, findEntry, type Ledger } from '../../ledger/ledger';
import { useLedger, useLedgerPart } from '../../state/LedgerProvider';
import { useToday } from '../../state/useToday';
import { NEW, useAppNavigation, useParams } from '../common/routes';
import { EntryForm } from './EntryForm';
import { blankValues, duplicateValues, valuesOf } from './entryValues';

/** Adds or edits an expense, an income or a transfer. */
export function EntryScreen(): ReactElement {
  const { id, copyOf } = useParams<'Transaction' | 'Transfer'>();
  const sourceId = id === NEW ? copyOf : id;
  const mayStillLoad = useLedgerPart(
    ledger =>
      sourceId !== undefined &&
      absentMonthsIn(ledger, 'loading').length > 0 &&
      !findEntry(ledger, sourceId),
  );
  if (sourceId === undefined) {
    return <BlankEntry />;
  }
  return mayStillLoad ? (
    <Loading />
  ) : (
    <StoredEntry key={`${id} ${copyOf}`} id={sourceId} copies={id === NEW} />
  );
}

function BlankEntry(): ReactElement {
  const { kind = 'expense', ...accounts } = useParams<'Transaction'>();
  const type = useRoute().name === 'Transfer' ? 'transfer' : kind;
  const ledger = useLedger();
  const today = useToday();
  const [initial] = useState(() =>
    blankValues(ledger, { ...accounts, type }, today),
  );
  return <EntryForm initial={initial} />;
}

/** A fee is edited with its transfer. */
function entryToOpen(ledger: Ledger, id: string): Entry | undefined {
  const entry = findEntry(ledger, id);
  return entry && !isTransfer(entry) && entry.transferId
    ? findEntry(ledger, entry.transferId)
    : entry;
}

function StoredEntry({
  id,
  copies,
}: {
  id: string;
  copies: boolean;
}): ReactElement {
  const { locale } = useFormats();
  const ledger = useLedger();
  const today = useToday();
  const [opened] = useState(() => {
    const entry = entryToOpen(ledger, id);
    if (!entry) {
      return null;
    }
    return copies
      ? { initial: duplicateValues(ledger, entry, locale, today) }
      : { initial: valuesOf(ledger, entry, locale), stored: entry };
  });
  return opened ? <EntryForm {...opened} /> : <MissingEntry />;
}

function MissingEntry(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <PushedScreen title={t('entry.missing.screen')}>
      <EmptyState
        testID="entry-missing"
        icon="search-outline"
        title={t('entry.missing.title')}
        message={t('entry.missing.message')}
        action={{ label: t('common.back'), onPress: navigation.goBack }}
      />
    </PushedScreen>
  );
}
