import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** True on small devices, where illustrations shrink to leave space for controls. */
export function useCompactWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
