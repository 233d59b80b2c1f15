import type { Context, ReactElement } from 'react';
import {
  Modal,
  type ModalProps,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** A transparent layer over the whole app and over every such layer that opened before it. */
export function TopWindow(modal: ModalProps): ReactElement | null {
  return Platform.OS === 'ios' ? (
    <WindowLayer {...modal} />
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      {...modal}
    />
  );
}

/**
 * On iOS a `Modal` stays on screen, frozen, if it closes together with one above
 * it, and does not open while a file picker is closing. This is a plain view.
 */
function WindowLayer({
  visible = true,
  children,
}: ModalProps): ReactElement | null {
  // React Native's types leave this out.
  const { Context: ScrollContext } = ScrollView as typeof ScrollView & {
    Context: Context<null>;
  };
  // As in a `Modal`, lists and touches are cut off from the screen that renders it.
  return visible ? (
    <FullWindowOverlay>
      <ScrollContext value={null}>
        <View
          collapsable={false}
          onStartShouldSetResponder={() => true}
          style={styles.layer}
        >
          {children}
        </View>
      </ScrollContext>
    </FullWindowOverlay>
  ) : null;
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
