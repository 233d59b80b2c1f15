export const TONES = {
  info: { colour: 'transfer', icon: 'information-circle' },
  success: { colour: 'accent', icon: 'checkmark-circle' },
  warning: { colour: 'warning', icon: 'warning' },
  error: { colour: 'danger', icon: 'alert-circle' },
} as const;

export type Tone = keyof typeof TONES;
