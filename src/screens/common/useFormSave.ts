import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Change } from '../../ledger/changes';
import { useLedgerStore } from '../../state/LedgerProvider';
import type { Plan } from '../../state/ledgerStore';
import { describeSaveProblem, type SaveProblem } from './saveProblem';

export interface FormSave {
  busy: boolean;
  problem: SaveProblem | null;
  /** Resolves with the undo, or with null if nothing was saved. */
  save(plan: Plan): Promise<Change | null>;
  /** The same for a save that has more to do than commit, such as writing a photo. */
  run(job: () => Promise<Change>): Promise<Change | null>;
}

/** Saves a form that closes afterwards. It succeeds at most once, so a double tap saves once. */
export function useFormSave(): FormSave {
  const { t } = useTranslation();
  const store = useLedgerStore();
  const started = useRef(false);
  const [state, setState] = useState<Pick<FormSave, 'busy' | 'problem'>>({
    busy: false,
    problem: null,
  });

  async function run(job: () => Promise<Change>): Promise<Change | null> {
    if (started.current) {
      return null;
    }
    started.current = true;
    setState({ busy: true, problem: null });
    try {
      return await job();
    } catch (error) {
      started.current = false;
      setState({ busy: false, problem: describeSaveProblem(error, t) });
      return null;
    }
  }

  return { ...state, run, save: plan => run(() => store.save(plan)) };
}
