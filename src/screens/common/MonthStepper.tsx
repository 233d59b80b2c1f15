import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePeriodLabel } from '../../components/format/usePeriodLabel';
import { PeriodStepper } from '../../components/ui/PeriodStepper';
import { addMonths, type Month } from '../../ledger/calendar';
import { useSettings } from '../../state/LedgerProvider';
import { useCurrentMonth } from '../../state/useToday';

export interface MonthChoice {
  month: Month;
  onChange: (month: Month) => void;
}

/** Steps through budget months, with a way back to the running one. */
export function MonthStepper({ month, onChange }: MonthChoice): ReactElement {
  const { t } = useTranslation();
  const current = useCurrentMonth();
  const toCurrent = {
    label: t('dashboard.thisMonth'),
    onPress: () => onChange(current),
    testID: 'period-current',
  };
  return (
    <PeriodStepper
      {...usePeriodLabel({ kind: 'month', month }, useSettings().monthStartDay)}
      onStep={steps => onChange(addMonths(month, steps))}
      reset={month === current ? undefined : toCurrent}
    />
  );
}
