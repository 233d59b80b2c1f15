import type { TFunction } from 'i18next';
import { ChangeRefused } from '../../ledger/checkedChange';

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
