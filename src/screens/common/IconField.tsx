import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../components/forms/Field';
import { IconBadge } from '../../components/ui/IconBadge';
import { Touchable } from '../../components/ui/Touchable';
import { colours, radius, space } from '../../theme';

const ICONS = [
  'pricetag',
  'basket',
  'restaurant',
  'cafe',
  'home',
  'flash',
  'wifi',
  'car',
  'bus',
  'airplane',
  'bag-handle',
  'shirt',
  'medkit',
  'barbell',
  'film',
  'game-controller',
  'musical-notes',
  'school',
  'paw',
  'happy',
  'gift',
  'construct',
  'umbrella',
  'receipt',
  'briefcase',
  'laptop',
  'trending-up',
  'cash',
  'heart',
  'ellipsis-horizontal',
] as const;

interface IconFieldProps {
  value: string;
  colour: string;
  onChange: (icon: string) => void;
}

export function IconField({
  value,
  colour,
  onChange,
}: IconFieldProps): ReactElement {
  const { t } = useTranslation();
  const label = t('pickers.icon');
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {ICONS.map(name => {
          const icon = `${name}-outline`;
          const chosen = icon === value;
          return (
            <Touchable
              key={name}
              role="radio"
              aria-checked={chosen}
              label={t(`pickers.icons.${name}`)}
              onPress={() => onChange(icon)}
              style={styles.cell}
            >
              <View style={[styles.ring, chosen && styles.chosen]}>
                <IconBadge icon={icon} colour={chosen ? colour : 'muted'} />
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
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.round,
  },
  chosen: { borderColor: colours.text },
});
