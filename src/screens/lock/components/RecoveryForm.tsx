import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextField } from '../../../components/forms/TextField';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { Stack } from '../../../components/ui/Stack';
import { appLock, useLock } from '../../../state/lock/appLock';
import { isWholeRecoveryCode } from '../../../state/lock/recoveryCode';
import { ResetAppButton } from '../../reset/ResetAppButton';
import { useWait } from '../hooks/useWait';
import { Countdown } from './Countdown';

export function RecoveryForm(): ReactElement {
  const { t } = useTranslation();
  const { status } = useLock();
  const wait = useWait('recovery');
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);

  async function submit(): Promise<void> {
    if (!isWholeRecoveryCode(code)) {
      return setError(t('lock.recovery.incomplete'));
    }
    setError(undefined);
    setBusy(true);
    if ((await appLock.enterRecoveryCode(code)) === 'wrong') {
      setError(t('lock.recovery.wrong'));
    }
    setBusy(false);
  }

  return (
    <>
      <Stack gap="lg" style={styles.form}>
        {status === 'secretGone' ? (
          <Notice
            tone="warning"
            testID="secret-gone"
            message={t('lock.recovery.secretGone')}
          />
        ) : (
          <AppText colour="muted">{t('lock.recovery.message')}</AppText>
        )}
        <TextField
          label={t('lock.recovery.label')}
          hint={t('lock.recovery.hint')}
          error={error}
          value={code}
          onChange={setCode}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={submit}
          testID="recovery-input"
        />
        {wait && <Countdown text={wait} />}
        <Button
          label={t('common.continue')}
          busy={busy}
          disabled={wait !== null}
          onPress={submit}
          testID="recovery-submit"
        />
      </Stack>
      <Card
        title={t('lock.recovery.noCode')}
        subtitle={t('lock.recovery.noCodeMessage')}
      >
        <ResetAppButton />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1 },
});
