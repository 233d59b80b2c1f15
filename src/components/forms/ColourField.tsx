import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colours, radius, space, swatches, TOUCH_TARGET } from '../../theme';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Field, type FieldProps } from './Field';

interface ColourFieldProps extends FieldProps {
  /** `#RRGGBB`. */
  value: string;
  onChange: (colour: string) => void;
}

const NAMES = Object.keys(swatches) as (keyof typeof swatches)[];

export function ColourField({
  value,
  onChange,
  ...field
}: ColourFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Field {...field}>
      <View
        role="radiogroup"
        aria-label={field.label}
        testID={field.testID}
        style={styles.grid}
      >
        {NAMES.map(name => {
          const chosen = swatches[name] === value.toUpperCase();
          return (
            <Touchable
              key={name}
              role="radio"
              aria-checked={chosen}
              label={t(`common.colours.${name}`)}
              testID={`colour-${name}`}
              onPress={() => onChange(swatches[name])}
              style={styles.cell}
            >
              <View style={[styles.ring, chosen && styles.chosen]}>
                <View
                  style={[styles.swatch, { backgroundColor: swatches[name] }]}
                >
                  {chosen && <Icon name="checkmark" colour="onAccent" />}
                </View>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs },
  cell: { width: '16.6%', alignItems: 'center' },
  ring: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.round,
  },
  chosen: { borderColor: colours.text },
  swatch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
