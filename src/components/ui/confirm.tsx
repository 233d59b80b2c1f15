import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { createSlot } from './createSlot';
import { Dialog } from './Dialog';
import type { IconName } from './Icon';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  icon?: IconName;
  confirmTestID?: string;
}

type Confirm = (question: Question) => Promise<boolean>;

const slot = createSlot<Question & { resolve: (agreed: boolean) => void }>();

function answer(agreed: boolean): void {
  slot.get()?.resolve(agreed);
  slot.set(null);
}

const confirm: Confirm = question => {
  answer(false);
  return new Promise(resolve => slot.set({ ...question, resolve }));
};

/** Asks in a dialog. Closing it any other way than by agreeing answers false. */
export function useConfirm(): Confirm {
  return confirm;
}

export function ConfirmHost(): ReactElement | null {
  const { t } = useTranslation();
  const question = slot.useContent();
  if (!question) {
    return null;
  }
  const { title, message, icon, destructive } = question;
  return (
    <Dialog
      visible
      title={title}
      message={message}
      icon={icon ?? (destructive ? 'alert-circle-outline' : undefined)}
      colour={destructive ? 'danger' : 'accent'}
      onClose={() => answer(false)}
    >
      <Button
        label={question.confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        onPress={() => answer(true)}
        testID={question.confirmTestID ?? 'confirm'}
      />
      <Button
        label={question.cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={() => answer(false)}
        testID="confirm-cancel"
      />
    </Dialog>
  );
}
