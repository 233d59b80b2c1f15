import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Colour, colours, colourValue, radius, space } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface Segment<Id extends string> {
  id: Id;
  label: string;
  icon?: IconName;
  colour?: Colour;
  testID?: string;
}

interface SegmentsProps<Id extends string> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Segment<Id>[];
  value: Id;
  onChange: (id: Id) => void;
  /** Marks the choice in grey, for a switch that sits under another. */
  quiet?: boolean;
}

export function Segments<Id extends string>({
  label,
  options,
  value,
  onChange,
  quiet,
}: SegmentsProps<Id>): ReactElement {
  const chosenInk = quiet ? 'text' : 'onAccent';
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const chosen = option.id === value;
        const ink = chosen ? chosenInk : 'muted';
        const fill = option.colour ?? (quiet ? 'border' : 'accent');
        return (
          <Touchable
            key={option.id}
            role="radio"
            aria-checked={chosen}
            label={option.label}
            testID={option.testID}
            onPress={() => onChange(option.id)}
            style={styles.target}
          >
            <View
              style={[
                styles.segment,
                chosen && { backgroundColor: colourValue(fill) },
              ]}
            >
              {option.icon && <Icon name={option.icon} colour={ink} />}
              <AppText variant="label" colour={ink} align="center">
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const INSET = 3;

const styles = StyleSheet.create({
  // Labels keep their size: a longer one gets more room, and large text a second line.
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colours.raised,
    backgroundColor: colours.card,
  },
  target: { flexGrow: 1, flexShrink: 1, padding: INSET },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.control - INSET,
  },
});
