import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ColourField } from '../../components/forms/ColourField';
import { Field } from '../../components/forms/Field';
import { Chip } from '../../components/ui/Chip';
import { ChipRow } from '../../components/ui/ChipRow';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { isLiability } from '../../ledger/accounts';
import { isAccountInUse } from '../../ledger/integrity';
import {
  type Account,
  ACCOUNT_TYPES,
  accountSchema,
  MAX_LENGTH,
} from '../../ledger/schema';
import { useLedger } from '../../state/LedgerProvider';
import { currentInstant, newId } from '../../state/stamps';
import { ACCOUNT_ICONS } from './accountIcon';
import { CurrencyField } from './CurrencyField';
import { EDITED, FormAmount, FormText } from './formFields';
import { FormSheet } from './FormSheet';
import { nextColour } from './nextColour';
import { useFieldRules } from './useFieldRules';
import { type RecordSheetProps, useRecordSave } from './useRecordSave';

interface AccountSheetProps extends RecordSheetProps<Account> {
  /** The account to edit; a new one without it. */
  account?: Account;
}

export function AccountSheet({
  account,
  ...sheet
}: AccountSheetProps): ReactElement {
  const { t } = useTranslation();
  const ledger = useLedger();
  const { saving, saveRecord } = useRecordSave(sheet, saved => ({
    add: { accounts: [saved] },
  }));
  const { readAmount, writeAmount } = useFieldRules();
  const [original] = useState<Account>(
    () =>
      account ?? {
        id: newId(),
        name: '',
        type: 'bank',
        currency: ledger.settings.baseCurrency,
        openingBalanceMinor: 0,
        colour: nextColour(ledger.accounts),
        archived: false,
        createdAt: currentInstant(),
      },
  );
  const { openingBalanceMinor } = original;
  const { control, formState, handleSubmit, setValue, watch } = useForm({
    defaultValues: {
      ...original,
      opening:
        openingBalanceMinor === 0
          ? ''
          : writeAmount(Math.abs(openingBalanceMinor), original.currency),
      owed: openingBalanceMinor === 0 ? null : openingBalanceMinor < 0,
    },
  });
  const { type, currency, colour } = watch();
  // A card's statement shows what is owed as a positive figure.
  const owed = watch('owed') ?? type === 'card';
  const currencyFixed = isAccountInUse(ledger, original.id);

  const submit = handleSubmit(values => {
    const opening = readAmount(values.opening, currency);
    return saveRecord(
      accountSchema.parse({
        ...values,
        openingBalanceMinor: isLiability(type) || owed ? 0 - opening : opening,
      }),
    );
  });

  return (
    <FormSheet
      title={t(account ? 'pickers.editAccount' : 'pickers.newAccount')}
      saving={saving}
      isDirty={formState.isDirty}
      onSave={submit}
      onClose={sheet.onClose}
    >
      <FormText
        control={control}
        name="name"
        rule={accountSchema.shape.name}
        label={t('common.name')}
        placeholder={t(`pickers.accountTypes.${type}`)}
        maxLength={MAX_LENGTH.accountName}
        autoFocus={!account}
        testID="account-name"
      />
      <Field label={t('pickers.accountType')}>
        <ChipRow>
          {ACCOUNT_TYPES.map(option => (
            <Chip
              key={option}
              label={t(`pickers.accountTypes.${option}`)}
              icon={ACCOUNT_ICONS[option]}
              role="radio"
              selected={option === type}
              onPress={() => setValue('type', option, EDITED)}
              testID={`account-type-${option}`}
            />
          ))}
        </ChipRow>
      </Field>
      <CurrencyField
        value={currency}
        onChange={code => setValue('currency', code, EDITED)}
        disabled={currencyFixed}
        hint={currencyFixed ? t('storage.problems.currencyFixed') : undefined}
        testID="account-currency"
      />
      <FormAmount
        control={control}
        name="opening"
        rule={{ optional: true }}
        currency={currency}
        label={t(
          isLiability(type) ? 'pickers.amountOwed' : 'pickers.openingBalance',
        )}
        testID="account-opening"
      />
      {!isLiability(type) && (
        <SwitchRow
          title={t('pickers.owed')}
          subtitle={t('pickers.owedHint')}
          value={owed}
          onChange={value => setValue('owed', value, EDITED)}
          testID="account-owed"
        />
      )}
      <ColourField
        value={colour}
        onChange={value => setValue('colour', value, EDITED)}
      />
    </FormSheet>
  );
}
