import {
  budgetFault,
  capacityProblem,
  entryFault,
  type Fault,
  rateFault,
  ruleFault,
} from '../../ledger/integrity';
import type { Entry } from '../../ledger/entries';
import type { Ledger } from '../../ledger/ledger';
import { pairKey } from '../../ledger/rates';
import type { Transaction, Transfer } from '../../ledger/schema';
import { type Steps, stretch } from '../steps';
import { checkList, onlyOnce } from './lists';
import { BackupRefused } from './refusal';

/** A file's entries in its own order, by which a refusal counts them. */
export interface EntryLists {
  transactions: Transaction[];
  transfers: Transfer[];
}

function* checkTables(ledger: Ledger): Steps<void> {
  for (const list of [
    'accounts',
    'categories',
    'budgets',
    'recurringRules',
  ] as const) {
    const idFault = onlyOnce('id');
    yield* checkList<{ id: string }>(list, ledger[list], ({ id }) =>
      idFault(id),
    );
  }
  // Repeats go first: with one in the list, `budgetFault` searches it for every budget.
  const slotFault = onlyOnce('month');
  yield* checkList('budgets', ledger.budgets, budget =>
    slotFault(budget.month + budget.categoryId),
  );
  yield* checkList('budgets', ledger.budgets, budget =>
    budgetFault(ledger, budget),
  );
  yield* checkList('recurringRules', ledger.recurringRules, rule =>
    ruleFault(ledger, rule),
  );
  const pairFault = onlyOnce('currency');
  yield* checkList(
    'exchangeRates',
    ledger.exchangeRates,
    rate => rateFault(rate) ?? pairFault(pairKey(rate)),
  );
}

/** Refuses a ledger of well-formed records that do not fit together. */
export function* checkReferences(
  ledger: Ledger,
  { transactions, transfers }: EntryLists,
): Steps<void> {
  yield* stretch(checkTables(ledger), 0, 0);
  // An entry is found by its id alone, so the two lists cannot share one.
  const idFault = onlyOnce('id');
  const faultOf = (entry: Entry): Fault | null =>
    idFault(entry.id) ?? entryFault(ledger, entry);
  yield* stretch(checkList('transfers', transfers, faultOf), 0, 0.1);
  yield* stretch(checkList('transactions', transactions, faultOf), 0.1, 1);
  const problem = capacityProblem(ledger);
  if (problem) {
    throw new BackupRefused(problem);
  }
}
