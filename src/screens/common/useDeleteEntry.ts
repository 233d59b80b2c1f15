import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { type Entry, isTransfer } from '../../ledger/entries';
import { useQuickSave } from './useQuickSave';

/** Deletes at once and offers Undo. Resolves with whether it did. */
export function useDeleteEntry(): (
  entry: Entry,
  onDeleted?: () => void,
) => Promise<boolean> {
  const { t } = useTranslation();
  const { save } = useQuickSave();
  return useCallback(
    (entry, onDeleted) =>
      save(
        { remove: { entries: [entry] } },
        t(
          isTransfer(entry)
            ? 'pickers.transferDeleted'
            : 'pickers.transactionDeleted',
        ),
        onDeleted,
      ),
    [save, t],
  );
}
