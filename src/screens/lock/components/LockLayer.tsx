import { type ReactElement, type ReactNode, useEffect } from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { TopWindow } from '../../../components/ui/TopWindow';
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
  // On top, it keeps Android's back button from the app beneath and covers a share sheet on iOS.
  return Platform.OS === 'web' ? (
    page
  ) : (
    <TopWindow onRequestClose={onBack ?? BackHandler.exitApp}>{page}</TopWindow>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', inset: 0, backgroundColor: colours.page },
});
