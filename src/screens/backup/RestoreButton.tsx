import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RestoreControls } from './components/RestoreControls';
import { useRestore } from './hooks/useRestore';

/** For first run and a damaged store, which give way to the dashboard by themselves. */
export function RestoreButton(): ReactElement {
  const { t } = useTranslation();
  return (
    <RestoreControls restore={useRestore()} label={t('restore.fromBackup')} />
  );
}
