import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge } from '../ui/IconBadge';
import { ChoiceGrid } from './ChoiceGrid';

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
  return (
    <ChoiceGrid
      label={t('pickers.icon')}
      choices={ICONS.map(name => {
        const id = `${name}-outline`;
        return {
          id,
          label: t(`pickers.icons.${name}`),
          picture: (
            <IconBadge icon={id} colour={id === value ? colour : 'muted'} />
          ),
        };
      })}
      value={value}
      onChange={onChange}
    />
  );
}
