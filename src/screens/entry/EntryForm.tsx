import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { PushedScreen } from '../../components/ui/PushedScreen';
import { showToast } from '../../components/ui/toast';
import type { Entry } from '../../ledger/entries';
import { SaveButton } from '../common/SaveButton';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { useFormSave } from '../common/useFormSave';
import { DateAndNote } from './components/DateAndNote';
import { StoredActions } from './components/StoredActions';
import { TransactionFields } from './components/TransactionFields';
import { TransferSection } from './components/TransferSection';
import { TypeSwitch } from './components/TypeSwitch';
import type { ChangeValues, EntryValues } from './entryValues';
import { useEntryPlan } from './hooks/useEntryPlan';
import { useSteadyLedger } from './hooks/useSteadyLedger';

interface EntryFormProps {
  initial: EntryValues;
  /** The entry that is being edited, as it was when the form opened. */
  stored?: Entry;
}

export function EntryForm({ initial, stored }: EntryFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: initial });
  const values = form.watch();
  const { dirtyFields, isSubmitted: showErrors } = form.formState;
  const saving = useFormSave();
  const ledger = useSteadyLedger(saving.busy);
  const planOf = useEntryPlan(ledger, stored);
  // Looking at another type is not worth a question, unless it changes a stored entry.
  const close = useDiscardGuard(
    Object.keys(dirtyFields).some(name => stored || name !== 'type'),
  );
  const { type } = values;

  const onChange: ChangeValues = patch =>
    form.setValues(patch, { shouldDirty: true });

  async function submit(): Promise<void> {
    const plan = planOf(values);
    if (!plan) {
      // The keyboard may be covering the error.
      Keyboard.dismiss();
    } else if (
      await saving.save(current =>
        plan(
          current,
          values.photo && 'path' in values.photo ? values.photo.path : null,
        ),
      )
    ) {
      close();
      showToast({ message: t(`entry.saved.${type}`) });
    }
  }

  const fields = { ledger, values, onChange, showErrors };
  const details = <DateAndNote values={values} onChange={onChange} />;
  return (
    <PushedScreen
      title={t(`entry.${stored ? 'editTitle' : 'newTitle'}.${type}`)}
      footer={
        <SaveButton saving={saving} onPress={form.handleSubmit(submit)} />
      }
    >
      <TypeSwitch value={type} onChange={next => onChange({ type: next })} />
      {type === 'transfer' ? (
        <TransferSection {...fields} stored={stored}>
          {details}
        </TransferSection>
      ) : (
        <TransactionFields {...fields} kind={type}>
          {details}
        </TransactionFields>
      )}
      {stored && <StoredActions entry={stored} onDeleted={close} />}
    </PushedScreen>
  );
}
