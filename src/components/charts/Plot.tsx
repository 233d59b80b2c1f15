import { type ReactElement, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { linePath } from '../../formats/chartGeometry';
import { radius, tint, TOUCH_TARGET } from '../../theme';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Axes, STEP_AXIS_HEIGHT, useValueAxis } from './Axes';
import { Drawing } from './Drawing';
import { Legend, type LegendItem } from './Legend';
import {
  PLOT_MARGIN,
  type Scale,
  scaleOf,
  type Step,
  stepAt,
} from './plotLayout';
import { type Reading, useSpokenReading } from './reading';
import { ReadingList } from './ReadingList';
import { Readout } from './Readout';
import type { Shape } from './shapes';

export interface ChartProps {
  /** What the chart shows, for a screen reader. */
  label: string;
  /** Of every value, which is in minor units. */
  currency: string;
  height?: number;
  testID: string;
}

interface PlotProps extends ChartProps {
  readings: readonly (Step & Reading)[];
  ticks: readonly number[];
  legend: readonly LegendItem[];
  /** `touched` is the index of the step whose figures show, or -1. */
  draw: (scale: Scale, touched: number) => Shape[];
  /** Takes the place of showing a step's figures on a tap. */
  onPress?: (id: string) => void;
}

const DRAG_SLOP = 8;

function gridOf(ticks: readonly number[], { width, y }: Scale): Shape[] {
  return ticks.map(tick => ({
    path: linePath([0, width].map(x => ({ x, y: Math.round(y(tick)) + 0.5 }))),
    colour: tick === 0 ? 'outline' : 'border',
    opacity: 0.7,
    strokeWidth: 1,
  }));
}

/** The frame of column and line charts: axes, grid, legend, and figures on touch. */
export function Plot({
  label,
  currency,
  height = 180,
  readings,
  ticks,
  legend,
  draw,
  onPress,
  testID,
}: PlotProps): ReactElement {
  const spoken = useSpokenReading();
  const [fullWidth, setFullWidth] = useState(0);
  const [touchedId, setTouchedId] = useState<string>();
  const wasDragged = useRef(false);
  const axis = useValueAxis(ticks, currency);
  const width = fullWidth - axis.width;
  const scale = scaleOf(ticks, readings.length, width, height);
  const touched = readings.findIndex(reading => reading.id === touchedId);
  const isDense = width > 0 && scale.band < TOUCH_TARGET;
  const shown = readings[touched];

  // Only a sideways drag is taken, so the page still scrolls from here.
  const drag = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_SLOP, DRAG_SLOP],
    failOffsetY: [-DRAG_SLOP, DRAG_SLOP],
    onBegin: () => {
      wasDragged.current = false;
    },
    onUpdate: ({ x }) => {
      wasDragged.current = true;
      setTouchedId(readings[stepAt(scale, readings.length, x)]?.id);
    },
  });

  function press(id: string): void {
    // A mouse drag ends with a click on the step where it began.
    if (wasDragged.current) {
      wasDragged.current = false;
      return;
    }
    setTouchedId(onPress || id === touchedId ? undefined : id);
    onPress?.(id);
  }

  return (
    <Stack>
      <View
        role="group"
        aria-label={label}
        testID={testID}
        style={[styles.plot, { height: height + STEP_AXIS_HEIGHT }]}
        // A screen under another one measures zero.
        onLayout={({ nativeEvent }) =>
          setFullWidth(nativeEvent.layout.width || fullWidth)
        }
      >
        {width > 0 && <Axes axis={axis} steps={readings} scale={scale} />}
        <GestureDetector gesture={drag} touchAction="pan-y">
          <View
            collapsable={false}
            style={[styles.bands, { marginLeft: axis.width }]}
          >
            {width > 0 && (
              <Drawing
                shapes={[...gridOf(ticks, scale), ...draw(scale, touched)]}
                width={width}
                height={height}
              />
            )}
            {readings.map(reading => (
              <Pressable
                key={reading.id}
                role="button"
                aria-label={spoken(reading)}
                testID={`${testID}-${reading.id}`}
                onPress={() => press(reading.id)}
                style={({ pressed }) => [
                  styles.band,
                  pressed && styles.pressed,
                ]}
              />
            ))}
          </View>
        </GestureDetector>
        {shown && (
          <Readout
            reading={shown}
            index={touched}
            scale={scale}
            axisWidth={axis.width}
            testID={`${testID}-readout`}
          />
        )}
      </View>
      {(legend.length > 0 || isDense) && (
        <Row wrap justify="space-between">
          {legend.length > 0 && <Legend items={legend} />}
          {isDense && <ReadingList {...{ label, readings, onPress, testID }} />}
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  plot: { alignSelf: 'stretch', userSelect: 'none' },
  bands: { flex: 1, flexDirection: 'row', paddingHorizontal: PLOT_MARGIN / 2 },
  band: { flex: 1, borderRadius: radius.small },
  pressed: { backgroundColor: tint('text', 0.08) },
});
