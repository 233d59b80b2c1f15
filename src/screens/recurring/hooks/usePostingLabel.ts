import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../components/format/useFormats';
import type { Ledger } from '../../../ledger/ledger';
import { outlookOf } from '../../../ledger/scheduleEdits';
import { useToday } from '../../../state/useToday';
import type { EntryValues } from '../../entry/entryValues';
import { readTransfer } from '../../entry/transferValues';

/** The Save button's words if saving posts several entries. The notice that says so can be out of view, but the button never is. */
export function usePostingLabel(
  ledger: Ledger,
  values: EntryValues | null,
  ruleId?: string,
): string | undefined {
  const { t } = useTranslation();
  const { locale } = useFormats();
  const today = useToday();
  if (
    !values?.repeat?.autoPost ||
    (values.type === 'transfer' &&
      readTransfer(ledger, values, locale).toCurrency !== null)
  ) {
    return undefined;
  }
  const timing = { ...values.repeat, startDate: values.date };
  const { count } = outlookOf(ledger, timing, ruleId, today);
  return count > 1 ? t('recurring.saveAndPost', { count }) : undefined;
}
