import { type ReactElement, useContext, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { colours, column, radius, space } from '../../theme';
import type { Action } from './action';
import { AppText } from './AppText';
import { CoveredContext } from './CoveredContext';
import { createSlot } from './createSlot';
import { Icon } from './Icon';
import { TextLink } from './TextLink';
import { type Tone, TONES } from './tones';
import { useAnnouncement } from './useAnnouncement';
import { useTextRoom } from './useTextScale';

interface ToastMessage {
  message: string;
  tone?: Tone;
  action?: Action;
  durationMs?: number;
}

type Position = 'top' | 'bottom';

/** Clears the tab bar with its raised button, and a pinned Save button. */
const BOTTOM_OFFSET = 96;

// The library draws `success` until the first toast is shown.
const CONFIG: ToastConfig = {
  success: () => null,
  card: ({ props }) => <ToastCard {...props} />,
};

const AT_ONCE = { type: 'timing', duration: 0 } as const;

const slot = createSlot<ToastMessage>();
let timer: ReturnType<typeof setTimeout> | undefined;

function hideToast(): void {
  clearTimeout(timer);
  slot.set(null);
}

/** Replaces the toast that is showing. */
export function showToast(toast: ToastMessage): void {
  const needsTime = toast.action !== undefined || toast.tone === 'error';
  clearTimeout(timer);
  timer = setTimeout(hideToast, toast.durationMs ?? (needsTime ? 5000 : 3000));
  slot.set(toast);
}

export function ToastHost({
  position = 'bottom',
}: {
  position?: Position;
}): ReactElement | null {
  const toast = slot.useContent();
  const covered = useContext(CoveredContext);
  return toast && !covered ? (
    <SlidingToast toast={toast} position={position} />
  ) : null;
}

function SlidingToast({
  toast,
  position,
}: {
  toast: ToastMessage;
  position: Position;
}): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const still = useReducedMotion();
  useAnnouncement(toast.message);
  useEffect(() => Toast.show({ type: 'card', props: toast }), [toast]);
  return (
    <Toast
      config={CONFIG}
      position={position}
      topOffset={top + space.sm}
      bottomOffset={bottom + BOTTOM_OFFSET}
      autoHide={false}
      animationConfig={still ? AT_ONCE : undefined}
      onHide={hideToast}
    />
  );
}

function ToastCard({
  message,
  tone = 'success',
  action,
}: ToastMessage): ReactElement {
  const room = useTextRoom(100);
  return (
    <View style={[styles.frame, !action && styles.untouchable]}>
      <View testID="toast" style={styles.toast}>
        <Icon name={TONES[tone].icon} colour={TONES[tone].colour} />
        <AppText variant="label" role="alert" style={room}>
          {message}
        </AppText>
        {action && (
          <TextLink
            testID="toast-action"
            {...action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...column, paddingHorizontal: space.lg },
  untouchable: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.raised,
    boxShadow: `0 4px 16px ${colours.scrim}`,
  },
});
