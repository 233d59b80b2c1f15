import { type ReactElement, useState } from 'react';
import type { Option } from './OptionList';
import { OptionSheet } from './OptionSheet';
import { ListRow } from '../ui/ListRow';

interface ChoiceRowProps<Id extends string> {
  title: string;
  subtitle?: string;
  options: readonly Option<Id>[];
  value: Id;
  onChange: (id: Id) => void;
  testID: string;
}

/** A setting that shows its value and opens a list of the others. */
export function ChoiceRow<Id extends string>({
  title,
  subtitle,
  testID,
  ...choice
}: ChoiceRowProps<Id>): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        subtitle={subtitle}
        value={choice.options.find(option => option.id === choice.value)?.label}
        valueColour="muted"
        chevron
        onPress={() => setOpen(true)}
        testID={testID}
      />
      <OptionSheet
        visible={open}
        title={title}
        onClose={() => setOpen(false)}
        {...choice}
      />
    </>
  );
}
