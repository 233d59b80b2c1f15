import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../components/format/useFormats';
import { Divider } from '../../../components/ui/Divider';
import { IconBadge } from '../../../components/ui/IconBadge';
import type { Month } from '../../../ledger/calendar';
import { breakdownOf, type DrillScope } from '../../../ledger/drillDown';
import { overviewOf, ratesBehind } from '../../../ledger/overview';
import type { Category } from '../../../ledger/schema';
import { useLedger } from '../../../state/LedgerProvider';
import { useToday } from '../../../state/useToday';
import { useBaseMoney } from '../hooks/useBaseMoney';
import { AccountSplitCard } from './AccountSplitCard';
import { BudgetCard } from './BudgetCard';
import { ChangeSummary } from './ChangeSummary';
import { HistoryCard } from './HistoryCard';
import { TotalCard } from './TotalCard';
import { ValuedEntryList } from './ValuedEntryList';

interface CategoryFiguresProps {
  category: Category;
  scope: DrillScope;
  lastMonth: Month;
  onChooseMonth: (month: Month) => void;
}

export function CategoryFigures(props: CategoryFiguresProps): ReactElement {
  const { category, scope } = props;
  const { t } = useTranslation();
  const { percent } = useFormats();
  const money = useBaseMoney();
  const ledger = useLedger();
  const breakdown = useMemo(() => breakdownOf(ledger, scope), [ledger, scope]);
  const { rows, totalMinor, differences } = overviewOf(
    ledger,
    scope,
    useToday(),
  );
  const isThis = (item: { category: Category }): boolean =>
    item.category.id === category.id;
  const row = rows.find(isThis);
  const change = differences.categories.find(isThis);
  return (
    <ValuedEntryList
      breakdown={breakdown}
      kind={scope.kind}
      rates={ratesBehind(ledger, scope, scope.categoryIds)}
    >
      {showEntries => (
        <>
          <TotalCard
            breakdown={breakdown}
            scope={scope}
            onShowEntries={showEntries}
            badge={
              <IconBadge
                icon={category.icon}
                colour={category.colour}
                size={52}
              />
            }
            detail={
              row &&
              t('spending.shareOfTotal', {
                share: percent(row.share),
                total: money(totalMinor),
              })
            }
          >
            {change && <Divider />}
            {change && (
              <ChangeSummary
                change={change}
                scope={scope}
                comparison={differences}
              />
            )}
          </TotalCard>
          <HistoryCard {...props} />
          {scope.kind === 'expense' && (
            <BudgetCard
              category={category}
              scope={scope}
              budget={row?.budget ?? null}
            />
          )}
          <AccountSplitCard breakdown={breakdown} />
        </>
      )}
    </ValuedEntryList>
  );
}
