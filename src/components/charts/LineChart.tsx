import type { ReactElement } from 'react';
import { niceTicks } from '../../formats/chartGeometryAxis';
import { useFormats } from '../format/useFormats';
import { legendOf } from './Legend';
import { type LineData, lineShapes } from './lineShapes';
import { type ChartProps, Plot } from './Plot';

interface LineChartProps extends ChartProps, LineData {
  /** Keeps zero on the axis. Without it the axis closes in on the values. */
  fromZero?: boolean;
}

export function LineChart(props: LineChartProps): ReactElement {
  const { series, points, currency, fromZero } = props;
  const { money } = useFormats();
  const spanned = points
    .flatMap(point => point.values)
    .filter(value => value !== null);
  if (fromZero || spanned.length === 0) {
    spanned.push(0);
  }
  const readings = points.map(point => ({
    ...point,
    figures: series.flatMap((one, index) => {
      const value = point.values[index] ?? null;
      return value === null ? [] : { ...one, value: money(value, currency) };
    }),
  }));

  return (
    <Plot
      {...props}
      readings={readings}
      ticks={niceTicks(Math.min(...spanned), Math.max(...spanned))}
      draw={(scale, touched) => lineShapes(props, scale, touched)}
      legend={series.length > 1 ? legendOf(series) : []}
    />
  );
}
