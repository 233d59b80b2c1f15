import { barPath, linePath } from '../../formats/chartGeometry';
import type { Series } from './Legend';
import type { Scale, Step } from './plotLayout';
import { DIMMED, type Shape } from './shapes';

export interface Column extends Step {
  /** One for each series, none negative. */
  values: readonly number[];
  /** A level of this column's own, such as its limit. */
  mark?: number | null;
}

export interface ReferenceLine extends Series {
  value: number;
}

export interface ColumnData {
  series: readonly Series[];
  columns: readonly Column[];
  /** Side by side instead of stacked. */
  grouped?: boolean;
  /** Names and colours the columns' marks. */
  mark?: Series;
  lines?: readonly ReferenceLine[];
}

const MAX_BAR_WIDTH = 32;
const BAND_FILL = 0.68;
const CORNER = 4;
const SEAM = 1;
/** So that a small amount is not mistaken for none. */
const MIN_HEIGHT = 2;

function groupWidth({ series, grouped }: ColumnData, scale: Scale): number {
  const bars = grouped ? series.length : 1;
  return Math.min(scale.band * BAND_FILL, MAX_BAR_WIDTH * bars);
}

function groupedBars(
  { series }: ColumnData,
  { values }: Column,
  scale: Scale,
  [left, width]: [number, number],
): Shape[] {
  const slot = width / series.length;
  const gap = Math.min(slot / 6, 3);
  return series.flatMap(({ colour }, index) => {
    const value = values[index] ?? 0;
    const height = Math.max(scale.floor - scale.y(value), MIN_HEIGHT);
    const corner = {
      x: left + index * slot + gap / 2,
      y: scale.floor - height,
    };
    return value > 0
      ? { colour, path: barPath(corner, slot - gap, height, CORNER) }
      : [];
  });
}

function stackedBars(
  { series }: ColumnData,
  { values }: Column,
  scale: Scale,
  [left, width]: [number, number],
): Shape[] {
  const parts = series
    .map(({ colour }, index) => ({ colour, value: values[index] ?? 0 }))
    .filter(part => part.value > 0);
  let total = 0;
  let bottom = scale.floor;
  return parts.map(({ colour, value }, index) => {
    total += value;
    const top = Math.min(scale.y(total), scale.floor - MIN_HEIGHT);
    const room = bottom - top;
    const height = index > 0 && room > 3 * SEAM ? room - SEAM : room;
    const corner = index === parts.length - 1 ? CORNER : 0;
    bottom = top;
    return {
      colour,
      path: barPath({ x: left, y: top }, width, height, corner),
    };
  });
}

function level(from: number, to: number, y: number): string {
  return linePath([from, to].map(x => ({ x, y })));
}

/** `focus` is the index of the column that stands out, or -1. */
export function columnShapes(
  data: ColumnData,
  scale: Scale,
  focus: number,
): Shape[] {
  const { columns, grouped, mark, lines = [] } = data;
  const width = groupWidth(data, scale);
  const barsOf = grouped ? groupedBars : stackedBars;
  const bars = columns.flatMap((column, index) =>
    barsOf(data, column, scale, [scale.x(index) - width / 2, width]).map(
      bar => ({ ...bar, opacity: focus < 0 || focus === index ? 1 : DIMMED }),
    ),
  );
  const reach = Math.min(width / 2 + 2, scale.band * 0.4);
  const marks = columns.flatMap((column, index): Shape | [] => {
    const x = scale.x(index);
    return mark && typeof column.mark === 'number'
      ? {
          path: level(x - reach, x + reach, scale.y(column.mark)),
          colour: mark.colour,
          strokeWidth: 2,
        }
      : [];
  });
  const references = lines.map(({ value, colour }) => ({
    path: level(1, scale.width, scale.y(value)),
    colour,
    strokeWidth: 1.5,
    dashed: true,
  }));
  return [...bars, ...references, ...marks];
}
