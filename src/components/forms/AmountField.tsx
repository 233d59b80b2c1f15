import type { ReactElement, Ref } from 'react';
import {
  StyleSheet,
  type TextInput,
  type TextInputProps,
  View,
} from 'react-native';
import MaskInput from 'react-native-mask-input';
import { parseAmount } from '../../ledger/amountInput';
import { amountToText } from '../../ledger/money';
import { type Colour, colourValue, fonts, space } from '../../theme';
import { useFormats } from '../format/useFormats';
import { AppText } from '../ui/AppText';
import { useFittedSize } from '../ui/useFittedSize';
import { CONFINED_TEXT_SCALE } from '../ui/useTextScale';
import { Field, type FieldProps } from './Field';
import { boxStyle, fieldStyles, inputLook } from './fieldStyles';
import { useFocus } from './useFocus';

interface AmountFieldProps
  extends
    FieldProps,
    Pick<
      TextInputProps,
      'autoFocus' | 'onSubmitEditing' | 'selectTextOnFocus'
    > {
  /** The text as typed. `parseAmount` reads it. */
  value: string;
  onChange: (text: string) => void;
  onBlur?: () => void;
  currency: string;
  /** The large size, for the main amount of a form. */
  hero?: boolean;
  colour?: Colour;
  ref?: Ref<TextInput>;
}

export function AmountField({
  label,
  hint,
  error,
  action,
  testID,
  value,
  onChange,
  onBlur,
  currency,
  hero,
  colour = 'text',
  ...input
}: AmountFieldProps): ReactElement {
  const formats = useFormats();
  const { focused, handlers } = useFocus(onBlur);
  const parsed = parseAmount(value, currency, formats.locale);
  const { fontSize, onLayout } = useFittedSize(value, hero ? 'hero' : 'body', {
    padding: space.md,
  });
  return (
    <Field {...{ label, hint, error, action, testID }}>
      <View style={boxStyle(error, focused)}>
        {/* No number mask: it would read a typed "45.5" as 4.55. */}
        <MaskInput
          {...inputLook}
          {...input}
          {...handlers}
          aria-label={`${label}, ${currency}`}
          accessibilityHint={error ?? hint}
          testID={testID}
          onLayout={onLayout}
          value={value}
          onChangeText={text => onChange(text)}
          placeholder={amountToText(0, currency, formats.locale)}
          inputMode="decimal"
          autoComplete="off"
          style={[
            fieldStyles.input,
            { color: colourValue(colour), fontSize },
            hero && styles.hero,
          ]}
        />
        <View style={styles.unit}>
          <AppText
            variant={hero ? 'heading' : 'label'}
            colour="muted"
            align="right"
          >
            {currency}
          </AppText>
          {parsed.ok && (
            <AppText
              variant="caption"
              colour="muted"
              align="right"
              maxFontSizeMultiplier={CONFINED_TEXT_SCALE}
              testID={testID && `${testID}-understood`}
            >
              {formats.money(parsed.minor, currency)}
            </AppText>
          )}
        </View>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  hero: { minHeight: 72, fontFamily: fonts.bold },
  unit: { maxWidth: '45%', paddingRight: space.md },
});
