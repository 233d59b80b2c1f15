import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { typography } from '../../theme';
import { AppText, type AppTextProps } from './AppText';
import { fittedFontSize } from './fittedFontSize';
import { useTextScale } from './useTextScale';

interface FitTextProps extends Omit<AppTextProps, 'children'> {
  children: string;
}

/** Shrinks to the width of its column, then wraps. It is never cut off. */
export function FitText({
  variant = 'figure',
  style,
  ...text
}: FitTextProps): ReactElement {
  const [width, setWidth] = useState(Infinity);
  const scale = useTextScale();
  const fullSize = typography[variant].fontSize * scale;
  const fontSize = fittedFontSize(text.children, width, fullSize) / scale;
  return (
    <View
      style={styles.column}
      // A screen under another one measures zero.
      onLayout={({ nativeEvent }) =>
        setWidth(nativeEvent.layout.width || Infinity)
      }
    >
      <AppText {...text} variant={variant} style={[style, { fontSize }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'stretch' },
});
