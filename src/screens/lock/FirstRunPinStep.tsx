import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BarePage } from '../../components/ui/BarePage';
import { Button } from '../../components/ui/Button';
import { Intro } from '../../components/ui/Intro';
import { appLock } from '../../state/lock/appLock';
import { NewPin } from './components/NewPin';
import { NewRecoveryCode } from './components/NewRecoveryCode';

interface StepProps {
  onDone: () => void;
}

export function FirstRunPinStep(props: StepProps): ReactElement {
  return (
    <BarePage>
      <Step {...props} />
    </BarePage>
  );
}

function Step({ onDone }: StepProps): ReactElement {
  const { t } = useTranslation();
  // The app was closed between setting a PIN and finishing first run.
  const [hadPin] = useState(() => appLock.getState().hasPin);
  const [code, setCode] = useState<string | null>(null);
  if (code !== null) {
    return <NewRecoveryCode code={code} onDone={onDone} />;
  }
  if (hadPin) {
    return (
      <>
        <Intro
          icon="lock-closed-outline"
          title={t('lock.newPin.alreadySet')}
          message={t('lock.newPin.alreadySetHint')}
        />
        <Button
          label={t('common.continue')}
          onPress={onDone}
          testID="first-run-next"
        />
      </>
    );
  }
  return (
    <NewPin onChosen={pin => appLock.setPin(pin).then(setCode)}>
      <Button
        compact
        variant="text"
        label={t('lock.newPin.skip')}
        onPress={onDone}
        testID="first-run-skip-pin"
      />
    </NewPin>
  );
}
