import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../components/format/useFormats';
import { AmountField } from '../../../components/forms/AmountField';
import { AppText } from '../../../components/ui/AppText';
import { Sheet } from '../../../components/ui/Sheet';
import { currencyOf } from '../../../ledger/ledger';
import { confirmPeriod } from '../../../ledger/schedule';
import type { DueStatus } from '../../../ledger/scheduleStatus';
import { useLedger } from '../../../state/LedgerProvider';
import { currentInstant } from '../../../state/stamps';
import { SaveButton } from '../../common/SaveButton';
import { useAskToDiscard } from '../../common/useDiscardGuard';
import { useFieldRules } from '../../common/useFieldRules';
import { useFormSave } from '../../common/useFormSave';
import { useQuickSave } from '../../common/useQuickSave';

interface Amounts {
  amount: string;
  received: string;
  fee: string;
}

interface ConfirmSheetProps {
  status: DueStatus;
  onClose: () => void;
}

/** Posts one due period, with amounts that may differ from its rule. Mount it only while it is open. */
export function ConfirmSheet({
  status: { rule, date },
  onClose,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const ledger = useLedger();
  const { checkAmount, readAmount, writeAmount } = useFieldRules();
  const saving = useFormSave();
  const { offerUndo } = useQuickSave();
  const askToDiscard = useAskToDiscard();
  const transfer = rule.kind === 'transfer' ? rule : null;
  const [[currency, toCurrency]] = useState<[string, string]>(() => [
    currencyOf(ledger, rule.accountId),
    currencyOf(ledger, transfer?.toAccountId ?? rule.accountId),
  ]);
  const across = currency !== toCurrency;
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm<Amounts>({
    defaultValues: {
      amount: writeAmount(rule.amountMinor, currency),
      received: writeAmount(transfer?.toAmountMinor ?? 0, toCurrency),
      fee: writeAmount(transfer?.fee?.amountMinor ?? 0, currency),
    },
  });

  const submit = handleSubmit(async ({ amount, received, fee }) => {
    const undo = await saving.save(current =>
      confirmPeriod(current, { ruleId: rule.id, date }, currentInstant(), {
        amountMinor: readAmount(amount, currency),
        toAmountMinor: readAmount(across ? received : amount, toCurrency),
        feeMinor: readAmount(fee, currency),
      }),
    );
    if (undo) {
      onClose();
      offerUndo(
        t('recurring.confirmed', { name: rule.name, date: formats.day(date) }),
        undo,
      );
    }
  });

  const amountField = (
    name: keyof Amounts,
    label: string,
    unit: string,
  ): ReactElement => (
    <Controller
      control={control}
      name={name}
      rules={{
        validate: text => checkAmount(text, unit, { optional: name === 'fee' }),
      }}
      render={({ field, fieldState }) => (
        <AmountField
          {...field}
          label={label}
          currency={unit}
          hero={name === 'amount' && !across}
          error={fieldState.error?.message}
          testID={`due-${name}`}
        />
      )}
    />
  );

  return (
    <Sheet
      visible
      title={rule.name}
      onClose={() => askToDiscard(isDirty, onClose)}
      footer={
        <SaveButton
          saving={saving}
          label={t('recurring.confirm')}
          onPress={submit}
          testID="due-confirm"
        />
      }
    >
      <AppText variant="detail" colour="muted">
        {t('recurring.confirmHint', { date: formats.dayLong(date) })}
      </AppText>
      {amountField(
        'amount',
        t(across ? 'recurring.sent' : 'common.amount'),
        currency,
      )}
      {across && amountField('received', t('recurring.received'), toCurrency)}
      {transfer?.fee && amountField('fee', t('recurring.fee'), currency)}
    </Sheet>
  );
}
