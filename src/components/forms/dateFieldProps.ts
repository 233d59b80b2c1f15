import { useTranslation } from 'react-i18next';
import type { Day } from '../../ledger/calendar';
import type { FieldProps } from './Field';

export interface DateFieldProps extends FieldProps {
  value: Day | null;
  onChange: (day: Day) => void;
  /** Makes the date optional. */
  onClear?: () => void;
}

/** The link beside the label: "Clear" while an optional date is set. */
export function useDateAction({
  value,
  onClear,
  action,
}: DateFieldProps): FieldProps['action'] {
  const { t } = useTranslation();
  return onClear && value
    ? { label: t('common.clear'), onPress: onClear }
    : action;
}
