import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Takes Android's Back button on a page outside the navigator. With null, the button leaves the app. */
export function useBackButton(onBack: (() => void) | null): void {
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack?.();
      return onBack !== null;
    });
    return () => listener.remove();
  }, [onBack]);
}
