import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../../components/forms/TextField';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Sheet } from '../../../components/ui/Sheet';
import { Stack } from '../../../components/ui/Stack';
import type { Envelope } from '../../../formats/backup/encryption';
import type { Restore } from '../hooks/useRestore';
import { WorkProgress } from './WorkProgress';

interface PassphraseSheetProps {
  envelope: Envelope;
  restore: Restore;
}

export function PassphraseSheet({
  envelope,
  restore: { work, error, unlock, cancel },
}: PassphraseSheetProps): ReactElement {
  const { t } = useTranslation();
  const [passphrase, setPassphrase] = useState('');

  function submit(): void {
    if (passphrase !== '') {
      void unlock(envelope, passphrase);
    }
  }

  return (
    <Sheet
      visible
      title={t('restore.unlock.title')}
      onClose={cancel}
      footer={
        <Stack>
          {work && <WorkProgress {...work} />}
          <Button
            label={t('restore.unlock.open')}
            disabled={passphrase === ''}
            busy={work !== null}
            onPress={submit}
            testID="restore-unlock"
          />
        </Stack>
      }
    >
      <TextField
        label={t('restore.passphrase')}
        hint={t('restore.unlock.hint')}
        value={passphrase}
        onChange={setPassphrase}
        secure
        autoFocus
        returnKeyType="go"
        onSubmitEditing={submit}
        testID="restore-passphrase"
      />
      {error && <Notice tone="error" message={error} testID="restore-error" />}
    </Sheet>
  );
}
