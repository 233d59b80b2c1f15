import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, swatches } from '../../theme';
import { Icon } from '../ui/Icon';
import { ChoiceGrid } from './ChoiceGrid';

interface ColourFieldProps {
  /** `#RRGGBB`. */
  value: string;
  onChange: (colour: string) => void;
}

const NAMES = Object.keys(swatches) as (keyof typeof swatches)[];

export function ColourField({
  value,
  onChange,
}: ColourFieldProps): ReactElement {
  const { t } = useTranslation();
  const chosen = value.toUpperCase();
  return (
    <ChoiceGrid
      label={t('common.colour')}
      choices={NAMES.map(name => ({
        id: swatches[name],
        label: t(`common.colours.${name}`),
        picture: (
          <View style={[styles.swatch, { backgroundColor: swatches[name] }]}>
            {swatches[name] === chosen && (
              <Icon name="checkmark" colour="onAccent" />
            )}
          </View>
        ),
        testID: `colour-${name}`,
      }))}
      value={chosen}
      onChange={onChange}
    />
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
