import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

interface ConcealedProps {
  /** Out of sight only, so that a field keeps its focus. */
  unseen: boolean;
  /** Out of reach too: of fingers, keyboards and screen readers. */
  sealed: boolean;
  children: ReactNode;
}

/** Hides its children and keeps them mounted, with whatever was typed. */
export function Concealed({
  unseen,
  sealed,
  children,
}: ConcealedProps): ReactElement {
  return (
    <View
      collapsable={false}
      aria-hidden={sealed}
      {...(Platform.OS === 'web' && { inert: sealed })}
      style={[styles.fill, unseen && styles.unseen, sealed && styles.sealed]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  unseen: { opacity: 0 },
  sealed: {
    opacity: 0,
    pointerEvents: 'none',
    ...(Platform.OS === 'web' && { visibility: 'hidden' }),
  },
});
