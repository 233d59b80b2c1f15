import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../components/format/useFormats';
import { usePeriodLabel } from '../../../components/format/usePeriodLabel';
import {
  type Comparison,
  type Period,
  shiftPeriod,
} from '../../../ledger/periods';
import { useSettings } from '../../../state/LedgerProvider';

/** Says what a period's changes are measured against. */
export function useComparedWith(
  period: Period,
  { running, previous }: Comparison,
): string {
  const { t } = useTranslation();
  const formats = useFormats();
  const { monthStartDay } = useSettings();
  const { label } = usePeriodLabel(shiftPeriod(period, -1), monthStartDay);
  return running
    ? t('spending.change.sameDays', { days: formats.range(previous) })
    : t('spending.change.against', { period: label });
}
