import { circlePath, linePath, type Point } from '../../formats/chartGeometry';
import type { Colour } from '../../theme';
import type { Series } from './Legend';
import { PLOT_MARGIN, type Scale, type Step } from './plotLayout';
import type { Shape } from './shapes';

export interface LinePoint extends Step {
  /** One for each series; null before a series starts or after it stops. */
  values: readonly (number | null)[];
}

export interface LineData {
  series: readonly Series[];
  points: readonly LinePoint[];
}

function dot(centre: Point, colour: Colour): Shape[] {
  return [
    { path: circlePath(centre, 6), colour: 'card' },
    { path: circlePath(centre, 4), colour },
  ];
}

/** Shades towards zero, or towards the edge of the axis that is nearest to it. */
function shading(line: Point[], colour: Colour, scale: Scale): Shape[] {
  const base = Math.min(Math.max(scale.y(0), PLOT_MARGIN), scale.floor);
  const heights = line.map(point => point.y);
  const ends = [...line.slice(-1), ...line.slice(0, 1)];
  const path = `${linePath([...line, ...ends.map(({ x }) => ({ x, y: base }))])}Z`;
  const [top, bottom] = [Math.min(...heights), Math.max(...heights)];
  return [top < base && top, bottom > base && bottom].flatMap(peak =>
    peak === false ? [] : { path, colour, opacity: 0.28, fade: [peak, base] },
  );
}

/** `touched` is the index of the point whose figures show, or -1. */
export function lineShapes(
  { series, points }: LineData,
  scale: Scale,
  touched: number,
): Shape[] {
  const lines = series.map(({ colour }, which) => {
    const places = points.map(({ values }, index) => {
      const value = values[which] ?? null;
      return value === null ? null : { x: scale.x(index), y: scale.y(value) };
    });
    const line = places.filter(place => place !== null);
    return {
      colour,
      line,
      marked: touched < 0 ? line.at(-1) : places[touched],
    };
  });
  const drawn = lines.filter(({ line }) => line.length > 1);
  const cursor: Shape = {
    path: linePath([0, scale.floor].map(y => ({ x: scale.x(touched), y }))),
    colour: 'outline',
    strokeWidth: 1,
  };
  return [
    ...drawn.flatMap(({ line, colour }) => shading(line, colour, scale)),
    ...(touched < 0 ? [] : [cursor]),
    ...drawn.map(({ line, colour }) => ({
      path: linePath(line),
      colour,
      strokeWidth: 2.5,
    })),
    ...lines.flatMap(({ marked, colour }) =>
      marked ? dot(marked, colour) : [],
    ),
  ];
}
