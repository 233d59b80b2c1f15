import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../../components/ui/IconBadge';
import { ListRow } from '../../components/ui/ListRow';
import { REMINDER_DAYS, wantsBackup } from '../../state/backup/reminder';
import { useLedger } from '../../state/LedgerProvider';
import { useToday } from '../../state/useToday';
import { useAppNavigation } from '../common/routes';

export function BackupReminder(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (!wantsBackup(useLedger(), useToday())) {
    return null;
  }
  return (
    <ListRow
      card
      chevron
      leading={<IconBadge icon="save-outline" colour="muted" />}
      title={t('restore.reminder.title')}
      subtitle={t('restore.reminder.message', { days: REMINDER_DAYS })}
      onPress={() => navigation.navigate('Export', { format: 'json' })}
      testID="backup-reminder"
    />
  );
}
