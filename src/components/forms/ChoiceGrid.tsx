import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space } from '../../theme';
import { Touchable } from '../ui/Touchable';
import { Field } from './Field';

interface ChoiceGridProps {
  label: string;
  choices: readonly {
    id: string;
    label: string;
    /** A circle of 40 points. */
    picture: ReactNode;
    testID?: string;
  }[];
  value: string;
  onChange: (id: string) => void;
}

/** Round pictures, six to a row, with a ring around the chosen one. */
export function ChoiceGrid({
  label,
  choices,
  value,
  onChange,
}: ChoiceGridProps): ReactElement {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {choices.map(({ id, picture, ...choice }) => (
          <Touchable
            key={id}
            {...choice}
            role="radio"
            aria-checked={id === value}
            onPress={() => onChange(id)}
            style={styles.cell}
          >
            <View style={[styles.ring, id === value && styles.chosen]}>
              {picture}
            </View>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs },
  cell: { width: '16.6%', alignItems: 'center' },
  ring: {
    padding: 1.5,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.round,
  },
  chosen: { borderColor: colours.text },
});
