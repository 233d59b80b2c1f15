import type { ReactElement } from 'react';
import type { Action } from '../ui/action';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { isLong, type Option, OptionList } from './OptionList';

export interface OptionSheetProps<Id extends string> {
  visible: boolean;
  title: string;
  options: readonly Option<Id>[];
  value?: Id | null;
  onChange: (id: Id) => void;
  onClose: () => void;
  /** A button under the list. The sheet closes as it is pressed. */
  create?: Action;
}

/** One tap chooses and closes. */
export function OptionSheet<Id extends string>({
  options,
  value,
  onChange,
  create,
  ...sheet
}: OptionSheetProps<Id>): ReactElement {
  return (
    <Sheet
      {...sheet}
      scroll={false}
      tall={isLong(options)}
      footer={
        create && (
          <Button
            testID="option-create"
            {...create}
            variant="outline"
            icon="add"
            onPress={() => {
              sheet.onClose();
              create.onPress();
            }}
          />
        )
      }
    >
      <OptionList
        role="radio"
        options={options}
        isChosen={id => id === value}
        onPress={id => {
          sheet.onClose();
          onChange(id);
        }}
      />
    </Sheet>
  );
}
