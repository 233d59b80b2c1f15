import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/ui/EmptyState';
import { ALL_TIME } from '../../../ledger/calendar';
import { countEntries, type Ledger } from '../../../ledger/ledger';
import { type EntryFilter, newestEntries } from '../../../ledger/search';
import { useLedger } from '../../../state/LedgerProvider';
import { NEW, useAppNavigation } from '../../common/routes';

type Reason = 'noAccounts' | 'noEntries' | 'notInPeriod' | 'noMatches';

interface NoMatchesProps {
  filter: EntryFilter;
  onAllTime: () => void;
  onClear: () => void;
}

function reasonOf(ledger: Ledger, filter: EntryFilter): Reason {
  const { transactions, transfers } = countEntries(ledger);
  if (transactions + transfers === 0) {
    return ledger.accounts.length === 0 ? 'noAccounts' : 'noEntries';
  }
  const matchesElsewhere =
    filter.range &&
    newestEntries(ledger, { ...filter, range: ALL_TIME }, 1).length > 0;
  return matchesElsewhere ? 'notInPeriod' : 'noMatches';
}

/** Says why the list is empty, and offers the step that fills it. */
export function NoMatches({
  filter,
  onAllTime,
  onClear,
}: NoMatchesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const ledger = useLedger();
  const reason = useMemo(() => reasonOf(ledger, filter), [ledger, filter]);
  const steps: Record<Reason, () => void> = {
    noAccounts: () => navigation.navigate('Accounts'),
    noEntries: () => navigation.navigate('Transaction', { id: NEW }),
    notInPeriod: onAllTime,
    noMatches: onClear,
  };
  return (
    <EmptyState
      icon={reason === 'noMatches' ? 'search-outline' : 'receipt-outline'}
      title={t(`transactions.${reason}.title`)}
      message={t(`transactions.${reason}.message`)}
      action={{
        label: t(`transactions.${reason}.action`),
        onPress: steps[reason],
        testID: 'empty-action',
      }}
    />
  );
}
