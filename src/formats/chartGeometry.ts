import { sum } from '../ledger/money';

// Shapes are SVG path text, so that the screen and the PDF draw the same ones.

export interface Point {
  x: number;
  y: number;
}

/** In radians, clockwise from twelve o'clock. */
export interface Arc {
  start: number;
  end: number;
}

export interface Ring {
  centre: Point;
  inner: number;
  outer: number;
}

export const FULL_TURN = 2 * Math.PI;

const SLICE_GAP = 2.5;
const SLICE_CORNER = 4;

function text(value: number): string {
  return String(Math.round(value * 100) / 100);
}

function at({ x, y }: Point): string {
  return `${text(x)} ${text(y)}`;
}

/**
 * Splits items into those that get a slice, largest first, and the slivers that share
 * one "other" slice. A lone sliver keeps its own slice; items without a value get none.
 */
export function splitSlivers<Item>(
  items: readonly Item[],
  valueOf: (item: Item) => number,
  { maxSlices = 10, minShare = 0.02 } = {},
): { shown: Item[]; slivers: Item[] } {
  const ranked = items
    .filter(item => valueOf(item) > 0)
    .sort((a, b) => valueOf(b) - valueOf(a));
  const least = sum(ranked.map(valueOf)) * minShare;
  const large = ranked.filter(item => valueOf(item) >= least).length;
  // Many equal items are all slivers, yet a ring of nothing but "other" says nothing.
  const count = Math.min(large || maxSlices, maxSlices - 1);
  return ranked.length - count > 1
    ? { shown: ranked.slice(0, count), slivers: ranked.slice(count) }
    : { shown: ranked, slivers: [] };
}

/** The slices that have a value, each with its part of the full turn. */
export function sliceAngles<Slice extends { value: number }>(
  slices: readonly Slice[],
): (Slice & Arc)[] {
  const drawn = slices.filter(slice => slice.value > 0);
  const total = sum(drawn.map(slice => slice.value));
  let before = 0;
  return drawn.map(slice => {
    const start = (before / total) * FULL_TURN;
    before += slice.value;
    return { ...slice, start, end: (before / total) * FULL_TURN };
  });
}

export function pointOn(centre: Point, radius: number, angle: number): Point {
  return {
    x: centre.x + radius * Math.sin(angle),
    y: centre.y - radius * Math.cos(angle),
  };
}

/** The arc under a point, if that lies on the ring. */
export function arcAt<Slice extends Arc>(
  arcs: readonly Slice[],
  { centre, inner, outer }: Ring,
  point: Point,
): Slice | undefined {
  const [right, up] = [point.x - centre.x, centre.y - point.y];
  const distance = Math.hypot(right, up);
  const angle = (Math.atan2(right, up) + FULL_TURN) % FULL_TURN;
  return distance >= inner && distance <= outer
    ? arcs.find(arc => angle < arc.end)
    : undefined;
}

export function circlePath(
  { x, y }: Point,
  radius: number,
  clockwise = true,
): string {
  const half = `A${text(radius)} ${text(radius)} 0 1 ${Number(clockwise)} `;
  const [top, bottom] = [at({ x, y: y - radius }), at({ x, y: y + radius })];
  return `M${top}${half}${bottom}${half}${top}Z`;
}

/** A slice of a ring to fill, with round corners and a gap to its neighbours. */
export function arcPath(
  { centre, inner, outer }: Ring,
  { start, end }: Arc,
): string {
  const span = end - start;
  if (span >= FULL_TURN) {
    return circlePath(centre, outer) + circlePath(centre, inner, false);
  }
  const inset = Math.min(SLICE_GAP / 2, (span * inner) / 4);
  const corner = Math.min(
    SLICE_CORNER,
    (outer - inner) / 4,
    (span * inner) / 2 - inset,
  );
  const rim = (radius: number, from: number, to: number): string => {
    const way = Math.sign(to - from);
    const side = radius - way * corner;
    const point = (reach: number, angle: number, along: number): string =>
      at(pointOn(centre, reach, angle + (way * along) / reach));
    const isLong = span - (2 * (inset + corner)) / radius > Math.PI;
    return [
      point(side, from, inset),
      `Q${point(radius, from, inset)} ${point(radius, from, inset + corner)}`,
      `A${text(radius)} ${text(radius)} 0 ${Number(isLong)} ${Number(way > 0)} `,
      point(radius, to, -inset - corner),
      `Q${point(radius, to, -inset)} ${point(side, to, -inset)}`,
    ].join('');
  };
  return `M${rim(outer, start, end)}L${rim(inner, end, start)}Z`;
}

export function linePath(points: readonly Point[]): string {
  return points.map((point, index) => (index ? 'L' : 'M') + at(point)).join('');
}

/** A bar from its top left corner, with the top rounded by up to `corner`. */
export function barPath(
  { x, y }: Point,
  width: number,
  height: number,
  corner: number,
): string {
  const round = Math.min(corner, width / 2, height);
  const right = x + width;
  return [
    `M${at({ x, y: y + height })}`,
    `L${at({ x, y: y + round })}`,
    `Q${at({ x, y })} ${at({ x: x + round, y })}`,
    `L${at({ x: right - round, y })}`,
    `Q${at({ x: right, y })} ${at({ x: right, y: y + round })}`,
    `L${at({ x: right, y: y + height })}Z`,
  ].join('');
}
