import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../components/format/useFormats';
import { TextField } from '../../components/forms/TextField';
import { Button } from '../../components/ui/Button';
import { PushedScreen } from '../../components/ui/PushedScreen';
import { parseRate } from '../../ledger/amountInput';
import { decimalsOf, isCurrency } from '../../ledger/currencies';
import { rateFault } from '../../ledger/integrity';
import { decimalMarkOf } from '../../ledger/money';
import { convert, pairKey } from '../../ledger/rates';
import { exchangeRateSchema } from '../../ledger/schema';
import { useLedger } from '../../state/LedgerProvider';
import { currentInstant } from '../../state/stamps';
import { CurrencyField } from '../common/CurrencyField';
import { EDITED } from '../common/formFields';
import { useParams } from '../common/routes';
import { SaveButton } from '../common/SaveButton';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { useFieldRules } from '../common/useFieldRules';
import { useFormSave } from '../common/useFormSave';
import { useQuickSave } from '../common/useQuickSave';

const EXAMPLE_UNITS = 100;

export function RateScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { exchangeRates, settings } = useLedger();
  const saving = useFormSave();
  const { offerUndo } = useQuickSave();
  const { check } = useFieldRules();
  const asked = {
    base: settings.baseCurrency,
    currency: '',
    ...useParams<'Rate'>(),
  };
  const [stored] = useState(() =>
    exchangeRates.find(rate => pairKey(rate) === pairKey(asked)),
  );
  const pair = stored ?? asked;
  const { control, formState, handleSubmit, setValue, watch } = useForm({
    defaultValues: {
      base: pair.base,
      currency: pair.currency,
      text:
        stored?.ratePerBase.replace('.', decimalMarkOf(formats.locale)) ?? '',
    },
  });
  const close = useDiscardGuard(formState.isDirty);
  const { base, currency, text } = watch();
  const draft = {
    base,
    currency,
    ratePerBase: parseRate(text, formats.locale) ?? '',
    updatedAt: currentInstant(),
  };
  const fault = rateFault(draft);
  const currencyError = isCurrency(currency)
    ? fault && t(`storage.problems.${fault.problem}`)
    : t('rates.chooseCurrency');

  // A worked example shows a slipped decimal, or a rate typed the wrong way round.
  function example(): string | undefined {
    if (fault || !exchangeRateSchema.safeParse(draft).success) {
      return undefined;
    }
    const minor = EXAMPLE_UNITS * 10 ** decimalsOf(base);
    const worth = convert(minor, base, currency, [draft]);
    return worth === null
      ? undefined
      : `${formats.money(minor, base)} = ${formats.money(worth, currency)}`;
  }

  function swap(): void {
    setValue('base', currency, EDITED);
    setValue('currency', base, EDITED);
    // A stored rate would be wrong the other way round.
    if (!formState.dirtyFields.text) {
      setValue('text', '', EDITED);
    }
  }

  const submit = handleSubmit(async () => {
    if (
      !currencyError &&
      (await saving.save({ add: { exchangeRates: [draft] } }))
    ) {
      close();
    }
  });

  async function remove(): Promise<void> {
    const undo =
      stored && (await saving.save({ remove: { exchangeRates: [stored] } }));
    if (undo) {
      close();
      offerUndo(t('rates.deleted'), undo);
    }
  }

  return (
    <PushedScreen
      title={t('rates.rate')}
      footer={<SaveButton saving={saving} onPress={submit} />}
    >
      <CurrencyField
        label={t('rates.from')}
        value={base}
        onChange={code => setValue('base', code, EDITED)}
        disabled={stored !== undefined}
        testID="rate-base"
      />
      <CurrencyField
        label={t('rates.to')}
        value={currency || null}
        onChange={code => setValue('currency', code, EDITED)}
        disabled={stored !== undefined}
        error={(formState.isSubmitted && currencyError) || undefined}
        testID="rate-currency"
      />
      <Controller
        control={control}
        name="text"
        rules={{
          validate: typed =>
            check(
              exchangeRateSchema.shape.ratePerBase,
              parseRate(typed, formats.locale),
            ),
        }}
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('rates.oneUnit', { currency: base })}
            value={field.value}
            onChange={field.onChange}
            suffix={currency}
            inputMode="decimal"
            autoFocus={pair.currency !== ''}
            action={
              currency
                ? {
                    label: t('rates.swap'),
                    icon: 'swap-vertical',
                    onPress: swap,
                    testID: 'rate-swap',
                  }
                : undefined
            }
            hint={example()}
            error={fieldState.error?.message}
            testID="rate-value"
          />
        )}
      />
      {stored && (
        <Button
          label={t('common.delete')}
          variant="dangerText"
          icon="trash-outline"
          onPress={remove}
          testID="delete"
        />
      )}
    </PushedScreen>
  );
}
