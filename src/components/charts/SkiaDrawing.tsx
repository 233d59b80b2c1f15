import {
  Canvas,
  DashPathEffect,
  LinearGradient,
  Path,
} from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colourValue, tint } from '../../theme';
import type { DrawingProps } from './shapes';

const DASHES = [4, 5];

export function SkiaDrawing({
  shapes,
  width,
  height,
}: DrawingProps): ReactElement {
  return (
    <View aria-hidden style={styles.behind}>
      <Canvas style={{ width, height }}>
        {shapes.map(
          ({ path, colour, opacity, strokeWidth, dashed, fade }, index) => (
            <Path
              key={index}
              path={path}
              color={colourValue(colour)}
              opacity={opacity ?? 1}
              style={strokeWidth ? 'stroke' : 'fill'}
              strokeWidth={strokeWidth ?? 0}
              strokeCap="round"
              strokeJoin="round"
            >
              {dashed && <DashPathEffect intervals={DASHES} />}
              {fade && (
                <LinearGradient
                  start={{ x: 0, y: fade[0] }}
                  end={{ x: 0, y: fade[1] }}
                  colors={[colourValue(colour), tint(colour, 0)]}
                />
              )}
            </Path>
          ),
        )}
      </Canvas>
    </View>
  );
}

const styles = StyleSheet.create({
  behind: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
