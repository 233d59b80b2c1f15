import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePeriodLabel } from '../../../components/format/usePeriodLabel';
import { ChipRow } from '../../../components/ui/ChipRow';
import { IconButton } from '../../../components/ui/IconButton';
import { PeriodStepper } from '../../../components/ui/PeriodStepper';
import { shiftPeriod } from '../../../ledger/periods';
import { isFiltered } from '../../../ledger/search';
import { useSettings } from '../../../state/LedgerProvider';
import { useCurrentMonth } from '../../../state/useToday';
import {
  AccountsChip,
  CategoriesChip,
  TypesChip,
} from '../../common/filterChips';
import type { ViewScope } from '../../common/routes';
import { type ListScope, NO_FILTERS } from '../hooks/useListScope';

interface ScopeControlsProps {
  scope: ListScope;
  onChange: (part: ViewScope) => void;
}

export const ScopeControls = memo(function ScopeControlsContent({
  scope,
  onChange,
}: ScopeControlsProps): ReactElement {
  const { t } = useTranslation();
  const month = useCurrentMonth();
  const { period } = scope;
  const labels = usePeriodLabel(period, useSettings().monthStartDay);
  const reset = {
    label: t('transactions.thisMonth'),
    onPress: () => onChange({ period: undefined }),
    testID: 'period-reset',
  };
  const isCurrent = period.kind === 'month' && period.month === month;
  return (
    <>
      <ChipRow scroll>
        {isFiltered(scope) && (
          <IconButton
            icon="close-circle"
            colour="muted"
            label={t('transactions.clearFilters')}
            onPress={() => onChange(NO_FILTERS)}
            testID="filter-clear"
          />
        )}
        <TypesChip
          value={scope.types}
          onChange={types => onChange({ types })}
        />
        <AccountsChip
          value={scope.accountIds}
          onChange={accountIds => onChange({ accountIds })}
        />
        <CategoriesChip
          value={scope.categoryIds}
          onChange={categoryIds => onChange({ categoryIds })}
        />
      </ChipRow>
      {!scope.allTime && (
        <PeriodStepper
          {...labels}
          onStep={steps => onChange({ period: shiftPeriod(period, steps) })}
          reset={isCurrent ? undefined : reset}
        />
      )}
    </>
  );
});
