import { type ReactElement, type ReactNode, useEffect } from 'react';
import {
  BackHandler,
  Keyboard,
  Modal,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { colours } from '../../../theme';

interface LockLayerProps {
  /** For Android's back button, which otherwise leaves the app. */
  onBack?: () => void;
  children: ReactNode;
}

/** The page that lies over the whole app. */
export function LockLayer({ onBack, children }: LockLayerProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  const page = (
    <View testID="lock-screen" style={styles.page}>
      {children}
    </View>
  );
  // In a window of its own, neither the back button nor a keyboard's focus reaches the app beneath.
  return Platform.OS === 'android' ? (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onBack ?? BackHandler.exitApp}
    >
      {page}
    </Modal>
  ) : (
    page
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', inset: 0, backgroundColor: colours.page },
});
