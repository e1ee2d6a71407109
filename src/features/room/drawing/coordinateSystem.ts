import { createContext, useContext } from 'react';
import type { ViewStyle } from 'react-native';

import type { Bounds, Placement } from './artwork';

/** Maps artwork units to points in the nearest ancestor view. */
export const CoordinateSystemContext = createContext<Placement>({
  x: 0,
  y: 0,
  scale: 1,
});

export function useBoundsStyle(bounds: Bounds): ViewStyle {
  const { x, y, scale } = useContext(CoordinateSystemContext);
  return {
    position: 'absolute',
    left: x + bounds.x * scale,
    top: y + bounds.y * scale,
    width: bounds.width * scale,
    height: bounds.height * scale,
  };
}
