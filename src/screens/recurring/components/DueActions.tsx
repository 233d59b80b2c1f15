import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormats } from '../../../components/format/useFormats';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Row } from '../../../components/ui/Row';
import { Stack } from '../../../components/ui/Stack';
import { monthOf } from '../../../ledger/calendar';
import { skipPeriod } from '../../../ledger/schedule';
import type { DueStatus } from '../../../ledger/scheduleStatus';
import { space } from '../../../theme';
import { useQuickSave } from '../../common/useQuickSave';

interface DueActionsProps {
  status: DueStatus;
  onConfirm: (status: DueStatus) => void;
}

/** Skip and Confirm for the oldest period that a rule is waiting on. */
export function DueActions({
  status,
  onConfirm,
}: DueActionsProps): ReactElement {
  const { rule, date, count, unreadable } = status;
  const { t } = useTranslation();
  const formats = useFormats();
  const { save } = useQuickSave();

  function skip(): void {
    save(
      ledger => skipPeriod(ledger, { ruleId: rule.id, date }),
      t('recurring.skipped', { name: rule.name, date: formats.day(date) }),
    );
  }

  return (
    <Stack gap="sm" style={styles.actions}>
      {unreadable && (
        <AppText variant="detail" colour="danger">
          {t('recurring.status.unreadable', {
            month: formats.month(monthOf(date)),
          })}
        </AppText>
      )}
      {count > 1 && (
        <AppText variant="detail" colour="warning">
          {t('recurring.status.more', { count: count - 1 })}
        </AppText>
      )}
      <Row wrap gap="sm">
        <Button
          compact
          grow
          variant="secondary"
          label={t('recurring.skip')}
          onPress={skip}
          testID={`skip-${rule.id}`}
        />
        <Button
          compact
          grow
          variant="outline"
          label={t('recurring.confirm')}
          disabled={unreadable}
          onPress={() => onConfirm(status)}
          testID={`confirm-${rule.id}`}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  actions: { paddingBottom: space.md },
});
