import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { appLock } from '../../../state/lock/appLock';
import { triesBeforeWait } from '../../../state/lock/waits';
import { useWait } from '../hooks/useWait';
import { PinPad } from './PinPad';

/** The user is warned of the wait from this many tries before it. */
const WARN_FROM = 2;

interface PresentPinProps {
  title: string;
  hint?: string;
  /** Rejects if what the PIN allows could not be stored. */
  onMatch?: () => void | Promise<void>;
  children?: ReactNode;
}

/** Asks for the PIN that is set. */
export function PresentPin({ onMatch, ...pad }: PresentPinProps): ReactElement {
  const { t } = useTranslation();
  const wait = useWait('pin');
  const [error, setError] = useState<string>();

  function describeWrong(): string | undefined {
    const count = triesBeforeWait(appLock.getState().tries.pin.failed);
    if (count > WARN_FROM) {
      return t('lock.unlock.wrong');
    }
    // With no try left, the countdown says it.
    return count > 0 ? t('lock.unlock.triesLeft', { count }) : undefined;
  }

  async function submit(pin: string): Promise<void> {
    setError(undefined);
    const verdict = await appLock.enterPin(pin);
    if (verdict === 'match') {
      await onMatch?.();
    } else if (verdict === 'wrong') {
      setError(describeWrong());
    } else if (verdict === 'failed') {
      setError(t('lock.unlock.failed'));
    }
  }

  return (
    <PinPad
      {...pad}
      error={error}
      wait={wait}
      onSubmit={pin => submit(pin).catch(() => setError(t('lock.saveFailed')))}
    />
  );
}
