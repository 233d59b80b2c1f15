import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { CoveredContext } from '../../../components/ui/CoveredContext';
import { showToast } from '../../../components/ui/toast';
import type { Ledger } from '../../../ledger/ledger';
import { catchUp } from '../../../ledger/schedule';
import { useLedgerStore } from '../../../state/LedgerProvider';
import { useToday } from '../../../state/useToday';
import { describeSaveProblem, showSaveProblem } from '../../common/saveProblem';
import { currentMoment } from '../currentMoment';
import { describePosted } from '../describePosted';
import { nowAndOnReturn } from '../nowAndOnReturn';

const NEWS_MS = 6000;

/** Posts what is due on opening, on a return, on a new day, and when rules or accounts change, as in a restore. */
export function useCatchUp(): void {
  const { t } = useTranslation();
  const store = useLedgerStore();
  const today = useToday();
  const covered = useContext(CoveredContext);

  useEffect(() => {
    // It waits behind the lock, where nobody would see what was posted.
    if (covered) {
      return undefined;
    }
    let tried: Ledger | undefined;
    let running = false;

    async function post(): Promise<void> {
      try {
        const undo = await store.saveNew(ledger =>
          catchUp(ledger, currentMoment()),
        );
        const message = describePosted(undo.remove?.entries, t);
        if (message) {
          showToast({ message, durationMs: NEWS_MS });
        }
      } catch (error) {
        const { message: reason, canRetry } = describeSaveProblem(error, t);
        const message = t('recurring.notPosted', { reason });
        showSaveProblem({ message, canRetry }, run, t);
      }
    }

    async function run(): Promise<void> {
      if (running) {
        return;
      }
      tried = store.redux.getState().ledger;
      if (catchUp(tried, currentMoment())) {
        running = true;
        await post();
        running = false;
        runIfChanged();
      }
    }

    // A failed write brings the same tables back, so it does not set off another try.
    function runIfChanged(): void {
      const { recurringRules, accounts } = store.redux.getState().ledger;
      if (
        recurringRules !== tried?.recurringRules ||
        accounts !== tried.accounts
      ) {
        run();
      }
    }

    const stops = [nowAndOnReturn(run), store.redux.subscribe(runIfChanged)];
    return () => stops.forEach(stop => stop());
  }, [store, today, covered, t]);
}
