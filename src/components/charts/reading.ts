import { useTranslation } from 'react-i18next';
import type { LegendItem } from './Legend';
import type { Step } from './plotLayout';

/** A step with its figures as text. */
export interface Reading extends Omit<Step, 'label'> {
  figures: LegendItem[];
}

export function useSpokenReading(): (reading: Reading) => string {
  const { t } = useTranslation();
  return ({ title, figures }) =>
    [
      title,
      ...figures.map(({ label, value }) =>
        t('charts.figure', { label, value }),
      ),
    ].join('; ');
}
