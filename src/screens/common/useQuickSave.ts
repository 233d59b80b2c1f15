import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/ui/toast';
import type { Change } from '../../ledger/changes';
import { useLedgerStore } from '../../state/LedgerProvider';
import type { Plan } from '../../state/ledgerStore';
import { describeSaveProblem, showSaveProblem } from './saveProblem';

export const UNDO_MS = 5000;

interface QuickSave {
  /**
   * Resolves with whether the first try saved; `onSaved` also follows a Retry.
   * With a message, a toast then offers Undo.
   */
  save(
    plan: Plan,
    undoMessage?: string,
    onSaved?: () => void,
  ): Promise<boolean>;
  offerUndo(message: string, undo: Change): void;
}

/** Saves outside a form. A failure shows as a toast with Retry. */
export function useQuickSave(): QuickSave {
  const { t } = useTranslation();
  const store = useLedgerStore();
  return useMemo(() => {
    function offerUndo(message: string, undo: Change): void {
      showToast({
        message,
        durationMs: UNDO_MS,
        action: { label: t('common.undo'), onPress: () => save(undo) },
      });
    }

    async function save(
      plan: Plan,
      undoMessage?: string,
      onSaved?: () => void,
    ): Promise<boolean> {
      try {
        const undo = await store.save(plan);
        if (undoMessage) {
          offerUndo(undoMessage, undo);
        }
        onSaved?.();
        return true;
      } catch (error) {
        showSaveProblem(
          describeSaveProblem(error, t),
          () => save(plan, undoMessage, onSaved),
          t,
        );
        return false;
      }
    }

    return { save, offerUndo };
  }, [store, t]);
}
