import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { column, space } from '../../theme';

export interface ScreenBodyProps {
  /** Turn off for a screen that holds a list of its own. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A screen's content: inside the gutter, with a gap between its children. */
export function ScreenBody({
  scroll = true,
  scrollRef,
  paddingTop,
  paddingBottom,
  children,
}: ScreenBodyProps & {
  paddingTop: number;
  paddingBottom: number;
}): ReactElement {
  if (!scroll) {
    return (
      <View style={[styles.fill, styles.content, { paddingTop }]}>
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      style={styles.fill}
      contentContainerStyle={[styles.content, { paddingTop, paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    ...column,
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.lg,
  },
});
