import { type CSSProperties, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ALL_TIME, isDay } from '../../ledger/calendar';
import { colours, space, typography } from '../../theme';
import { useFormats } from '../format/useFormats';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { type DateFieldProps, useDateAction } from './dateFieldProps';
import { Field } from './Field';
import { boxStyle } from './fieldStyles';
import { useFocus } from './useFocus';

/** Reads like the phone's field. The browser's own date order shows only while keys are used. */
export function DateField(props: DateFieldProps): ReactElement {
  const { label, hint, error, testID, value, onChange, onClear } = props;
  const { t } = useTranslation();
  const formats = useFormats();
  const [typing, setTyping] = useState(false);
  const action = useDateAction(props);
  // A date that is half typed stays here. Leaving the field brings the last whole one back.
  const [unfinished, setUnfinished] = useState<string | null>(null);
  const { focused, handlers } = useFocus(() => {
    if (unfinished === '') {
      onClear?.();
    }
    setUnfinished(null);
    setTyping(false);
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
        <Row aria-hidden style={[styles.shown, typing && styles.unseen]}>
          <AppText colour={value ? 'text' : 'muted'} style={styles.text}>
            {value ? formats.day(value) : t('common.none')}
          </AppText>
          <Icon name="calendar-outline" size={18} colour="muted" />
        </Row>
        <input
          {...handlers}
          type="date"
          aria-label={label}
          data-testid={testID}
          min={ALL_TIME.from}
          max={ALL_TIME.to}
          value={unfinished ?? value ?? ''}
          onChange={event => change(event.target.value)}
          onClick={event => event.currentTarget.showPicker()}
          onKeyUp={() => setTyping(true)}
          style={typing ? inputStyle : unseenInputStyle}
        />
      </View>
    </Field>
  );
}

const inputStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  padding: `0 ${space.md}px`,
  border: 0,
  outline: 0,
  background: 'none',
  color: colours.text,
  colorScheme: 'dark',
  fontFamily: typography.body.fontFamily,
  fontSize: typography.body.fontSize,
};

const unseenInputStyle: CSSProperties = {
  ...inputStyle,
  opacity: 0,
  cursor: 'pointer',
};

const styles = StyleSheet.create({
  shown: { flex: 1, paddingHorizontal: space.md, paddingVertical: space.sm },
  unseen: { opacity: 0 },
  text: { flex: 1 },
});
