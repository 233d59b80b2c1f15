import { budgetsOf } from './budgets';
import { addMonths, type Month } from './calendar';
import { getById, type Ledger } from './ledger';
import type { Budget } from './schema';

export interface BudgetCopy {
  from: Month;
  /** For categories that have no limit yet. */
  fresh: Budget[];
  /** These would overwrite a different limit, so the user is asked. */
  replacing: Budget[];
}

/** Last month, unless neither month has a limit: then the latest before them that has. */
function sourceMonth(ledger: Ledger, month: Month): Month {
  const latest = ledger.budgets
    .map(budget => budget.month)
    .filter(other => other <= month)
    .sort()
    .at(-1);
  return latest && latest < month ? latest : addMonths(month, -1);
}

/** Last month's limits for a month, each in its own currency. Archived categories stay behind. */
export function copyOfLastMonth(
  ledger: Ledger,
  month: Month,
  newId: () => string,
): BudgetCopy {
  const present = budgetsOf(ledger, month);
  const from = sourceMonth(ledger, month);
  const copy: BudgetCopy = { from, fresh: [], replacing: [] };
  for (const budget of budgetsOf(ledger, from)) {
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
