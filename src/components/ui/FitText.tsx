import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, type AppTextProps } from './AppText';
import { useFittedSize } from './useFittedSize';

interface FitTextProps extends Omit<AppTextProps, 'children'> {
  children: string;
}

/** Shrinks to the width of its column, then wraps. It is never cut off. */
export function FitText({
  variant = 'figure',
  style,
  ...text
}: FitTextProps): ReactElement {
  const { fontSize, onLayout } = useFittedSize(text.children, variant, {
    mostScale: text.maxFontSizeMultiplier ?? undefined,
  });
  return (
    <View style={styles.column} onLayout={onLayout}>
      <AppText {...text} variant={variant} style={[style, { fontSize }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'stretch' },
});
