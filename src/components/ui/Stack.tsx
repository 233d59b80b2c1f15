import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '../../theme';

export interface StackProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
}

export function Stack({
  gap = 'md',
  align,
  justify,
  grow,
  style,
  ...view
}: StackProps): ReactElement {
  const layout = {
    gap: gap === 'none' ? 0 : space[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View {...view} style={[layout, grow && styles.grow, style]} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
});
