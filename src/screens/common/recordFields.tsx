import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/forms/SelectField';
import type { CategoryKind } from '../../ledger/schema';
import { AccountSheet } from './AccountSheet';
import { CategorySheet } from './CategorySheet';
import { useAccountOptions, useCategoryOptions } from './options';

interface RecordFieldProps {
  label?: string;
  value: string | null;
  onChange: (id: string) => void;
  detail?: string;
  error?: string;
  hint?: string;
  testID?: string;
}

/** Offers the accounts that are not archived, and the chosen one even if it is. */
export function AccountField({
  label,
  ...field
}: RecordFieldProps): ReactElement {
  const { t } = useTranslation();
  const [creating, setCreating] = useState(false);
  const options = useAccountOptions(
    ({ id, archived }) => !archived || id === field.value,
  );
  return (
    <>
      <SelectField
        label={label ?? t('common.account')}
        options={options}
        create={{
          label: t('pickers.newAccount'),
          onPress: () => setCreating(true),
        }}
        {...field}
      />
      {creating && (
        <AccountSheet
          onSaved={({ id }) => field.onChange(id)}
          onClose={() => setCreating(false)}
        />
      )}
    </>
  );
}

export function CategoryField({
  label,
  kind,
  ...field
}: RecordFieldProps & { kind: CategoryKind }): ReactElement {
  const { t } = useTranslation();
  const [creating, setCreating] = useState(false);
  const options = useCategoryOptions(
    category =>
      category.kind === kind &&
      (!category.archived || category.id === field.value),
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
