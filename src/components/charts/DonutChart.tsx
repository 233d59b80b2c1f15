import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import {
  arcAt,
  arcPath,
  FULL_TURN,
  pointOn,
  sliceAngles,
} from '../../formats/chartGeometry';
import type { Colour } from '../../theme';
import { useFormats } from '../format/useFormats';
import { Drawing } from './Drawing';
import { DIMMED, type Shape } from './shapes';

export interface DonutSlice {
  id: string;
  label: string;
  /** In minor units. */
  value: number;
  colour: Colour;
}

interface DonutChartProps {
  label: string;
  slices: readonly DonutSlice[];
  currency: string;
  selectedId?: string | null;
  /** Gets null for a tap on the selected slice or beside the ring. */
  onSelect?: (id: string | null) => void;

  /** Shown in the centre. */
  children?: ReactNode;
  testID: string;
}

const SIDE = 240;
const THICKNESS = 28;
/** How far a selected slice grows outwards. */
const LIFT = 6;
const THUMB_MARGIN = 10;
const MARKER = 8;

export function DonutChart({
  label,
  slices,
  currency,
  selectedId,
  onSelect,
  children,
  testID,
}: DonutChartProps): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();

  const centre = { x: SIDE / 2, y: SIDE / 2 };
  const outer = SIDE / 2 - LIFT;
  const ring = { centre, outer, inner: outer - THICKNESS };
  const arcs = sliceAngles(slices);
  const selected = arcs.find(arc => arc.id === selectedId);

  const shapes = arcs.map((arc): Shape => ({
    path: arcPath(arc === selected ? { ...ring, outer: SIDE / 2 } : ring, arc),
    colour: arc.colour,
    opacity: selected && arc !== selected ? DIMMED : 1,
  }));
  if (arcs.length === 0) {
    const path = arcPath(ring, { start: 0, end: FULL_TURN });
    shapes.push({ path, colour: 'raised' });
  }

  const tap = useTapGesture({
    enabled: Boolean(onSelect),
    runOnJS: true,
    maxDistance: THUMB_MARGIN,
    onActivate: point => {
      const inner = ring.inner - THUMB_MARGIN;
      const hit = arcAt(arcs, { centre, inner, outer: SIDE }, point);
      onSelect?.(hit && hit !== selected ? hit.id : null);
    },
  });

  return (
    <GestureDetector gesture={tap} touchAction="pan-y">
      <View
        role="group"
        aria-label={label}
        testID={testID}
        collapsable={false}
        style={styles.chart}
      >
        <Drawing shapes={shapes} width={SIDE} height={SIDE} />
        <View style={[styles.centre, { width: ring.inner * 1.7 }]}>
          {children}
        </View>
        {arcs.map(arc => {
          const middle = (arc.start + arc.end) / 2;
          const { x, y } = pointOn(centre, outer - THICKNESS / 2, middle);
          return (
            <View
              key={arc.id}
              accessible
              role="img"
              aria-label={t('charts.figure', {
                label: arc.label,
                value: money(arc.value, currency),
              })}
              testID={`${testID}-${arc.id}`}
              style={[styles.marker, { left: x, top: y }]}
            />
          );
        })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: {
    width: SIDE,
    height: SIDE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  centre: { alignItems: 'center' },
  marker: {
    position: 'absolute',
    width: MARKER,
    height: MARKER,
    margin: -MARKER / 2,
  },
});
