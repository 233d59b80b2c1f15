import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Notice } from '../../components/ui/Notice';
import { Stack } from '../../components/ui/Stack';
import type { FormSave } from './useFormSave';

interface SaveButtonProps {
  saving: FormSave;
  onPress: () => void;
  label?: string;
  testID?: string;
}

/** A form's main button. After a failed write it shows the error and becomes Retry. */
export function SaveButton({
  saving: { busy, problem },
  onPress,
  label,
  testID = 'save',
}: SaveButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      {problem && (
        <Notice tone="error" message={problem.message} testID="save-error" />
      )}
      <Button
        label={
          problem?.canRetry ? t('common.retry') : (label ?? t('common.save'))
        }
        busy={busy}
        onPress={onPress}
        testID={testID}
      />
    </Stack>
  );
}
