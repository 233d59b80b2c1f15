import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Stack } from '../../../components/ui/Stack';
import type { Restore } from '../hooks/useRestore';
import { PassphraseSheet } from './PassphraseSheet';
import { PreviewSheet } from './PreviewSheet';
import { WorkProgress } from './WorkProgress';

interface RestoreControlsProps {
  restore: Restore;
  label: string;
  /** Further ways to begin, under the button. */
  children?: ReactNode;
}

export function RestoreControls({
  restore,
  label,
  children,
}: RestoreControlsProps): ReactElement {
  const { t } = useTranslation();
  const { question, work, error } = restore;
  return (
    <Stack>
      {error && !question && (
        <Notice
          tone="error"
          title={t('restore.refused')}
          message={`${error}\n${t('restore.untouched')}`}
          testID="restore-error"
        />
      )}
      {work && !question ? (
        <WorkProgress {...work} onCancel={restore.cancel} />
      ) : (
        <>
          <Button
            label={label}
            icon="folder-open-outline"
            variant="secondary"
            onPress={restore.pick}
            testID="restore-pick"
          />
          {children}
        </>
      )}
      {question?.kind === 'passphrase' && (
        <PassphraseSheet envelope={question.envelope} restore={restore} />
      )}
      {question?.kind === 'preview' && (
        <PreviewSheet question={question} restore={restore} />
      )}
    </Stack>
  );
}
