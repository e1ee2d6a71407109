import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.3;

/** True if the system text size requires horizontal layouts to stack vertically. */
export function useIsFontEnlarged(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
