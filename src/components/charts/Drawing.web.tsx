import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import {
  Component,
  lazy,
  type ReactElement,
  type ReactNode,
  Suspense,
  useEffect,
  useRef,
  useState,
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
  const { SkiaDrawing: Loaded } = await import('./SkiaDrawing');
  return {
    default: (props: DrawingProps) => (
      <OnceInView>
        <Loaded {...props} />
      </OnceInView>
    ),
  };
});

const NEAR = { rootMargin: '200px', scrollMargin: '200px' };
const FILL = { position: 'absolute', inset: 0, pointerEvents: 'none' } as const;

/** Setting up a canvas for WebGL is slow, so it waits until the screen is painted and the chart is near. */
function OnceInView({ children }: { children: ReactNode }): ReactElement {
  const place = useRef<HTMLDivElement>(null);
  const [seen, setSeen] = useState(false);
  useEffect(() => {
    const observer = new IntersectionObserver(changes => {
      if (changes.some(change => change.isIntersecting)) {
        setSeen(true);
      }
    }, NEAR);
    if (place.current) {
      observer.observe(place.current);
    }
    return () => observer.disconnect();
  }, []);
  return (
    <div ref={place} style={FILL}>
      {seen && children}
    </div>
  );
}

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

/** A covered screen keeps its canvases. All screens together have fewer than the 16 that a browser allows. */
export function Drawing(props: DrawingProps): ReactElement {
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
      <Suspense>
        <SkiaDrawing {...props} />
      </Suspense>
    </Boundary>
  );
}

const styles = StyleSheet.create({
  notice: { position: 'absolute', top: 0, left: 0, right: 0 },
});
