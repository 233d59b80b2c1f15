import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../components/format/useFormats';
import { AmountField } from '../../../components/forms/AmountField';
import { AppText } from '../../../components/ui/AppText';
import { confirmPeriod } from '../../../ledger/schedule';
import type { DueStatus } from '../../../ledger/scheduleStatus';
import { useLedger } from '../../../state/LedgerProvider';
import { currentInstant } from '../../../state/stamps';
import { FormSheet } from '../../common/FormSheet';
import { useFieldRules } from '../../common/useFieldRules';
import { useFormSave } from '../../common/useFormSave';
import { useQuickSave } from '../../common/useQuickSave';
import { RateReport } from '../../entry/components/RateReport';
import { ReceivedField } from '../../entry/components/ReceivedField';
import { readTransfer, type TransferValues } from '../../entry/transferValues';
import { ruleValuesOf } from '../ruleValues';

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
  const { checkAmount } = useFieldRules();
  const saving = useFormSave();
  const { offerUndo } = useQuickSave();
  const [defaultValues] = useState(() => ({
    ...ruleValuesOf(ledger, rule, formats.locale),
    // A bill reads as a transfer with only a source.
    fromId: rule.accountId,
    toId: rule.kind === 'transfer' ? rule.toAccountId : null,
  }));
  const form = useForm<TransferValues>({ defaultValues });
  const value = form.watch();
  const { isDirty, isSubmitted: showErrors } = form.formState;
  const reading = readTransfer(ledger, value, formats.locale);
  const { currency, toCurrency, amountMinor, toAmountMinor, feeMinor } =
    reading;

  const onChange = (patch: Partial<TransferValues>): void =>
    form.setValues(patch, { shouldDirty: true });
  const errorOf = (text: string, optional = false): string | undefined =>
    showErrors ? checkAmount(text, currency, { optional }) : undefined;

  async function submit(): Promise<void> {
    if (rule.kind === 'transfer' ? !reading.terms : amountMinor === 0) {
      return;
    }
    const undo = await saving.save(current =>
      confirmPeriod(current, { ruleId: rule.id, date }, currentInstant(), {
        amountMinor,
        toAmountMinor,
        feeMinor,
      }),
    );
    if (undo) {
      onClose();
      offerUndo(
        t('recurring.confirmed', { name: rule.name, date: formats.day(date) }),
        undo,
      );
    }
  }

  const part = { ledger, value, reading, onChange, showErrors };
  return (
    <FormSheet
      title={rule.name}
      saving={saving}
      saveLabel={t('recurring.confirm')}
      isDirty={isDirty}
      onSave={form.handleSubmit(submit)}
      onClose={onClose}
    >
      <AppText variant="detail" colour="muted">
        {t('recurring.confirmHint', { date: formats.dayLong(date) })}
      </AppText>
      <AmountField
        hero
        label={t(toCurrency ? 'entry.sent' : 'common.amount')}
        colour={rule.kind}
        currency={currency}
        error={errorOf(value.amount)}
        value={value.amount}
        onChange={amount => onChange({ amount })}
        testID="due-amount"
      />
      {toCurrency && (
        <>
          <ReceivedField {...part} currency={toCurrency} />
          <RateReport {...part} currency={toCurrency} offersKeep={false} />
        </>
      )}
      {value.fee !== null && (
        <AmountField
          label={t('entry.fee.label')}
          currency={currency}
          error={errorOf(value.fee, true)}
          value={value.fee}
          onChange={fee => onChange({ fee })}
          testID="due-fee"
        />
      )}
    </FormSheet>
  );
}
