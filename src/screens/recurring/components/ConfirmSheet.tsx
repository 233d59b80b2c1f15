import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../components/format/useFormats';
import { AppText } from '../../../components/ui/AppText';
import { currencyOf } from '../../../ledger/ledger';
import { confirmPeriod } from '../../../ledger/schedule';
import type { DueStatus } from '../../../ledger/scheduleStatus';
import { useLedger } from '../../../state/LedgerProvider';
import { currentInstant } from '../../../state/stamps';
import { FormAmount } from '../../common/formFields';
import { FormSheet } from '../../common/FormSheet';
import { useFieldRules } from '../../common/useFieldRules';
import { useFormSave } from '../../common/useFormSave';
import { useQuickSave } from '../../common/useQuickSave';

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
  const { readAmount, writeAmount } = useFieldRules();
  const saving = useFormSave();
  const { offerUndo } = useQuickSave();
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
  } = useForm({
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

  return (
    <FormSheet
      title={rule.name}
      saving={saving}
      saveLabel={t('recurring.confirm')}
      isDirty={isDirty}
      onSave={submit}
      onClose={onClose}
    >
      <AppText variant="detail" colour="muted">
        {t('recurring.confirmHint', { date: formats.dayLong(date) })}
      </AppText>
      <FormAmount
        control={control}
        name="amount"
        label={t(across ? 'recurring.sent' : 'common.amount')}
        currency={currency}
        hero={!across}
        testID="due-amount"
      />
      {across && (
        <FormAmount
          control={control}
          name="received"
          label={t('recurring.received')}
          currency={toCurrency}
          testID="due-received"
        />
      )}
      {transfer?.fee && (
        <FormAmount
          control={control}
          name="fee"
          rule={{ optional: true }}
          label={t('recurring.fee')}
          currency={currency}
          testID="due-fee"
        />
      )}
    </FormSheet>
  );
}
