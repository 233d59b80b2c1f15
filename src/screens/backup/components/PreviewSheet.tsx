import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../components/format/useFormats';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Sheet } from '../../../components/ui/Sheet';
import { Stack } from '../../../components/ui/Stack';
import { countsOf } from '../../../formats/backup/counts';
import { useSession } from '../../common/session';
import { useMoment } from '../hooks/useMoment';
import type { Question, Restore } from '../hooks/useRestore';
import { CountsTable } from './CountsTable';
import { WorkProgress } from './WorkProgress';

interface PreviewSheetProps {
  question: Extract<Question, { kind: 'preview' }>;
  restore: Restore;
}

export function PreviewSheet({
  question: { backup, source },
  restore: { work, error, confirm, cancel },
}: PreviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const moment = useMoment();
  const { store } = useSession();
  // Read once: the store shows the restored data before this sheet closes.
  const [present] = useState(() => {
    const ledger = store?.redux.getState().ledger;
    return ledger?.device.firstRunDone ? countsOf(ledger) : null;
  });
  const { exportedAt, missingPhotos, missingMonths } = backup;
  const action = t(
    present ? 'restore.preview.replace' : 'restore.preview.restore',
  );
  return (
    <Sheet
      visible
      title={t(`restore.preview.${source}.title`)}
      onClose={cancel}
      testID="restore-preview"
      footer={
        <Stack>
          {error && (
            <Notice tone="error" message={error} testID="restore-error" />
          )}
          {work && <WorkProgress {...work} />}
          <Button
            label={error ? t('common.retry') : action}
            variant={present ? 'danger' : 'primary'}
            busy={work !== null}
            onPress={() => confirm(backup)}
            testID="restore-confirm"
          />
        </Stack>
      }
    >
      <AppText testID="restore-date">
        {t(`restore.preview.${source}.made`, { moment: moment(exportedAt) })}
      </AppText>
      {missingMonths.length > 0 && (
        <Notice
          tone="warning"
          message={t('restore.preview.missingMonths', {
            months: missingMonths.map(formats.month).join(', '),
          })}
          testID="restore-missing-months"
        />
      )}
      {missingPhotos > 0 && (
        <Notice
          tone="warning"
          message={t('restore.preview.missingPhotos', { count: missingPhotos })}
          testID="restore-missing-photos"
        />
      )}
      <CountsTable
        heading={t('restore.preview.after')}
        counts={countsOf(backup.ledger)}
        present={present}
      />
      {(present || !store) && (
        <AppText variant="detail" colour="muted">
          {t(store ? 'restore.preview.replaces' : 'restore.damaged.keeps')}
        </AppText>
      )}
    </Sheet>
  );
}
