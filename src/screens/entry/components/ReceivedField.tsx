import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../../components/forms/AmountField';
import { useFieldRules } from '../../common/useFieldRules';
import type { TransferPartProps } from './transferPartProps';

/** What arrives in another currency. It shows a suggestion until something is typed. */
export function ReceivedField({
  currency,
  value: { received },
  reading: { suggestion, asBefore, toAmountMinor },
  onChange,
  showErrors,
}: TransferPartProps & { currency: string }): ReactElement {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const text = received ?? (asBefore || suggestion);
  const suggests = received === null && text !== '';
  const hint = t(asBefore ? 'entry.rate.asBefore' : 'entry.rate.suggested');
  const differs =
    suggestion !== '' &&
    rules.readAmount(suggestion, currency) !== toAmountMinor;
  const backToSuggestion = {
    label: t('entry.rate.useStored'),
    testID: 'transfer-use-rate',
    onPress: () => onChange({ received: null, precedent: null }),
  };
  return (
    <AmountField
      label={t('entry.received')}
      testID="transfer-received"
      currency={currency}
      hint={suggests ? hint : undefined}
      action={differs ? backToSuggestion : undefined}
      error={showErrors ? rules.checkAmount(text, currency) : undefined}
      selectTextOnFocus={suggests}
      value={text}
      onChange={typed => onChange({ received: typed })}
    />
  );
}
