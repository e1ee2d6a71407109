import { use, useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  FadeOut,
  LinearTransition,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {
  CoordinateSystemContext,
  useBoundsStyle,
  useInnerCoordinateSystem,
} from '~/features/room/drawing/coordinateSystem';
import { useIsMotionReduced } from '~/hooks/useIsMotionReduced';

export const SLOT_WIDTH = 112;

const SLOT_BOUNDS = {
  x: -SLOT_WIDTH / 2,
  y: -78,
  width: SLOT_WIDTH,
  height: 112,
};
const DROP_DURATION_MS = 900;

type Props = {
  /** The offset from the center of the shelf, in artwork units. */
  x: number;
  /** Read on mount only. */
  isNew: boolean;
  children: ReactNode;
};

/** Drops onto the shelf when new, slides when `x` changes and fades out when unmounted. */
export function ShelfSlot({ x, isNew, children }: Props): ReactElement {
  const { y: dropHeight } = use(CoordinateSystemContext);
  const isMotionReduced = useIsMotionReduced();
  const dropProgress = useSharedValue(isNew && !isMotionReduced ? 0 : 1);
  const boundsStyle = useBoundsStyle({ ...SLOT_BOUNDS, x: SLOT_BOUNDS.x + x });

  useEffect(() => {
    dropProgress.set(
      withTiming(1, { duration: DROP_DURATION_MS, easing: Easing.bounce }),
    );
  }, [dropProgress]);

  const dropStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (dropProgress.get() - 1) * dropHeight }],
  }));

  return (
    <Animated.View
      exiting={FadeOut}
      layout={isMotionReduced ? undefined : LinearTransition}
      style={boundsStyle}
    >
      <Animated.View style={[StyleSheet.absoluteFill, dropStyle]}>
        <CoordinateSystemContext value={useInnerCoordinateSystem(SLOT_BOUNDS)}>
          {children}
        </CoordinateSystemContext>
      </Animated.View>
    </Animated.View>
  );
}
