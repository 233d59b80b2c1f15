import { useTranslation } from 'react-i18next';
import type { Series } from '../../components/charts/Legend';

export function useFlowSeries(): Series[] {
  const { t } = useTranslation();
  return [
    { label: t('common.income'), colour: 'income' },
    { label: t('common.expense'), colour: 'expense' },
  ];
}
