export { type ColorRole, type Tone, TONES } from '~/theme/colors';
export { createThemedStyles } from '~/theme/createThemedStyles';
export {
  FADE_DURATION_MS,
  MIN_TOUCH_SIZE,
  radius,
  spacing,
} from '~/theme/tokens';
export {
  fontFamilies,
  getMaxFontScale,
  type TextVariant,
  typography,
} from '~/theme/typography';
export { useColors } from '~/theme/useColors';
