import { type ReactElement, type ReactNode, useState } from 'react';
import { BarePage } from '../../components/ui/BarePage';
import { CoveredContext } from '../../components/ui/CoveredContext';
import { useLock } from '../../state/lock/appLock';
import { Concealed } from './components/Concealed';
import { LockLayer } from './components/LockLayer';
import { NewRecoveryCode } from './components/NewRecoveryCode';
import { useLockTriggers } from './hooks/useLockTriggers';
import { LockScreen } from './LockScreen';
import { UnreadableLockScreen } from './UnreadableLockScreen';

/** Mounts the app when the lock first opens, and from then on only hides it. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  useLockTriggers();
  const { status, away, hasPin } = useLock();
  // Kept here, so that the code that follows a recovery outlasts another lock.
  const [newCode, setNewCode] = useState<string | null>(null);
  const [hasOpened, setHasOpened] = useState(false);
  const sealed = status !== 'open' || newCode !== null;
  if (!hasPin && newCode !== null) {
    setNewCode(null);
  }
  if (!sealed && !hasOpened) {
    setHasOpened(true);
  }

  function cover(): ReactNode {
    switch (status) {
      case 'loading':
        return null;
      case 'unreadable':
        return <UnreadableLockScreen />;
      case 'open':
        return (
          newCode !== null &&
          !away && (
            <LockLayer>
              <BarePage>
                <NewRecoveryCode
                  replaces
                  code={newCode}
                  onDone={() => setNewCode(null)}
                />
              </BarePage>
            </LockLayer>
          )
        );
      default:
        return <LockScreen onNewCode={setNewCode} />;
    }
  }

  return (
    <>
      {/* Hidden while away too, or the first frame on return would show figures. */}
      <CoveredContext value={sealed || away}>
        <Concealed sealed={sealed} unseen={away}>
          {hasOpened && children}
        </Concealed>
      </CoveredContext>
      {cover()}
    </>
  );
}
