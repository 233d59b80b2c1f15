import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../components/format/useFormats';
import { Button } from '../../components/ui/Button';
import { budgetsOf } from '../../ledger/budgets';
import type { Month } from '../../ledger/calendar';
import type { Category } from '../../ledger/schema';
import { useLedger } from '../../state/LedgerProvider';
import { newId } from '../../state/stamps';
import { FormAmount } from './formFields';
import { FormSheet } from './FormSheet';
import { useFieldRules } from './useFieldRules';
import { useFormSave } from './useFormSave';
import { useQuickSave } from './useQuickSave';

interface LimitSheetProps {
  category: Category;
  month: Month;
  onClose: () => void;
}

/** Sets, changes or removes a category's limit for one month. */
export function LimitSheet({
  category,
  month,
  onClose,
}: LimitSheetProps): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const ledger = useLedger();
  const saving = useFormSave();
  const { offerUndo } = useQuickSave();
  const { readAmount, writeAmount } = useFieldRules();
  const [stored] = useState(() =>
    budgetsOf(ledger, month).find(budget => budget.categoryId === category.id),
  );
  const currency = stored?.currency ?? ledger.settings.baseCurrency;
  const { control, formState, handleSubmit } = useForm({
    defaultValues: {
      limit: stored ? writeAmount(stored.limitMinor, currency) : '',
    },
  });

  const submit = handleSubmit(async ({ limit }) => {
    const budget = {
      id: stored?.id ?? newId(),
      month,
      categoryId: category.id,
      limitMinor: readAmount(limit, currency),
      currency,
    };
    if (await saving.save({ add: { budgets: [budget] } })) {
      onClose();
    }
  });

  async function remove(): Promise<void> {
    const undo =
      stored && (await saving.save({ remove: { budgets: [stored] } }));
    if (undo) {
      onClose();
      offerUndo(t('budgets.removed'), undo);
    }
  }

  return (
    <FormSheet
      title={category.name}
      saving={saving}
      isDirty={formState.isDirty}
      onSave={submit}
      onClose={onClose}
    >
      <FormAmount
        control={control}
        name="limit"
        rule={{ allowZero: true }}
        currency={currency}
        label={t('budgets.limitFor', { month: formats.month(month) })}
        hero
        autoFocus
        onSubmitEditing={submit}
        testID="limit-amount"
      />
      {stored && (
        <Button
          label={t('budgets.remove')}
          variant="dangerText"
          compact
          onPress={remove}
          testID="limit-remove"
        />
      )}
    </FormSheet>
  );
}
