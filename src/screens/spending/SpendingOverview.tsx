import { type ReactElement, useState } from 'react';
import type { OverviewScope } from '../../ledger/comparison';
import type { Period } from '../../ledger/periods';
import { FilteredOverview } from './components/FilteredOverview';

/** The overview inside a screen that chooses the period and scrolls. */
export function SpendingOverview({ period }: { period: Period }): ReactElement {
  const [filter, setFilter] = useState<Omit<OverviewScope, 'period'>>({
    kind: 'expense',
  });
  return (
    <FilteredOverview scope={{ ...filter, period }} onChange={setFilter} />
  );
}
