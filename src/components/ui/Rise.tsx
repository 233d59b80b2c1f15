import { type ReactElement, useEffect, useState } from 'react';
import { Animated, Easing, Platform, type ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface RiseProps extends ViewProps {
  distance: number;
}

/** Fades in while it moves up into place. */
export function Rise({ distance, style, ...view }: RiseProps): ReactElement {
  const still = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(still ? 1 : 0));
  useEffect(() => {
    Animated.timing(progress, {
      toValue: 1,
      duration: 180,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [progress]);
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [distance, 0],
  });
  return (
    <Animated.View
      {...view}
      style={[style, { opacity: progress, transform: [{ translateY }] }]}
    />
  );
}
