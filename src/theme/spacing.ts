export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  section: 32,
  huge: 48,
} as const;

export const radius = {
  small: 8,
  control: 12,
  card: 16,
  sheet: 20,
  tabBar: 24,
  round: 999,
} as const;

/** The smallest side of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** The height of fields and full-size buttons. */
export const CONTROL_HEIGHT = 50;

/** Keeps lines readable on tablets and in a desktop browser. */
export const column = {
  width: '100%',
  maxWidth: 640,
  alignSelf: 'center',
} as const;
