import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { appLock, useLock } from '../../../state/lock/appLock';
import type { Secret } from '../../../state/lock/keeper';

const TICK_MS = 250;

function tick(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_MS);
  return () => clearInterval(timer);
}

/** The countdown in words while wrong tries hold off the next one, and otherwise null. */
export function useWait(secret: Secret): string | null {
  const { t } = useTranslation();
  // A new wait shows at once, not at the next tick.
  useLock();
  const seconds = useSyncExternalStore(tick, () =>
    appLock.secondsToWait(secret),
  );
  if (seconds === 0) {
    return null;
  }
  const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  return seconds <= 60
    ? t('lock.wait.seconds', { seconds })
    : t('lock.wait.minutes', { time });
}
