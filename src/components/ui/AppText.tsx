import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  type Colour,
  colourValue,
  type TextVariant,
  typography,
} from '../../theme';
import { MAX_TEXT_SCALE } from './useTextScale';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  colour?: Colour;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  colour = 'text',
  align,
  style,
  ...text
}: AppTextProps): ReactElement {
  const look = { color: colourValue(colour), textAlign: align };
  return (
    <Text
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      {...text}
      style={[typography[variant], look, style]}
    />
  );
}
