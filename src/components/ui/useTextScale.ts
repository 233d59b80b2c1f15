import { useWindowDimensions } from 'react-native';

/** The most that any text grows with the phone's font size. */
export const MAX_TEXT_SCALE = 2;

/** The most for text that cannot scroll away or wrap: headers, axes, the middle of a ring. */
export const CONFINED_TEXT_SCALE = 1.3;

/** How many times its set size text is drawn. */
export function useTextScale(most = MAX_TEXT_SCALE): number {
  return Math.min(useWindowDimensions().fontScale, most);
}

/** Whether text is too large for two columns of it on a phone. */
export function useIsLargeText(): boolean {
  return useTextScale() > CONFINED_TEXT_SCALE;
}

interface TextRoom {
  flexGrow: number;
  flexShrink: number;
  flexBasis: number;
  minWidth: number;
}

/**
 * A style for a part of a wrapping row. It takes the room that is left, and the
 * row wraps once that is under `points`, which grow with the text.
 */
export function useTextRoom(points: number): TextRoom {
  const flexBasis = points * useTextScale();
  return { flexGrow: 1, flexShrink: 1, flexBasis, minWidth: 0 };
}
