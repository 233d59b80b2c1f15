import { useIsFocused } from '@react-navigation/native';
import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { lazy, type ReactElement, Suspense } from 'react';
import type { DrawingProps } from './shapes';

// Skia's modules need its engine as they load, and no figure should wait for either.
const SkiaDrawing = lazy(async () => {
  const { LoadSkiaWeb } =
    await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: () => wasmUrl });
  return { default: (await import('./SkiaDrawing')).SkiaDrawing };
});

/** A browser keeps 16 canvases at most, so a screen under another gives its own back. */
export function Drawing(props: DrawingProps): ReactElement {
  const isFocused = useIsFocused();
  return <Suspense>{isFocused && <SkiaDrawing {...props} />}</Suspense>;
}
