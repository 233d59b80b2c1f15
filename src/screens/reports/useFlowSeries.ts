import { useTranslation } from 'react-i18next';
import type { Series } from '../../components/charts/Legend';

export function useFlowSeries(): Series[] {
  const { t } = useTranslation();
  return [
    { label: t('common.totals.income'), colour: 'income' },
    { label: t('common.totals.expense'), colour: 'expense' },
  ];
}
