import type { Colour } from '../../theme';

/** What a chart hands to the canvas. Text is never among it: it stays in views, for screen readers. */
export interface Shape {
  /** SVG path text. */
  path: string;
  colour: Colour;
  opacity?: number;
  /** Strokes the path instead of filling it. */
  strokeWidth?: number;
  dashed?: boolean;
  /** Fades the fill from the first height to nothing at the second. */
  fade?: [from: number, to: number];
}

export interface DrawingProps {
  shapes: readonly Shape[];
  width: number;
  height: number;
}

/** The opacity of what is not selected while something is. */
export const DIMMED = 0.35;
