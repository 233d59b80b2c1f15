import type { Month } from '../../ledger/calendar';
import type { DrillScope } from '../../ledger/drillDown';
import type { ViewScope } from '../common/routes';

/** What a route asks for, with this month's expenses for whatever it leaves open. */
export function readScope(
  view: ViewScope | undefined,
  currentMonth: Month,
): DrillScope {
  return {
    period: view?.period ?? { kind: 'month', month: currentMonth },
    kind: view?.types?.[0] === 'income' ? 'income' : 'expense',
    accountIds: view?.accountIds,
    categoryIds: view?.categoryIds,
  };
}

export function toViewScope(scope: DrillScope): ViewScope {
  return {
    period: scope.period,
    types: [scope.kind],
    accountIds: scope.accountIds && [...scope.accountIds],
    categoryIds: scope.categoryIds && [...scope.categoryIds],
  };
}
