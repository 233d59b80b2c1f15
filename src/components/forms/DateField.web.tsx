import { type CSSProperties, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { ALL_TIME, isDay } from '../../ledger/calendar';
import { colours, space, typography } from '../../theme';
import { type DateFieldProps, useDateAction } from './dateFieldProps';
import { Field } from './Field';
import { boxStyle } from './fieldStyles';
import { useFocus } from './useFocus';

export function DateField(props: DateFieldProps): ReactElement {
  const { label, hint, error, testID, value, onChange, onClear } = props;
  const action = useDateAction(props);
  // A date that is half typed stays here. Leaving the field brings the last whole one back.
  const [unfinished, setUnfinished] = useState<string | null>(null);
  const { focused, handlers } = useFocus(() => {
    if (unfinished === '') {
      onClear?.();
    }
    setUnfinished(null);
  });

  function change(text: string): void {
    setUnfinished(isDay(text) ? null : text);
    if (isDay(text)) {
      onChange(text);
    }
  }

  return (
    <Field {...{ label, hint, error, action, testID }}>
      <View style={boxStyle(error, focused)}>
        <input
          {...handlers}
          type="date"
          aria-label={label}
          data-testid={testID}
          min={ALL_TIME.from}
          max={ALL_TIME.to}
          value={unfinished ?? value ?? ''}
          onChange={event => change(event.target.value)}
          style={inputStyle}
        />
      </View>
    </Field>
  );
}

const inputStyle: CSSProperties = {
  flex: 1,
  minWidth: 0,
  alignSelf: 'stretch',
  padding: `0 ${space.md}px`,
  border: 0,
  outline: 0,
  background: 'none',
  color: colours.text,
  colorScheme: 'dark',
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
};
