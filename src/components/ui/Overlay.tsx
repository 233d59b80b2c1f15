import {
  type ReactElement,
  type ReactNode,
  useContext,
  useEffect,
  useState,
} from 'react';
import {
  Keyboard,
  Platform,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { colours } from '../../theme';
import { AboveKeyboard } from './AboveKeyboard';
import { CoveredContext } from './CoveredContext';
import { createTopmost } from './createTopmost';
import { TopWindow } from './TopWindow';
import { RevealContext } from './useReveal';

interface OverlayProps {
  visible: boolean;
  label: string;
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The modal window and scrim under a sheet or dialog. */
export function Overlay({
  visible,
  ...window
}: OverlayProps): ReactElement | null {
  const covered = useContext(CoveredContext);
  return visible && !covered ? <ModalWindow {...window} /> : null;
}

const useIsTopWindow = createTopmost();

function ModalWindow({
  label,
  onClose,
  style,
  children,
}: Omit<OverlayProps, 'visible'>): ReactElement {
  const isTop = useIsTopWindow();
  // A frame late: mounted together with the sheet that holds it, it would lie under that sheet.
  const [presented, setPresented] = useState(false);
  useEffect(() => {
    Keyboard.dismiss();
    const frame = requestAnimationFrame(() => setPresented(true));
    return () => cancelAnimationFrame(frame);
  }, []);

  return (
    <TopWindow
      visible={presented}
      aria-label={label}
      // A browser would still read out a sheet that lies under a question.
      aria-hidden={Platform.OS === 'web' && !isTop}
      testID="modal"
      onRequestClose={onClose}
    >
      <AboveKeyboard
        style={style}
        collapsable={false}
        onAccessibilityEscape={onClose}
      >
        <RevealContext value={null}>{children}</RevealContext>
        {/* Last, so that a browser's first focus goes to the content. */}
        <Pressable
          aria-hidden
          tabIndex={-1}
          accessible={false}
          onPress={onClose}
          style={styles.scrim}
        />
      </AboveKeyboard>
    </TopWindow>
  );
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    inset: 0,
    zIndex: -1,
    backgroundColor: colours.scrim,
  },
});
