import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ColourField } from '../../components/forms/ColourField';
import { IconField } from '../../components/forms/IconField';
import { SwitchRow } from '../../components/ui/SwitchRow';
import {
  type Category,
  type CategoryKind,
  categorySchema,
  MAX_LENGTH,
} from '../../ledger/schema';
import { useLedgerPart } from '../../state/LedgerProvider';
import { newId } from '../../state/stamps';
import { EDITED, FormText } from './formFields';
import { FormSheet } from './FormSheet';
import { nextColour } from './nextColour';
import { type RecordSheetProps, useRecordSave } from './useRecordSave';

interface CategorySheetProps extends RecordSheetProps<Category> {
  kind: CategoryKind;
  /** The category to edit; a new one without it. */
  category?: Category;
}

export function CategorySheet({
  kind,
  category,
  ...sheet
}: CategorySheetProps): ReactElement {
  const { t } = useTranslation();
  const categories = useLedgerPart(ledger => ledger.categories);
  const { saving, saveRecord } = useRecordSave(sheet, saved => ({
    add: { categories: [saved] },
  }));
  const [defaultValues] = useState<Category>(
    () =>
      category ?? {
        id: newId(),
        name: '',
        kind,
        icon: 'pricetag-outline',
        colour: nextColour(categories.filter(other => other.kind === kind)),
        archived: false,
      },
  );
  const { control, formState, handleSubmit, setValue, watch } = useForm({
    defaultValues,
  });
  const { icon, colour, archived } = watch();

  const submit = handleSubmit(values =>
    saveRecord(categorySchema.parse(values)),
  );

  return (
    <FormSheet
      title={t(category ? 'pickers.editCategory' : 'pickers.newCategory')}
      saving={saving}
      isDirty={formState.isDirty}
      onSave={submit}
      onClose={sheet.onClose}
    >
      <FormText
        control={control}
        name="name"
        rule={categorySchema.shape.name}
        label={t('common.name')}
        maxLength={MAX_LENGTH.categoryName}
        autoFocus={!category}
        testID="category-name"
      />
      {category && (
        <SwitchRow
          title={t('common.archived')}
          subtitle={t('pickers.archivedCategoryHint')}
          value={archived}
          onChange={value => setValue('archived', value, EDITED)}
          testID="category-archived"
        />
      )}
      <ColourField
        value={colour}
        onChange={value => setValue('colour', value, EDITED)}
      />
      <IconField
        value={icon}
        colour={colour}
        onChange={value => setValue('icon', value, EDITED)}
      />
    </FormSheet>
  );
}
