import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Colour, radius, tint } from '../../theme';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  colour?: Colour;
  size?: number;
}

export function IconBadge({
  icon,
  colour = 'accent',
  size = 40,
}: IconBadgeProps): ReactElement {
  const circle = { width: size, height: size, backgroundColor: tint(colour) };
  return (
    <View style={[styles.badge, circle]}>
      <Icon name={icon} colour={colour} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
