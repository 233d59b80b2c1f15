/** One place along a chart's horizontal axis. */
export interface Step {
  id: string;
  /** Under the axis: "Jan". */
  label: string;
  /** On touch and for a screen reader: "January 2027". */
  title: string;
}

/** Where things lie on the canvas. */
export interface Scale {
  width: number;
  /** The width of one step. */
  band: number;
  /** The height of the axis's lowest value. */
  floor: number;
  x: (index: number) => number;
  y: (value: number) => number;
}

/** Room above and below the grid for line ends and half an axis label. */
export const PLOT_MARGIN = 8;

export function scaleOf(
  ticks: readonly number[],
  count: number,
  width: number,
  height: number,
): Scale {
  const lowest = ticks[0] ?? 0;
  const span = (ticks.at(-1) ?? 0) - lowest || 1;
  const band = (width - PLOT_MARGIN) / Math.max(count, 1);
  const floor = height - PLOT_MARGIN;
  return {
    width,
    band,
    floor,
    x: index => PLOT_MARGIN / 2 + (index + 0.5) * band,
    y: value => floor - ((value - lowest) / span) * (floor - PLOT_MARGIN),
  };
}

export function stepAt(scale: Scale, count: number, x: number): number {
  const index = Math.round((x - scale.x(0)) / scale.band);
  return Math.min(Math.max(index, 0), count - 1);
}

/** The steps that get a label: evenly spaced, never touching and never past the right edge. */
export function labelledSteps(
  scale: Scale,
  count: number,
  labelWidth: number,
): number[] {
  const every = Math.ceil(labelWidth / scale.band);
  return Array.from(
    { length: Math.ceil(count / every) },
    (_, index) => index * every,
  ).filter(
    index => scale.x(index) + labelWidth / 2 <= scale.width + PLOT_MARGIN,
  );
}
