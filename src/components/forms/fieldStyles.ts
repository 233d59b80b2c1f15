import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import {
  colours,
  CONTROL_HEIGHT,
  radius,
  space,
  typography,
} from '../../theme';
import { MAX_TEXT_SCALE } from '../ui/useTextScale';

/** The box around a control. */
export function boxStyle(
  error: string | undefined,
  focused = false,
): StyleProp<ViewStyle> {
  return [
    fieldStyles.box,
    focused && fieldStyles.focused,
    error ? fieldStyles.invalid : null,
  ];
}

/** What every text input has in common. */
export const inputLook = {
  placeholderTextColor: colours.muted,
  cursorColor: colours.accent,
  selectionHandleColor: colours.accent,
  keyboardAppearance: 'dark',
  maxFontSizeMultiplier: MAX_TEXT_SCALE,
} as const;

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: colours.border,
    backgroundColor: colours.card,
  },
  focused: {
    borderColor: colours.accent,
    boxShadow: `0 0 0 1px ${colours.accent}`,
  },
  invalid: {
    borderColor: colours.danger,
    boxShadow: `0 0 0 1px ${colours.danger}`,
  },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: space.md,
    color: colours.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
