import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/ui/AppText';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Stack } from '../../../components/ui/Stack';
import type { Work } from '../hooks/useRestore';

export function WorkProgress({ task, fraction }: Work): ReactElement {
  const { t } = useTranslation();
  const label = t(`restore.tasks.${task}`);
  return (
    <Stack gap="sm" testID="restore-progress">
      <AppText variant="detail" colour="muted">
        {label}
      </AppText>
      <ProgressBar fraction={fraction} label={label} />
    </Stack>
  );
}
