import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Colour, colourValue, radius, space } from '../../theme';
import { AppText } from '../ui/AppText';
import { useIsLargeText } from '../ui/useTextScale';

export interface Series {
  label: string;
  colour: Colour;
}

export interface LegendItem extends Series {
  value?: string;
  /** A dot unless it stands for a reference line or a mark. */
  line?: 'solid' | 'dashed';
}

export function legendOf(series: readonly Series[]): LegendItem[] {
  return series.map(({ label, colour }) => ({ label, colour }));
}

export function LegendEntry({
  label,
  colour,
  value,
  line,
}: LegendItem): ReactElement {
  const fill = { backgroundColor: colourValue(colour) };
  return (
    <View style={styles.entry}>
      <View style={line ? styles.line : styles.dot}>
        <View style={[styles.stroke, fill]} />
        {line === 'dashed' && <View style={[styles.stroke, fill]} />}
      </View>
      <AppText
        variant="caption"
        colour="muted"
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {value !== undefined && <AppText variant="caption">{value}</AppText>}
    </View>
  );
}

interface LegendProps {
  items: readonly LegendItem[];
  /** Two even columns, which line the values up. Large text gets one. */
  grid?: boolean;
}

export function Legend({ items, grid }: LegendProps): ReactElement {
  const column = useIsLargeText() ? styles.whole : styles.half;
  return (
    <View style={[styles.legend, grid && styles.grid]}>
      {items.map((item, index) => (
        <View key={index} style={grid ? column : styles.natural}>
          <LegendEntry {...item} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.lg,
    rowGap: space.sm,
  },
  grid: { justifyContent: 'space-between' },
  half: { width: '46%' },
  whole: { width: '100%' },
  natural: { maxWidth: '100%' },
  entry: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  dot: { width: 10, height: 10 },
  line: { width: 14, height: 2, flexDirection: 'row', gap: 3 },
  stroke: { flex: 1, borderRadius: radius.round },
});
