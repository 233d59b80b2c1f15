import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../../components/forms/AmountField';
import { feesCategoryOf } from '../../../ledger/transferFees';
import { CategoryField } from '../../common/recordFields';
import { useFieldRules } from '../../common/useFieldRules';
import { feeNames } from '../feeNames';
import type { TransferPartProps } from './transferPartProps';

export function FeeFields({
  ledger,
  text,
  value: { feeCategoryId },
  reading: { currency },
  onChange,
  showErrors,
}: TransferPartProps & { text: string }): ReactElement {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const fees = feesCategoryOf(ledger, feeNames(t));
  const error = rules.checkAmount(text, currency, { optional: true });
  return (
    <>
      <AmountField
        autoFocus={text === ''}
        label={t('entry.fee.label')}
        hint={t('entry.fee.hint')}
        testID="transfer-fee"
        currency={currency}
        action={{
          label: t('entry.fee.remove'),
          testID: 'transfer-fee-remove',
          onPress: () => onChange({ fee: null }),
        }}
        error={showErrors ? error : undefined}
        value={text}
        onChange={fee => onChange({ fee })}
      />
      <CategoryField
        kind="expense"
        label={t('entry.fee.category')}
        testID="transfer-fee-category"
        unsaved={fees}
        value={feeCategoryId ?? fees.id}
        onChange={id => onChange({ feeCategoryId: id === fees.id ? null : id })}
      />
    </>
  );
}
