import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Colour, radius, space, tint } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface TagProps {
  label: string;
  colour?: Colour;
  icon?: IconName;
  onPress?: () => void;
  testID?: string;
}

export function Tag({
  label,
  colour = 'muted',
  icon,
  onPress,
  testID,
}: TagProps): ReactElement {
  const pill = (
    <View
      testID={testID}
      style={[styles.pill, { backgroundColor: tint(colour, 0.1) }]}
    >
      {icon && <Icon name={icon} size={14} colour={colour} />}
      <AppText variant="caption" colour={colour} style={styles.label}>
        {label}
      </AppText>
      {onPress && <Icon name="chevron-forward" size={12} colour={colour} />}
    </View>
  );
  // The row keeps the pill at its own width inside a column.
  return onPress ? (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.row, styles.target]}
    >
      {pill}
    </Touchable>
  ) : (
    <View style={styles.row}>{pill}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  target: { marginVertical: -10, paddingVertical: 10 },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
});
