import { useTranslation } from 'react-i18next';
import { type Period, quarterOf, rangeOf } from '../../ledger/periods';
import { useFormats } from './useFormats';

interface PeriodLabel {
  label: string;
  /** The period's days, where its name does not tell them. */
  subtitle?: string;
}

export function usePeriodLabel(period: Period, startDay: number): PeriodLabel {
  const { t } = useTranslation();
  const formats = useFormats();
  const days = formats.range(rangeOf(period, startDay));
  if (period.kind === 'custom') {
    return { label: days };
  }
  const year = period.month.slice(0, 4);
  const quarter = quarterOf(period.month);
  const labels = {
    month: formats.month(period.month),
    quarter: t('common.period.quarterOfYear', { quarter, year }),
    year,
  };
  const isPlain = startDay === 1 && period.kind !== 'quarter';
  return { label: labels[period.kind], subtitle: isPlain ? undefined : days };
}
