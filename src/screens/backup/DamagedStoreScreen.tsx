import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Notice } from '../../components/ui/Notice';
import { TabScreen } from '../../components/ui/TabScreen';
import { NewerStore } from '../../state/storage/manifest';
import { useSession } from '../common/session';
import { ResetAppButton } from '../reset/ResetAppButton';
import { RestoreButton } from './RestoreButton';

/** Stands in for the app while the stored data cannot be opened. Nothing is written until the user chooses. */
export function DamagedStoreScreen({
  error,
}: {
  error: unknown;
}): ReactElement {
  const { t } = useTranslation();
  const { reopen } = useSession();
  const [attempt, setAttempt] = useState<'none' | 'running' | 'failed'>('none');
  const cause = error instanceof NewerStore ? 'newer' : 'unreadable';

  async function retry(): Promise<void> {
    setAttempt('running');
    await reopen();
    // Had it opened, this screen would be gone.
    setAttempt('failed');
  }

  return (
    <TabScreen title={t('common.appName')}>
      <EmptyState
        icon="warning-outline"
        title={t(`restore.damaged.${cause}.title`)}
        message={t(`restore.damaged.${cause}.message`)}
        testID="damaged-store"
      />
      {attempt === 'failed' && (
        <Notice
          tone="error"
          message={t('restore.damaged.stillFails')}
          testID="damaged-retry-failed"
        />
      )}
      <Button
        label={t('common.retry')}
        icon="refresh-outline"
        busy={attempt === 'running'}
        onPress={retry}
        testID="damaged-retry"
      />
      <RestoreButton />
      <ResetAppButton />
    </TabScreen>
  );
}
