import glyphs from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { type Colour, colourValue } from '../../theme';

/** An Ionicons name. Any text is allowed, since a backup can hold any. */
export type IconName = IoniconsIconName | (string & {});

interface IconProps {
  name: IconName;
  size?: number;
  colour?: Colour;
}

function isGlyph(name: string): name is IoniconsIconName {
  return Object.prototype.hasOwnProperty.call(glyphs, name);
}

export function Icon({
  name,
  size = 20,
  colour = 'text',
}: IconProps): ReactElement {
  return (
    <Ionicons
      aria-hidden
      name={isGlyph(name) ? name : 'pricetag-outline'}
      size={size}
      color={colourValue(colour)}
    />
  );
}
