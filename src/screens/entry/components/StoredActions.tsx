import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { type Entry, isTransfer } from '../../../ledger/entries';
import { findById } from '../../../ledger/ledger';
import { useLedgerPart } from '../../../state/LedgerProvider';
import { NEW, useAppNavigation } from '../../common/routes';

/** What can be done with an entry that exists already. */
export function StoredActions({ entry }: { entry: Entry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const rule = useLedgerPart(ledger =>
    findById(ledger.recurringRules, entry.recurringId),
  );

  function duplicate(): void {
    navigation.replace(isTransfer(entry) ? 'Transfer' : 'Transaction', {
      id: NEW,
      copyOf: entry.id,
    });
  }

  return (
    <>
      {rule && (
        <Notice
          message={t('entry.postedBy', { name: rule.name })}
          actions={[
            {
              label: t('entry.openRule'),
              testID: 'entry-open-rule',
              onPress: () => navigation.navigate('Rule', { id: rule.id }),
            },
          ]}
        />
      )}
      <Button
        compact
        variant="secondary"
        icon="copy-outline"
        label={t('entry.duplicate')}
        testID="duplicate"
        onPress={duplicate}
      />
    </>
  );
}
