import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { TabScreen } from '../../components/ui/TabScreen';
import { RestoreButton } from '../backup/RestoreButton';
import { useQuickSave } from '../common/useQuickSave';

export function FirstRunScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const { save } = useQuickSave();
  return (
    <TabScreen title={t('common.appName')}>
      <Button
        label={t('common.continue')}
        testID="first-run-next"
        onPress={() =>
          save({
            settings: { language: i18n.language },
            device: { firstRunDone: true },
          })
        }
      />
      <RestoreButton />
    </TabScreen>
  );
}
