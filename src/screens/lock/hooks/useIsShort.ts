import { useWindowDimensions } from 'react-native';

/** Below this height, a header, the badge and full-size keys do not all fit. */
const FULL_HEIGHT = 760;

export function useIsShort(): boolean {
  return useWindowDimensions().height < FULL_HEIGHT;
}
