import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Row } from '../../../components/ui/Row';
import { type Entry, isTransfer } from '../../../ledger/entries';
import { findById } from '../../../ledger/ledger';
import { useLedgerPart } from '../../../state/LedgerProvider';
import { space } from '../../../theme';
import { NEW, useAppNavigation } from '../../common/routes';
import { useDeleteEntry } from '../../common/useDeleteEntry';

interface StoredActionsProps {
  entry: Entry;
  onDeleted: () => void;
}

/** What can be done with an entry that exists already. */
export function StoredActions({
  entry,
  onDeleted,
}: StoredActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const deleteEntry = useDeleteEntry();
  const rule = useLedgerPart(ledger =>
    findById(ledger.recurringRules, entry.recurringId),
  );

  function duplicate(): void {
    navigation.replace(isTransfer(entry) ? 'Transfer' : 'Transaction', {
      id: NEW,
      copyOf: entry.id,
    });
  }

  async function remove(): Promise<void> {
    if (await deleteEntry(entry)) {
      onDeleted();
    }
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
      <Row style={styles.buttons}>
        <Button
          grow
          compact
          variant="secondary"
          icon="copy-outline"
          label={t('entry.duplicate')}
          testID="duplicate"
          onPress={duplicate}
        />
        <Button
          grow
          compact
          variant="dangerText"
          icon="trash-outline"
          label={t('common.delete')}
          testID="delete"
          onPress={remove}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { marginTop: space.xs },
});
