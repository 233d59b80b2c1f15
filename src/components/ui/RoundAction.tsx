import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Colour, colourValue, radius, space } from '../../theme';
import { FitText } from './FitText';
import { Icon } from './Icon';
import type { IconAction } from './IconButton';
import { Touchable } from './Touchable';
import { CONFINED_TEXT_SCALE } from './useTextScale';

interface RoundActionProps extends IconAction {
  colour: Colour;
  /** The words under the circle, where they are shorter than the label. */
  caption?: string;
}

/** A round button over its name. Several share a `Row` equally. */
export function RoundAction({
  icon,
  colour,
  caption,
  ...action
}: RoundActionProps): ReactElement {
  return (
    <Touchable {...action} style={styles.action}>
      <View style={[styles.circle, { backgroundColor: colourValue(colour) }]}>
        <Icon name={icon} size={26} colour="onAccent" />
      </View>
      <FitText
        variant="caption"
        align="center"
        maxFontSizeMultiplier={CONFINED_TEXT_SCALE}
      >
        {caption ?? action.label}
      </FitText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, alignItems: 'center', gap: space.xs + 2 },
  circle: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
