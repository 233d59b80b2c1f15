import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Fills the window down to the keyboard. Edge to edge, Android no longer does this itself. */
export function AboveKeyboard({ style, ...view }: ViewProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      {...view}
      behavior="padding"
      // The keyboard covers the home bar, so the room left for that goes under it.
      keyboardVerticalOffset={-bottom}
      style={[styles.fill, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
