import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Colour, colours, colourValue, radius, space } from '../../theme';
import { AppText } from './AppText';
import { FitText } from './FitText';
import type { IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Touchable } from './Touchable';
import { useTextRoom } from './useTextScale';

interface FigureTileProps {
  label: string;
  value: string;
  icon: IconName;
  colour: Colour;
  valueColour?: Colour;
  /** Shown under the figure, and free to be tappable itself. */
  badge?: ReactNode;
  onPress?: () => void;
  /** Goes on the figure alone. */
  testID?: string;
}

/** Two share a wrapping `Row`. */
export function FigureTile({
  label,
  value,
  icon,
  colour,
  valueColour,
  badge,
  onPress,
  testID,
}: FigureTileProps): ReactElement {
  const room = useTextRoom(136);
  const content = (
    <>
      <View style={styles.heading}>
        <IconBadge icon={icon} colour={colour} size={28} />
        <AppText variant="label" colour="muted" style={styles.label}>
          {label}
        </AppText>
      </View>
      <FitText colour={valueColour} testID={testID}>
        {value}
      </FitText>
    </>
  );
  return (
    <View style={[styles.tile, room]}>
      <View style={[styles.edge, { backgroundColor: colourValue(colour) }]} />
      {onPress ? (
        <Touchable
          label={`${label}, ${value}`}
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {badge ? <View style={styles.badge}>{badge}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colours.card,
  },
  edge: { position: 'absolute', top: 0, bottom: 0, left: 0, width: space.xs },
  content: {
    gap: space.sm,
    padding: space.md,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.xs + 2 },
  label: { flex: 1, minWidth: 0 },
  badge: {
    alignItems: 'flex-start',
    marginTop: -space.xs,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
});
