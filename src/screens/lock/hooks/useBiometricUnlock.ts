import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { appLock, useLock } from '../../../state/lock/appLock';

interface BiometricUnlock {
  /** Null while biometrics are off. */
  prompt: (() => void) | null;
  /** A change of enrolment has just turned them off. */
  changed: boolean;
}

/** Prompts once by itself for each time that the app locks, and again on request. */
export function useBiometricUnlock(): BiometricUnlock {
  const { t } = useTranslation();
  const { biometricsEnabled, away, status } = useLock();
  const [changed, setChanged] = useState(false);
  const hasPrompted = useRef(false);

  const prompt = useCallback(async () => {
    hasPrompted.current = true;
    const verdict = await appLock.enterBiometrics({
      title: t('lock.biometrics.prompt'),
      cancel: t('lock.biometrics.usePin'),
    });
    setChanged(verdict === 'changed');
  }, [t]);

  const isDue = biometricsEnabled && status === 'locked' && !away;
  useEffect(() => {
    if (isDue && !hasPrompted.current) {
      void prompt();
    }
  }, [isDue, prompt]);

  return { prompt: biometricsEnabled ? prompt : null, changed };
}
