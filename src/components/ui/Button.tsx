import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  colours,
  CONTROL_HEIGHT,
  radius,
  space,
  TOUCH_TARGET,
} from '../../theme';
import type { Action } from './action';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useTextRoom } from './useTextScale';

const INK = {
  primary: colours.onAccent,
  secondary: colours.text,
  outline: colours.accent,
  text: colours.accent,
  danger: colours.onAccent,
  dangerText: colours.danger,
};

interface ButtonProps extends Action {
  variant?: keyof typeof INK;
  icon?: IconName;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  /** Shares a row equally with its neighbours; a wrapping row stacks them for large text. */
  grow?: boolean;
}

export function Button({
  variant = 'primary',
  icon,
  busy,
  disabled,
  compact,
  grow,
  ...action
}: ButtonProps): ReactElement {
  const share = useTextRoom(112);
  const ink = INK[variant];
  return (
    <Touchable
      {...action}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        styles[variant],
        compact && styles.compact,
        grow && share,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} colour={ink} size={compact ? 18 : 20} />
      )}
      <AppText
        variant={compact ? 'label' : 'heading'}
        colour={ink}
        align="center"
        style={styles.label}
      >
        {action.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: space.md },

  label: { flexShrink: 1 },
  primary: { backgroundColor: colours.accent },
  secondary: { backgroundColor: colours.raised },
  outline: { borderWidth: 1, borderColor: colours.accent },
  text: {},
  danger: { backgroundColor: colours.danger },
  dangerText: {},
});
