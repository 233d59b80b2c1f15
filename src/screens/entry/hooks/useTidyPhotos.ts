import { useEffect } from 'react';
import { useLedgerStore } from '../../../state/LedgerProvider';
import { keepPhotosTidy } from '../../../state/photoKeeping';
import { ERROR_MS } from '../../common/saveProblem';
import { UNDO_MS } from '../../common/useQuickSave';

/** An undo whose write fails can still be retried while its error shows. */
const GRACE_MS = UNDO_MS + ERROR_MS;

/** Removes a receipt's photo once its entry's delete can no longer be undone. */
export function useTidyPhotos(): void {
  const store = useLedgerStore();
  useEffect(() => keepPhotosTidy(store, GRACE_MS), [store]);
}
