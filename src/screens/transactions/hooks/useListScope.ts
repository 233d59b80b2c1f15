import { useCallback, useMemo, useState } from 'react';
import type { Month } from '../../../ledger/calendar';
import { useCurrentMonth } from '../../../state/useToday';
import { useParams, type ViewScope } from '../../common/routes';

export type ListScope = Required<Omit<ViewScope, 'text'>>;

export const NO_FILTERS = { accountIds: [], categoryIds: [], types: [] };

interface ListScopeState {
  scope: ListScope;
  change: (part: ViewScope) => void;
  text: string;
  setText: (text: string) => void;
}

function completed(scope: ViewScope, month: Month): ListScope {
  return {
    period: scope.period ?? { kind: 'month', month },
    allTime: scope.allTime ?? false,
    accountIds: scope.accountIds ?? [],
    categoryIds: scope.categoryIds ?? [],
    types: scope.types ?? [],
  };
}

/** What the list shows. It starts afresh each time that another screen opens the tab with a scope. */
export function useListScope(): ListScopeState {
  const month = useCurrentMonth();
  const asked = useParams<'Transactions'>()?.scope;
  const [lastAsked, setLastAsked] = useState(asked);
  const [chosen, setChosen] = useState<ViewScope>(asked ?? {});
  const [text, setText] = useState('');
  if (asked && asked !== lastAsked) {
    setLastAsked(asked);
    setChosen(asked);
    setText('');
  }
  const scope = useMemo(() => completed(chosen, month), [chosen, month]);
  const change = useCallback(
    (part: ViewScope) => setChosen(current => ({ ...current, ...part })),
    [],
  );
  return { scope, change, text, setText };
}
