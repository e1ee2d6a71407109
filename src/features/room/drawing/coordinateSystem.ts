import { createContext, use, useMemo } from 'react';
import type { ViewStyle } from 'react-native';

import type { Bounds, Placement } from '~/features/room/drawing/artwork';

/** Maps artwork units to points in the nearest ancestor view. */
export const CoordinateSystemContext = createContext<Placement>({
  x: 0,
  y: 0,
  scale: 1,
});

export function useBoundsStyle(bounds: Bounds): ViewStyle {
  const { x, y, scale } = use(CoordinateSystemContext);
  return {
    position: 'absolute',
    left: x + bounds.x * scale,
    top: y + bounds.y * scale,
    width: bounds.width * scale,
    height: bounds.height * scale,
  };
}

/** Returns the coordinate system for the children of a view that is positioned at `bounds`. */
export function useInnerCoordinateSystem({ x, y }: Bounds): Placement {
  const { scale } = use(CoordinateSystemContext);
  return useMemo(
    () => ({ x: -x * scale, y: -y * scale, scale }),
    [x, y, scale],
  );
}
