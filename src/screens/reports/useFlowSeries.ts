import { useTranslation } from 'react-i18next';
import type { Series } from '../../components/charts/Legend';

export function useFlowSeries(): Series[] {
  const { t } = useTranslation();
  return [
    { label: t('reports.cashFlow.income'), colour: 'income' },
    { label: t('reports.cashFlow.expense'), colour: 'expense' },
  ];
}
