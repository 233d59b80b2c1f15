import { type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { space } from '../../theme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Field, type FieldProps } from './Field';
import { boxStyle, fieldStyles, inputLook } from './fieldStyles';
import { useFocus } from './useFocus';

interface TextFieldProps
  extends
    FieldProps,
    Pick<
      TextInputProps,
      | 'placeholder'
      | 'multiline'
      | 'maxLength'
      | 'autoFocus'
      | 'autoCapitalize'
      | 'autoCorrect'
      | 'inputMode'
      | 'returnKeyType'
      | 'onSubmitEditing'
    > {
  value: string;
  onChange: (text: string) => void;
  onBlur?: () => void;
  /** Hides the text, with a button that shows it. */
  secure?: boolean;
  /** A unit after the text. */
  suffix?: string;
  ref?: Ref<TextInput>;
}

const SECRET = { autoCapitalize: 'none', autoCorrect: false } as const;

export function TextField({
  label,
  hint,
  error,
  action,
  testID,
  onChange,
  onBlur,
  secure,
  suffix,
  ...input
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { focused, handlers } = useFocus(onBlur);
  const [revealed, setRevealed] = useState(false);
  return (
    <Field {...{ label, hint, error, action, testID }}>
      <View style={boxStyle(error, focused)}>
        <TextInput
          {...inputLook}
          {...(secure && SECRET)}
          {...input}
          {...handlers}
          aria-label={label}
          accessibilityHint={error ?? hint}
          testID={testID}
          autoComplete="off"
          secureTextEntry={secure && !revealed}
          onChangeText={onChange}
          style={[fieldStyles.input, input.multiline && styles.multiline]}
        />
        {suffix ? (
          <AppText variant="label" colour="muted" style={styles.suffix}>
            {suffix}
          </AppText>
        ) : null}
        {secure && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'common.hideSecret' : 'common.showSecret', {
              label,
            })}
            colour="muted"
            size={20}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 76, textAlignVertical: 'top' },
  suffix: { paddingRight: space.md },
});
