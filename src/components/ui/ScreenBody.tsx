import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useRef,
} from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { column, space } from '../../theme';
import { RevealContext, useReveal } from './useReveal';

export interface ScreenBodyProps {
  /** Turn off for a screen that holds a list of its own. */
  scroll?: boolean;
  scrollRef?: RefObject<ScrollView | null>;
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
  const ownRef = useRef<ScrollView>(null);
  const ref = scrollRef ?? ownRef;
  const { reveal, onScroll } = useReveal(ref);
  if (!scroll) {
    return (
      <View style={[styles.fill, styles.content, { paddingTop }]}>
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      ref={ref}
      onScroll={onScroll}
      scrollEventThrottle={100}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      style={styles.fill}
      contentContainerStyle={[styles.content, { paddingTop, paddingBottom }]}
    >
      <RevealContext value={reveal}>{children}</RevealContext>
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
