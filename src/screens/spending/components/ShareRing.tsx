import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Icon } from '../../../components/ui/Icon';
import { FULL_TURN } from '../../../formats/chartGeometry';
import type { Category } from '../../../ledger/schema';
import { tint, TOUCH_TARGET } from '../../../theme';

const SIDE = TOUCH_TARGET;
const STROKE = 3;
const MIDDLE = SIDE / 2;
const RADIUS = (SIDE - STROKE) / 2;
const AROUND = FULL_TURN * RADIUS;
const RING = { cx: MIDDLE, cy: MIDDLE, r: RADIUS, strokeWidth: STROKE };

interface ShareRingProps {
  category: Category;
  /** A percentage. */
  share: number;
  selected: boolean;
}

/** A category's icon inside its own small slice. SVG, since a browser has too few canvases for a list. */
export function ShareRing({
  category: { icon, colour },
  share,
  selected,
}: ShareRingProps): ReactElement {
  return (
    <View aria-hidden style={styles.badge}>
      <Svg width={SIDE} height={SIDE} style={styles.ring}>
        <Circle {...RING} fill="none" stroke={tint(colour, 0.22)} />
        <Circle
          {...RING}
          r={RADIUS - STROKE - 1}
          fill={selected ? colour : 'none'}
        />
        {share > 0 && (
          <Circle
            {...RING}
            fill="none"
            stroke={colour}
            strokeLinecap="round"
            strokeDasharray={[(AROUND * share) / 100, AROUND]}
          />
        )}
      </Svg>
      <View>
        <Icon name={icon} colour={selected ? 'onAccent' : colour} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: SIDE,
    height: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // A circle's stroke starts at three o'clock.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
