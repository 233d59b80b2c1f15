import { budgetsOf } from './budgets';
import { addMonths, type Month } from './calendar';
import { getById, type Ledger } from './ledger';
import type { Budget } from './schema';

export interface BudgetCopy {
  /** For categories that have no limit yet. */
  fresh: Budget[];
  /** These would overwrite a different limit, so the user is asked. */
  replacing: Budget[];
}

/** Last month's limits for a month, each in its own currency. Archived categories stay behind. */
export function copyOfLastMonth(
  ledger: Ledger,
  month: Month,
  newId: () => string,
): BudgetCopy {
  const present = budgetsOf(ledger, month);
  const copy: BudgetCopy = { fresh: [], replacing: [] };
  for (const budget of budgetsOf(ledger, addMonths(month, -1))) {
    if (getById(ledger.categories, budget.categoryId).archived) {
      continue;
    }
    const own = present.find(
      ({ categoryId }) => categoryId === budget.categoryId,
    );
    if (!own) {
      copy.fresh.push({ ...budget, id: newId(), month });
    } else if (
      own.limitMinor !== budget.limitMinor ||
      own.currency !== budget.currency
    ) {
      copy.replacing.push({ ...budget, id: own.id, month });
    }
  }
  return copy;
}
