import { useIsFocused } from '@react-navigation/native';
import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import {
  Component,
  lazy,
  type ReactElement,
  type ReactNode,
  Suspense,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../ui/AppText';
import type { DrawingProps } from './shapes';

// Skia's modules need its engine as they load, and no figure should wait for either.
const SkiaDrawing = lazy(async () => {
  const { LoadSkiaWeb } =
    await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: () => wasmUrl });
  return { default: (await import('./SkiaDrawing')).SkiaDrawing };
});

/** A browser without WebGL, or whose server has stopped, loses the picture but keeps the screen. */
class Boundary extends Component<{ fallback: ReactNode; children: ReactNode }> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  render(): ReactNode {
    return this.state.failed ? this.props.fallback : this.props.children;
  }
}

/** A browser keeps 16 canvases at most, so a screen under another gives its own back. */
export function Drawing(props: DrawingProps): ReactElement {
  const isFocused = useIsFocused();
  const { t } = useTranslation();
  const notice = (
    <AppText
      variant="caption"
      colour="warning"
      align="center"
      style={styles.notice}
    >
      {t('charts.notDrawn')}
    </AppText>
  );
  return (
    <Boundary fallback={notice}>
      <Suspense>{isFocused && <SkiaDrawing {...props} />}</Suspense>
    </Boundary>
  );
}

const styles = StyleSheet.create({
  notice: { position: 'absolute', top: 0, left: 0, right: 0 },
});
