import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../theme';

interface ChipRowProps {
  /** One line that scrolls sideways, instead of wrapping. */
  scroll?: boolean;
  children: ReactNode;
}

export function ChipRow({ scroll, children }: ChipRowProps): ReactElement {
  if (!scroll) {
    return <View style={styles.wrapping}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
  },
  // Runs through the gutter, so that chips slide off the edge of the page or card.
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  line: { gap: space.sm, paddingHorizontal: space.lg },
});
