import type { ReactElement } from 'react';
import { type Role, StyleSheet, View } from 'react-native';
import { type Colour, colours, radius, space } from '../../theme';
import type { Action } from './action';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useTextScale';

interface ChipProps extends Action {
  /** Leave out for a chip that acts instead of toggling. */
  selected?: boolean;
  icon?: IconName;
  iconColour?: Colour;
  trailingIcon?: IconName;
  /** `radio` where choosing one chip unchooses the others. */
  role?: Role;
}

export function Chip({
  selected,
  icon,
  iconColour = 'muted',
  trailingIcon,
  role = selected === undefined ? 'button' : 'checkbox',
  ...action
}: ChipProps): ReactElement {
  const isLarge = useIsLargeText();
  const ink = selected ? 'onAccent' : 'text';
  return (
    <Touchable
      {...action}
      role={role}
      aria-checked={selected}
      style={[styles.target, !isLarge && styles.short]}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && (
          <Icon name={icon} size={16} colour={selected ? ink : iconColour} />
        )}
        <AppText
          variant="label"
          colour={ink}
          numberOfLines={isLarge ? 2 : 1}
          style={styles.label}
        >
          {action.label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} colour={ink} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    flexShrink: 1,
    justifyContent: 'center',
    paddingVertical: space.xs,
  },
  short: { maxWidth: 260 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.round,
    backgroundColor: colours.raised,
  },
  selected: { backgroundColor: colours.accent },
  label: { flexShrink: 1 },
});
