import { useWindowDimensions } from 'react-native';

/** The most that any text grows with the phone's font size. */
export const MAX_TEXT_SCALE = 2;

/** How many times its set size text is drawn. Widths that hold text grow by it. */
export function useTextScale(most = MAX_TEXT_SCALE): number {
  return Math.min(useWindowDimensions().fontScale, most);
}
