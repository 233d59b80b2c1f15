import { type ReactElement, useRef } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { FieldError } from '../../components/forms/FieldError';
import { PushedScreen } from '../../components/ui/PushedScreen';
import { showToast } from '../../components/ui/toast';
import type { Change } from '../../ledger/changes';
import type { Entry } from '../../ledger/entries';
import { useLedgerStore } from '../../state/LedgerProvider';
import { saveWithPhoto } from '../../state/photoKeeping';
import { SaveButton } from '../common/SaveButton';
import { useDeleteEntry } from '../common/useDeleteEntry';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { useFormSave } from '../common/useFormSave';
import { usePostingLabel } from '../recurring/hooks/usePostingLabel';
import { DateAndNote } from './components/DateAndNote';
import { StoredActions } from './components/StoredActions';
import { TransactionSection } from './components/TransactionSection';
import { TransferSection } from './components/TransferSection';
import { TypeSwitch } from './components/TypeSwitch';
import type { ChangeValues, EntryValues } from './entryValues';
import { type EntryPlan, useEntryPlan } from './hooks/useEntryPlan';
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
  const store = useLedgerStore();
  const saving = useFormSave();
  const ledger = useSteadyLedger(saving.busy);
  const planOf = useEntryPlan(ledger, stored);
  // Looking at another type is not worth a question, unless it changes a stored entry.
  const close = useDiscardGuard(
    Object.keys(dirtyFields).some(name => stored || name !== 'type'),
  );
  const deleteEntry = useDeleteEntry();
  const deleting = useRef(false);
  const { type } = values;
  const plan = planOf(values);
  const repeats = type === 'transfer' && values.repeat !== null;
  const saveLabel = usePostingLabel(ledger, repeats ? values : null);

  const onChange: ChangeValues = patch =>
    form.setValues(patch, { shouldDirty: true });

  function commit(planWith: EntryPlan): Promise<Change> {
    const photo = type === 'transfer' ? null : values.photo;
    const save = stored ? store.save : store.saveNew;
    return photo && 'jpegBase64' in photo
      ? saveWithPhoto(store, photo.jpegBase64, planWith, save)
      : save(planWith(photo?.path ?? null));
  }

  async function submit(): Promise<void> {
    if (!plan) {
      // The keyboard may be covering the error.
      Keyboard.dismiss();
    } else if (await saving.run(() => commit(plan))) {
      close();
      showToast({
        message: t(repeats ? 'recurring.saved' : `entry.saved.${type}`),
      });
    }
  }

  async function remove(entry: Entry): Promise<void> {
    // A second tap would replace the Undo with one that restores nothing.
    if (deleting.current) {
      return;
    }
    deleting.current = true;
    deleting.current = await deleteEntry(entry, close);
  }

  const fields = { ledger, values, onChange, showErrors };
  const details = <DateAndNote values={values} onChange={onChange} />;
  return (
    <PushedScreen
      title={t(`entry.${stored ? 'editTitle' : 'newTitle'}.${type}`)}
      action={
        stored && {
          icon: 'trash-outline',
          label: t('common.delete'),
          testID: 'delete',
          disabled: saving.busy,
          onPress: () => remove(stored),
        }
      }
      footer={
        <>
          <FieldError
            error={showErrors && !plan ? t('entry.checkFields') : undefined}
            testID="entry"
          />
          <SaveButton
            saving={saving}
            label={saveLabel}
            onPress={form.handleSubmit(submit)}
          />
        </>
      }
    >
      <TypeSwitch value={type} onChange={next => onChange({ type: next })} />
      {type === 'transfer' ? (
        <TransferSection {...fields} stored={stored}>
          {details}
        </TransferSection>
      ) : (
        <TransactionSection {...fields} kind={type}>
          {details}
        </TransactionSection>
      )}
      {stored && <StoredActions entry={stored} />}
    </PushedScreen>
  );
}
