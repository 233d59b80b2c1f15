import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { watchStretch } from '../../../services/runSteps';
import { sharing } from '../../../services/sharing';
import { useBackupExport } from '../../backup/useBackupExport';
import type { FileMaker } from './useExportJob';

export function useBackupFile(): FileMaker & { options: ReactElement } {
  const { t } = useTranslation();
  const { options, prepare, onSent } = useBackupExport();
  return {
    options,
    onSent,
    failureMessage: t('exporting.failed'),
    async stage(watcher) {
      const file = await prepare(watchStretch(watcher, 0, 0.8));
      return file && sharing.stage(file, watchStretch(watcher, 0.8, 1));
    },
  };
}
