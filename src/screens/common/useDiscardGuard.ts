import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/ui/confirm';
import { useAppNavigation } from './routes';

/** For a screen that would lose something other than input. */
interface Wording {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

/** Runs `leave` at once, or after asking if there is unsaved input. */
export function useAskToDiscard(
  wording?: Wording,
): (isDirty: boolean, leave: () => void) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return async (isDirty, leave) => {
    const question = {
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.keep'),
      destructive: true,
      ...wording,
    };
    if (!isDirty || (await confirm(question))) {
      leave();
    }
  };
}

/** Asks before a screen with unsaved input closes. Returns the way to close it without asking. */
export function useDiscardGuard(
  isDirty: boolean,
  wording?: Wording,
): () => void {
  const navigation = useAppNavigation();
  const askToDiscard = useAskToDiscard(wording);
  const finished = useRef(false);
  usePreventRemove(isDirty, ({ data }) =>
    askToDiscard(!finished.current, () => navigation.dispatch(data.action)),
  );
  return () => {
    finished.current = true;
    // The user may have left while the save was running.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
