import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type Colour, space } from '../../theme';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';
import type { IconAction } from './IconButton';
import { Touchable } from './Touchable';

/** A round button over its label. Several share a `Row` equally. */
export function RoundAction({
  icon,
  colour,
  ...action
}: IconAction & { colour: Colour }): ReactElement {
  return (
    <Touchable {...action} style={styles.action}>
      <IconBadge icon={icon} colour={colour} size={52} />
      <AppText variant="caption" align="center">
        {action.label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, alignItems: 'center', gap: space.xs },
});
