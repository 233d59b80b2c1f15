import { createContext, type RefObject, useCallback, useRef } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

type Reveal = (view: View) => void;

/** Scrolls the screen to a view that is out of sight. */
export const RevealContext = createContext<Reveal | null>(null);

/** Keeps an error's field and label in view above it. */
const ROOM_ABOVE = 120;

export function useReveal(scroll: RefObject<ScrollView | null>): {
  reveal: Reveal;
  onScroll: ScrollViewProps['onScroll'];
} {
  const animated = !useReducedMotion();
  const offset = useRef(0);
  const isBusy = useRef(false);

  const reveal = useCallback(
    (view: View): void => {
      // Of several that appear together, the first counts.
      if (isBusy.current) {
        return;
      }
      isBusy.current = true;
      setTimeout(() => (isBusy.current = false));
      const frame = scroll.current?.getNativeScrollRef();
      frame?.measureInWindow((_left, frameTop, _width, frameHeight) =>
        view.measureInWindow((_x, top, _across, height) => {
          const within = top - frameTop;
          if (within < 0 || within + height > frameHeight) {
            const y = Math.max(offset.current + within - ROOM_ABOVE, 0);
            scroll.current?.scrollTo({ y, animated });
          }
        }),
      );
    },
    [scroll, animated],
  );

  return {
    reveal,
    onScroll: ({ nativeEvent }) => {
      offset.current = nativeEvent.contentOffset.y;
    },
  };
}
