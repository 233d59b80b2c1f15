import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Stack, type StackProps } from './Stack';

interface RowProps extends StackProps {
  wrap?: boolean;
}

export function Row({
  align = 'center',
  wrap,
  style,
  ...stack
}: RowProps): ReactElement {
  return (
    <Stack
      {...stack}
      align={align}
      style={[styles.row, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
