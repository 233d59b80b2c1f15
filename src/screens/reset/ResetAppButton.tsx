import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '../../components/forms/TextField';
import { Button } from '../../components/ui/Button';
import { Dialog } from '../../components/ui/Dialog';
import { Notice } from '../../components/ui/Notice';
import { resetApp } from '../../state/resetApp';
import { useSession } from '../common/session';

/** The same in every language. */
const WORD = 'RESET';

/** Needs no ledger, navigator or toast, so it also works on the lock screen. */
export function ResetAppButton(): ReactElement {
  const { t } = useTranslation();
  const { store, reopen } = useSession();
  const [step, setStep] = useState<'closed' | 'asking' | 'working' | 'failed'>(
    'closed',
  );
  const [typed, setTyped] = useState('');
  const agreed = typed.trim().toUpperCase() === WORD;

  function close(): void {
    if (step === 'working') {
      return;
    }
    if (step === 'failed') {
      // The attempt closed the store.
      void reopen();
    }
    setStep('closed');
    setTyped('');
  }

  async function reset(): Promise<void> {
    setStep('working');
    try {
      await resetApp(store, reopen);
      setStep('closed');
    } catch {
      setStep('failed');
    }
  }

  return (
    <>
      <Button
        label={t('restore.reset.button')}
        icon="trash-outline"
        variant="dangerText"
        onPress={() => setStep('asking')}
        testID="reset-app"
      />
      <Dialog
        visible={step !== 'closed'}
        title={t('restore.reset.title')}
        message={t('restore.reset.message')}
        icon="trash-outline"
        colour="danger"
        onClose={close}
      >
        <TextField
          label={t('restore.reset.typeWord', { word: WORD })}
          value={typed}
          onChange={setTyped}
          autoCapitalize="characters"
          autoCorrect={false}
          testID="reset-word"
        />
        {step === 'failed' && (
          <Notice
            tone="error"
            message={t('restore.reset.failed')}
            testID="reset-error"
          />
        )}
        <Button
          label={t(
            step === 'failed' ? 'common.retry' : 'restore.reset.confirm',
          )}
          variant="danger"
          disabled={!agreed}
          busy={step === 'working'}
          onPress={reset}
          testID="reset-confirm"
        />
        <Button
          label={t('common.cancel')}
          variant="secondary"
          disabled={step === 'working'}
          onPress={close}
          testID="reset-cancel"
        />
      </Dialog>
    </>
  );
}
