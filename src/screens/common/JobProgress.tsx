import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Row } from '../../components/ui/Row';
import { Stack } from '../../components/ui/Stack';

interface JobProgressProps {
  /** Begins the test ids. */
  job: 'export' | 'restore';
  label: string;
  fraction: number;
  onCancel?: () => void;
}

/** About as tall as the button that it replaces, so Cancel appears where the user is looking. */
export function JobProgress({
  job,
  label,
  fraction,
  onCancel,
}: JobProgressProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      <Stack grow gap="sm" testID={`${job}-progress`}>
        <AppText variant="detail">{label}</AppText>
        <ProgressBar fraction={fraction} label={label} />
      </Stack>
      {onCancel && (
        <Button
          compact
          variant="text"
          label={t('common.cancel')}
          onPress={onCancel}
          testID={`${job}-cancel`}
        />
      )}
    </Row>
  );
}
