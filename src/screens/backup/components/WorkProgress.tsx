import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { JobProgress } from '../../common/JobProgress';
import type { Work } from '../hooks/useRestore';

export function WorkProgress({
  task,
  ...progress
}: Work & { onCancel?: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <JobProgress
      job="restore"
      label={t(`restore.tasks.${task}`)}
      {...progress}
    />
  );
}
