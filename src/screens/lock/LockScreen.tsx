import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BarePage } from '../../components/ui/BarePage';
import { Button } from '../../components/ui/Button';
import { PushedScreen } from '../../components/ui/PushedScreen';
import { appLock, useLock } from '../../state/lock/appLock';
import { LockLayer } from './components/LockLayer';
import { NewPin } from './components/NewPin';
import { PresentPin } from './components/PresentPin';
import { RecoveryForm } from './components/RecoveryForm';
import { useBiometricUnlock } from './hooks/useBiometricUnlock';

/** Asks for the PIN, or leads through recovery to a new one. */
export function LockScreen({
  onNewCode,
}: {
  onNewCode: (code: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { status } = useLock();
  const biometrics = useBiometricUnlock();
  const [forgot, setForgot] = useState(false);

  function backToPin(): void {
    setForgot(false);
    appLock.lock();
  }

  if (forgot || status !== 'locked') {
    return (
      <LockLayer onBack={backToPin}>
        <PushedScreen title={t('lock.recovery.title')} onBack={backToPin}>
          {status === 'recovering' ? (
            <NewPin
              replaces
              onChosen={pin => appLock.setPin(pin).then(onNewCode)}
            />
          ) : (
            <RecoveryForm />
          )}
        </PushedScreen>
      </LockLayer>
    );
  }
  return (
    <LockLayer>
      <BarePage>
        <PresentPin
          title={t('lock.unlock.title')}
          hint={t(
            biometrics.changed ? 'lock.biometrics.changed' : 'common.appName',
          )}
        >
          {biometrics.prompt && (
            <Button
              compact
              variant="text"
              icon="finger-print-outline"
              label={t('lock.biometrics.use')}
              onPress={biometrics.prompt}
              testID="use-biometrics"
            />
          )}
          <Button
            compact
            variant="text"
            label={t('lock.unlock.forgot')}
            onPress={() => setForgot(true)}
            testID="forgot-pin"
          />
        </PresentPin>
      </BarePage>
    </LockLayer>
  );
}
