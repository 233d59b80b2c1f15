import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../components/forms/OptionList';
import { SelectField } from '../../components/forms/SelectField';
import { useFormats } from '../../components/format/useFormats';
import { currencyName } from '../../formats/currencyName';
import { CURRENCIES } from '../../ledger/currencies';
import { useLedgerPart, useSettings } from '../../state/LedgerProvider';

const WIDELY_USED = ['EUR', 'USD', 'GBP', 'JPY', 'CHF'];

/** Every currency, with those that the user has at the top. */
export function useCurrencyOptions(chosen: string | null): Option[] {
  const { locale } = useFormats();
  const { baseCurrency } = useSettings();
  const accounts = useLedgerPart(ledger => ledger.accounts);
  return useMemo(() => {
    const own = [
      chosen ?? baseCurrency,
      baseCurrency,
      ...accounts.map(account => account.currency),
    ];
    return [...new Set([...own, ...WIDELY_USED, ...CURRENCIES])].map(code => ({
      id: code,
      label: code,
      // Naming every currency is slow on a phone, so a name is made only when it is shown or searched.
      get detail() {
        return currencyName(code, locale);
      },
    }));
  }, [accounts, baseCurrency, chosen, locale]);
}

interface CurrencyFieldProps {
  label?: string;
  value: string | null;
  onChange: (currency: string) => void;
  error?: string;
  hint?: string;
  disabled?: boolean;
  testID?: string;
}

export function CurrencyField({
  label,
  ...field
}: CurrencyFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SelectField
      label={label ?? t('common.currency')}
      options={useCurrencyOptions(field.value)}
      {...field}
    />
  );
}
