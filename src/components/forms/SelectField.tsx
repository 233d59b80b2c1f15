import { type ReactElement, useState } from 'react';
import { OptionSheet, type OptionSheetProps } from './OptionSheet';
import { PickerField, type PickerFieldProps } from './PickerField';

type SelectFieldProps<Id extends string> = Omit<
  PickerFieldProps,
  'value' | 'detail' | 'leading' | 'icon' | 'onPress'
> &
  Pick<OptionSheetProps<Id>, 'options' | 'value' | 'onChange'>;

export function SelectField<Id extends string>({
  options,
  value,
  onChange,
  create,
  ...field
}: SelectFieldProps<Id>): ReactElement {
  const [open, setOpen] = useState(false);
  const chosen = options.find(option => option.id === value);
  return (
    <>
      <PickerField
        {...field}
        value={chosen?.label}
        detail={chosen?.detail}
        leading={chosen?.leading}
        onPress={() => setOpen(true)}
      />
      <OptionSheet
        {...{ options, value, onChange, create }}
        visible={open}
        title={field.label}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
