import { useMemo, useState } from 'react';
import { findById } from '../../../ledger/ledger';
import type { SelectionScope } from '../../../ledger/selection';
import { useLedger } from '../../../state/LedgerProvider';
import { useCurrentMonth } from '../../../state/useToday';
import type { ViewScope } from '../../common/routes';

export interface ExportScope {
  /** As the controls show it. It keeps its period while "all time" is on. */
  view: Required<ViewScope>;
  scope: SelectionScope;
  change(part: ViewScope): void;
}

/** Starts from what the last screen was showing, or else from this month. */
export function useExportScope(opened: ViewScope = {}): ExportScope {
  const { accounts, categories } = useLedger();
  const month = useCurrentMonth();
  const [view, setView] = useState<Required<ViewScope>>(() => ({
    period: opened.period ?? { kind: 'month', month },
    allTime: opened.allTime ?? false,
    // An old address may name records that are gone.
    accountIds: opened.accountIds?.filter(id => findById(accounts, id)) ?? [],
    categoryIds:
      opened.categoryIds?.filter(id => findById(categories, id)) ?? [],
    types: opened.types ?? [],
    text: opened.text ?? '',
  }));
  const scope = useMemo(() => {
    const { allTime, period, ...filters } = view;
    return { ...filters, period: allTime ? null : period };
  }, [view]);
  return {
    view,
    scope,
    change: part => setView(before => ({ ...before, ...part })),
  };
}
