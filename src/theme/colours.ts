export const colours = {
  page: '#000000',
  sheet: '#111113',
  card: '#1F1F23',
  raised: '#2D2D30',
  border: '#3A3A3D',
  /** Too faint for text. */
  outline: '#71717A',
  scrim: 'rgba(0, 0, 0, 0.7)',
  text: '#FFFFFF',
  muted: '#A1A1AA',
  accent: '#22C55E',
  onAccent: '#111827',
  income: '#22C55E',
  expense: '#F87171',
  transfer: '#60A5FA',
  warning: '#F59E0B',
  danger: '#F87171',
  budget: '#818CF8',
} as const;

export type ColourName = keyof typeof colours;

/** A token's name, or a `#RRGGBB` value such as an account's own colour. */
export type Colour = ColourName | (string & {});

const valuesByName = new Map(Object.entries(colours));

export function colourValue(colour: Colour): string {
  return valuesByName.get(colour) ?? colour;
}

export const accentGradient = ['#16A34A', '#22C55E', '#4ADE80'];

/** What a user can choose for an account or a category. */
export const swatches = {
  green: '#22C55E',
  blue: '#3B82F6',
  amber: '#F59E0B',
  red: '#EF4444',
  violet: '#8B5CF6',
  cyan: '#06B6D4',
  orange: '#F97316',
  pink: '#EC4899',
  lime: '#84CC16',
  indigo: '#6366F1',
  teal: '#14B8A6',
  rose: '#F43F5E',
} as const;

/** A colour made see-through for badges and selected rows. */
export function tint(colour: Colour, opacity = 0.15): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return colourValue(colour) + alpha.padStart(2, '0');
}
