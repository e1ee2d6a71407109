export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
} as const;

export const radius = { control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const FADE_DURATION_MS = 200;
