import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BarePage } from '../../components/ui/BarePage';
import { Button } from '../../components/ui/Button';
import { Intro } from '../../components/ui/Intro';
import { Stack } from '../../components/ui/Stack';

interface StepPageProps {
  icon: string;
  title: string;
  message: string;
  onNext: () => void;
  /** A second way on, under the main button. */
  alternative: ReactNode;
  children: ReactNode;
}

export function StepPage({
  onNext,
  alternative,
  children,
  ...intro
}: StepPageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BarePage>
      <Intro {...intro} />
      <Stack gap="xxl">
        {children}
        <Stack gap="sm">
          <Button
            label={t('common.continue')}
            onPress={onNext}
            testID="first-run-next"
          />
          {alternative}
        </Stack>
      </Stack>
    </BarePage>
  );
}
