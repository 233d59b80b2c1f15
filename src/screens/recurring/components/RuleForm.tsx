import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useFormats } from '../../../components/format/useFormats';
import { TextField } from '../../../components/forms/TextField';
import { PushedScreen } from '../../../components/ui/PushedScreen';
import { showToast } from '../../../components/ui/toast';
import { findById } from '../../../ledger/ledger';
import { statusOf } from '../../../ledger/scheduleStatus';
import { billRuleSchema, MAX_LENGTH } from '../../../ledger/schema';
import { useToday } from '../../../state/useToday';
import { SaveButton } from '../../common/SaveButton';
import { useDiscardGuard } from '../../common/useDiscardGuard';
import { useFieldRules } from '../../common/useFieldRules';
import { useFormSave } from '../../common/useFormSave';
import { TransactionFields } from '../../entry/components/TransactionFields';
import { TransferFields } from '../../entry/components/TransferFields';
import { TypeSwitch } from '../../entry/components/TypeSwitch';
import type { ChangeValues, EntryValues } from '../../entry/entryValues';
import { useSteadyLedger } from '../../entry/hooks/useSteadyLedger';
import { readTransfer } from '../../entry/transferValues';
import { describePosted } from '../describePosted';
import { usePostingLabel } from '../hooks/usePostingLabel';
import { useRulePlan } from '../hooks/useRulePlan';
import { fallbackName, type RuleValues } from '../ruleValues';
import { HeldNotice, RuleActions } from './RuleActions';
import { ScheduleFields } from './ScheduleFields';

interface RuleFormProps {
  initial: RuleValues;
  /** The stored rule that is being edited. */
  ruleId?: string;
}

export function RuleForm({ initial, ruleId }: RuleFormProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormats();
  const { check } = useFieldRules();
  const today = useToday();
  const form = useForm<EntryValues>({ defaultValues: initial });
  const watched = form.watch();
  const values = { ...watched, repeat: watched.repeat ?? initial.repeat };
  const { dirtyFields, isSubmitted: showErrors } = form.formState;
  const saving = useFormSave();
  const ledger = useSteadyLedger(saving.busy);
  const planOf = useRulePlan(ledger, ruleId);
  const close = useDiscardGuard(
    Object.keys(dirtyFields).some(name => ruleId || name !== 'type'),
  );
  const stored = findById(ledger.recurringRules, ruleId);
  const status = stored && statusOf(ledger, stored, today);
  const { type, note } = values;
  const idle = stored?.active === false;
  const acrossCurrencies =
    type === 'transfer' &&
    readTransfer(ledger, values, locale).toCurrency !== null;
  const saveLabel = usePostingLabel(ledger, idle ? null : values, ruleId);
  const tooLong = note.trim() && check(billRuleSchema.shape.name, note);

  const onChange: ChangeValues = patch =>
    form.setValues(patch, { shouldDirty: true });

  async function submit(): Promise<void> {
    const plan = planOf(values);
    // The keyboard may be covering an error.
    Keyboard.dismiss();
    const undo = plan && (await saving.save(plan));
    if (undo) {
      close();
      showToast({
        message:
          describePosted(undo.remove?.entries, t) ?? t('recurring.saved'),
      });
    }
  }

  const fields = { ledger, onChange, showErrors };
  const name = (
    <TextField
      label={t('common.name')}
      placeholder={fallbackName(ledger, values) ?? t('entry.optional')}
      error={
        tooLong
          ? t('recurring.nameTooLong', { max: MAX_LENGTH.ruleName })
          : undefined
      }
      value={note}
      onChange={text => onChange({ note: text })}
      testID="rule-name"
    />
  );
  return (
    <PushedScreen
      title={t(ruleId ? 'recurring.editTitle' : 'recurring.newTitle')}
      footer={
        <SaveButton
          saving={saving}
          label={saveLabel}
          onPress={form.handleSubmit(submit)}
        />
      }
    >
      {status && <HeldNotice status={status} />}
      <TypeSwitch value={type} onChange={next => onChange({ type: next })} />
      {type === 'transfer' ? (
        <>
          <TransferFields {...fields} scheduled value={values} />
          {name}
        </>
      ) : (
        <TransactionFields {...fields} kind={type} values={values}>
          {name}
        </TransactionFields>
      )}
      <ScheduleFields
        ruleId={ruleId}
        idle={idle}
        acrossCurrencies={acrossCurrencies}
        startDate={values.date}
        onStartChange={date => onChange({ date })}
        value={values.repeat}
        onChange={repeat => onChange({ repeat })}
      />
      {status && <RuleActions status={status} onDeleted={close} />}
    </PushedScreen>
  );
}
