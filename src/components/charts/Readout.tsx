import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space } from '../../theme';
import { AppText } from '../ui/AppText';
import { LegendEntry } from './Legend';
import type { Scale } from './plotLayout';
import type { Reading } from './reading';

interface ReadoutProps {
  reading: Reading;
  index: number;
  scale: Scale;
  /** The width of the value axis, which the readout may cover. */
  axisWidth: number;
  testID: string;
}

/** The touched step's figures, on whichever side of it has more room. */
export function Readout({
  reading,
  index,
  scale,
  axisWidth,
  testID,
}: ReadoutProps): ReactElement {
  const x = scale.x(index);
  const clearance = Math.min(scale.band / 2, space.lg) + space.xs;
  const roomBefore = axisWidth + x - clearance;
  const roomAfter = scale.width - x - clearance;
  const place =
    roomBefore > roomAfter
      ? { right: scale.width - x + clearance, maxWidth: roomBefore }
      : { left: axisWidth + x + clearance, maxWidth: roomAfter };
  return (
    <View aria-hidden testID={testID} style={[styles.readout, place]}>
      <AppText variant="caption">{reading.title}</AppText>
      {reading.figures.map((figure, row) => (
        <LegendEntry key={row} {...figure} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    position: 'absolute',
    top: 0,
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: colours.border,
    backgroundColor: colours.sheet,
    pointerEvents: 'none',
  },
});
