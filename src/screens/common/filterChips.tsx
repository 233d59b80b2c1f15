import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MultiOptionSheet } from '../../components/forms/MultiOptionSheet';
import type { Option } from '../../components/forms/OptionList';
import { Chip } from '../../components/ui/Chip';
import type { EntryType } from '../../ledger/entries';
import { useAccountOptions, useCategoryOptions } from './options';

/** Nothing chosen means no filter. */
interface FilterProps<Id extends string> {
  value: readonly Id[];
  onChange: (ids: Id[]) => void;
}

interface FilterChipProps<Id extends string> extends FilterProps<Id> {
  title: string;
  options: Option<Id>[];
  testID: string;
}

function FilterChip<Id extends string>({
  title,
  options,
  testID,
  ...choice
}: FilterChipProps<Id>): ReactElement {
  const [open, setOpen] = useState(false);
  const [first, ...others] = options.filter(option =>
    choice.value.includes(option.id),
  );
  const more = others.length > 0 ? ` +${others.length}` : '';
  return (
    <>
      <Chip
        label={first ? first.label + more : title}
        selected={choice.value.length > 0}
        trailingIcon="chevron-down"
        onPress={() => setOpen(true)}
        testID={testID}
      />
      <MultiOptionSheet
        visible={open}
        title={title}
        options={options}
        onClose={() => setOpen(false)}
        {...choice}
      />
    </>
  );
}

export function AccountsChip(props: FilterProps<string>): ReactElement {
  const { t } = useTranslation();
  return (
    <FilterChip
      title={t('pickers.accounts')}
      options={useAccountOptions(() => true)}
      testID="filter-accounts"
      {...props}
    />
  );
}

export function CategoriesChip(props: FilterProps<string>): ReactElement {
  const { t } = useTranslation();
  return (
    <FilterChip
      title={t('pickers.categories')}
      options={useCategoryOptions(() => true)}
      testID="filter-categories"
      {...props}
    />
  );
}

const ENTRY_TYPES: EntryType[] = ['expense', 'income', 'transfer'];

export function TypesChip(props: FilterProps<EntryType>): ReactElement {
  const { t } = useTranslation();
  const options = ENTRY_TYPES.map(id => ({ id, label: t(`common.${id}`) }));
  return (
    <FilterChip
      title={t('pickers.types')}
      options={options}
      testID="filter-types"
      {...props}
    />
  );
}
