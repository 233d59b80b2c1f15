import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Colour, colours, colourValue, radius } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. More than that shows as full. */
  fraction: number;
  /** Leave out where the text beside the bar says the same. */
  label?: string;
  colour?: Colour;
  height?: number;
  /** Goes on the coloured part. */
  testID?: string;
}

export function ProgressBar({
  fraction,
  label,
  colour = 'accent',
  height = 6,
  testID,
}: ProgressBarProps): ReactElement {
  const percent = Math.min(Math.max(fraction || 0, 0), 1) * 100;
  return (
    <View
      role="progressbar"
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View
        testID={testID}
        style={[
          styles.fill,
          {
            height,
            width: `${percent}%`,
            backgroundColor: colourValue(colour),
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colours.border,
  },
  fill: { borderRadius: radius.round },
});
