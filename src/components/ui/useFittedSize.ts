import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { type TextVariant, typography } from '../../theme';
import { fittedFontSize } from './fittedFontSize';
import { useTextScale } from './useTextScale';

/** The font size at which `text` fits the view that gets `onLayout`, less its padding. */
export function useFittedSize(
  text: string,
  variant: TextVariant,
  { padding = 0, mostScale }: { padding?: number; mostScale?: number },
): { fontSize: number; onLayout: (event: LayoutChangeEvent) => void } {
  const [width, setWidth] = useState(Infinity);
  const scale = useTextScale(mostScale);
  const fullSize = typography[variant].fontSize * scale;
  return {
    fontSize: fittedFontSize(text, width - 2 * padding, fullSize) / scale,
    // A screen under another one measures zero.
    onLayout: ({ nativeEvent }) =>
      setWidth(nativeEvent.layout.width || Infinity),
  };
}
