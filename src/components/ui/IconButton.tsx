import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type Colour, colourValue, radius } from '../../theme';
import type { Action } from './action';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconAction extends Action {
  icon: IconName;
  disabled?: boolean;
}

interface IconButtonProps extends IconAction {
  colour?: Colour;
  /** Draws a circle of this colour behind the icon. */
  fill?: Colour;
  size?: number;
}

export function IconButton({
  icon,
  colour,
  fill,
  size = 24,
  ...touchable
}: IconButtonProps): ReactElement {
  const circle = fill ? { backgroundColor: colourValue(fill) } : null;
  return (
    <Touchable {...touchable} style={[styles.button, circle]}>
      <Icon name={icon} colour={colour} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
