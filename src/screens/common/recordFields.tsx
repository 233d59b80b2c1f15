import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../components/forms/OptionList';
import { SelectField } from '../../components/forms/SelectField';
import type { Action } from '../../components/ui/action';
import type { Category, CategoryKind } from '../../ledger/schema';
import { AccountSheet } from './AccountSheet';
import { CategorySheet } from './CategorySheet';
import { useAccountOptions, useCategoryOptions } from './options';

interface RecordFieldProps {
  label?: string;
  value: string | null;
  onChange: (id: string) => void;
  error?: string;
  testID?: string;
}

interface AccountChoice {
  options: Option[];
  create: Action;
  /** The form that `create` opens. */
  sheet: ReactNode;
}

/** Offers the accounts that are not archived, the chosen one even if it is, and a new one. */
export function useAccountChoice(
  value: string | null,
  onChange: (id: string) => void,
): AccountChoice {
  const { t } = useTranslation();
  const [creating, setCreating] = useState(false);
  return {
    options: useAccountOptions(({ id, archived }) => !archived || id === value),
    create: {
      label: t('pickers.newAccount'),
      onPress: () => setCreating(true),
    },
    sheet: creating && (
      <AccountSheet
        onSaved={({ id }) => onChange(id)}
        onClose={() => setCreating(false)}
      />
    ),
  };
}

export function AccountField({
  label,
  ...field
}: RecordFieldProps): ReactElement {
  const { t } = useTranslation();
  const { sheet, ...choice } = useAccountChoice(field.value, field.onChange);
  return (
    <>
      <SelectField
        label={label ?? t('common.account')}
        {...choice}
        {...field}
      />
      {sheet}
    </>
  );
}

interface CategoryFieldProps extends RecordFieldProps {
  kind: CategoryKind;
  /** Offered first, though only saving the form may store it. */
  unsaved?: Category;
}

export function CategoryField({
  label,
  kind,
  unsaved,
  ...field
}: CategoryFieldProps): ReactElement {
  const { t } = useTranslation();
  const [creating, setCreating] = useState(false);
  const options = useCategoryOptions(
    category =>
      category.kind === kind &&
      (!category.archived || category.id === field.value),
    unsaved,
  );
  return (
    <>
      <SelectField
        label={label ?? t('common.category')}
        options={options}
        create={{
          label: t('pickers.newCategory'),
          onPress: () => setCreating(true),
        }}
        {...field}
      />
      {creating && (
        <CategorySheet
          kind={kind}
          onSaved={({ id }) => field.onChange(id)}
          onClose={() => setCreating(false)}
        />
      )}
    </>
  );
}
