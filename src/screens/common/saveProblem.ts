import type { TFunction } from 'i18next';
import { showToast } from '../../components/ui/toast';
import { ChangeRefused } from '../../ledger/checkedChange';

export const ERROR_MS = 15_000;

export interface SaveProblem {
  message: string;
  /** The write failed, as opposed to the change being against the rules. */
  canRetry: boolean;
}

export function describeSaveProblem(error: unknown, t: TFunction): SaveProblem {
  return error instanceof ChangeRefused
    ? { message: t(`storage.problems.${error.reason}`), canRetry: false }
    : { message: t('storage.saveFailed'), canRetry: true };
}

export function showSaveProblem(
  { message, canRetry }: SaveProblem,
  retry: () => void,
  t: TFunction,
): void {
  showToast({
    message,
    tone: 'error',
    durationMs: ERROR_MS,
    action: canRetry ? { label: t('common.retry'), onPress: retry } : undefined,
  });
}
