import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PushedScreen } from '../../components/ui/PushedScreen';
import { showToast } from '../../components/ui/toast';
import { appLock } from '../../state/lock/appLock';
import { useParams } from '../common/routes';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { NewPin } from './components/NewPin';
import { NewRecoveryCode } from './components/NewRecoveryCode';
import { PresentPin } from './components/PresentPin';

/** Sets a PIN or, once the present one is entered, changes it, turns it off or renews its code. */
export function PinScreen(): ReactElement {
  const { t } = useTranslation();
  const asked = useParams<'Pin'>()?.task;
  const [task] = useState<'set' | NonNullable<typeof asked>>(() => {
    if (!appLock.getState().hasPin) {
      return 'set';
    }
    // In a browser the task comes from the address, which can hold anything.
    return asked === 'disable' || asked === 'recovery' ? asked : 'change';
  });
  const [confirmed, setConfirmed] = useState(false);
  const [code, setCode] = useState<string | null>(null);
  const close = useDiscardGuard(code !== null, {
    title: t('lock.code.leaveTitle'),
    message: t('lock.code.leaveMessage'),
    confirmLabel: t('lock.code.done'),
    cancelLabel: t('common.back'),
  });

  function finish(message: string): void {
    showToast({ message });
    close();
  }

  async function onMatch(): Promise<void> {
    if (task === 'disable') {
      await appLock.removePin();
      finish(t('lock.settings.disabled'));
    } else if (task === 'recovery') {
      setCode(await appLock.renewRecoveryCode());
    } else {
      setConfirmed(true);
    }
  }

  async function change(pin: string): Promise<void> {
    await appLock.changePin(pin);
    finish(t('lock.settings.changed'));
  }

  function step(): ReactElement {
    if (code !== null) {
      return (
        <NewRecoveryCode code={code} replaces={task !== 'set'} onDone={close} />
      );
    }
    if (task === 'set') {
      return <NewPin onChosen={pin => appLock.setPin(pin).then(setCode)} />;
    }
    return confirmed ? (
      <NewPin replaces onChosen={change} />
    ) : (
      <PresentPin
        title={t('lock.settings.present')}
        hint={t(`lock.settings.${task}Hint`)}
        onMatch={onMatch}
      />
    );
  }

  return (
    <PushedScreen title={t(`lock.settings.${task}`)}>{step()}</PushedScreen>
  );
}
