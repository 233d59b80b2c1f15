import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PinPad } from './PinPad';

interface NewPinProps {
  replaces?: boolean;
  /** Rejects if the PIN could not be stored; repeating it then tries again. */
  onChosen: (pin: string) => Promise<void>;
  children?: ReactNode;
}

/** Asks for a new PIN twice. */
export function NewPin({
  replaces,
  onChosen,
  children,
}: NewPinProps): ReactElement {
  const { t } = useTranslation();
  const [first, setFirst] = useState<string | null>(null);
  const [error, setError] = useState<string>();

  function submit(pin: string): void {
    setError(undefined);
    if (first === null) {
      setFirst(pin);
    } else if (pin === first) {
      onChosen(pin).catch(() => setError(t('lock.saveFailed')));
    } else {
      setFirst(null);
      setError(t('lock.newPin.mismatch'));
    }
  }

  const choose = replaces ? 'lock.newPin.titleToReplace' : 'lock.newPin.title';
  return (
    <PinPad
      title={t(first === null ? choose : 'lock.newPin.repeat')}
      hint={t(first === null ? 'lock.newPin.hint' : 'lock.newPin.repeatHint')}
      error={error}
      onSubmit={submit}
    >
      {children}
    </PinPad>
  );
}
