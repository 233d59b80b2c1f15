import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { showToast } from '../../components/ui/toast';
import { useLedgerPart } from '../../state/LedgerProvider';
import { useAppNavigation } from '../common/routes';
import { RestoreControls } from './components/RestoreControls';
import { useRestore } from './hooks/useRestore';

export function RestoreSection(): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useAppNavigation();
  const safetyCopy = useLedgerPart(ledger => ledger.device.safetyCopy);
  const restore = useRestore(() => {
    // Open screens hold filters and records of the data that is gone.
    navigation.reset({ routes: [{ name: 'Tabs' }] });
    // `t` still speaks the language from before the restore.
    showToast({ message: i18n.t('restore.done'), tone: 'success' });
  });
  return (
    <Card title={t('restore.title')} subtitle={t('restore.subtitle')}>
      <RestoreControls restore={restore} label={t('restore.chooseFile')}>
        {safetyCopy !== null && (
          <Button
            label={t('restore.undo.button')}
            icon="arrow-undo-outline"
            variant="text"
            onPress={() => restore.openSafetyCopy(safetyCopy)}
            testID="restore-undo"
          />
        )}
      </RestoreControls>
    </Card>
  );
}
