import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ui/ListRow';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { showToast } from '../../../components/ui/toast';
import { secureLock } from '../../../services/secureLock';
import { appLock, useLock } from '../../../state/lock/appLock';

export function BiometricsRow(): ReactElement {
  const { t } = useTranslation();
  const { biometricsEnabled, away } = useLock();
  const [available, setAvailable] = useState(false);
  // Asked again after each absence, in which a finger may have been enrolled.
  useEffect(
    () => void secureLock.biometricAvailable().then(setAvailable),
    [away],
  );

  async function change(enable: boolean): Promise<void> {
    const text = {
      title: t('lock.biometrics.title'),
      cancel: t('common.cancel'),
    };
    try {
      await (enable
        ? appLock.enableBiometrics(text)
        : appLock.disableBiometrics());
    } catch {
      showToast({ tone: 'error', message: t('lock.biometrics.notChanged') });
    }
  }

  const row = {
    title: t('lock.biometrics.title'),
    subtitle: t(
      available ? 'lock.biometrics.hint' : 'lock.biometrics.unavailable',
    ),
    testID: 'biometrics',
  };
  return available || biometricsEnabled ? (
    <SwitchRow {...row} value={biometricsEnabled} onChange={change} />
  ) : (
    <ListRow {...row} />
  );
}
