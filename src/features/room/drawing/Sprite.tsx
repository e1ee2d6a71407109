import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';

import type { Artwork } from '~/features/room/drawing/artwork';
import {
  CoordinateSystemContext,
  useBoundsStyle,
  useInnerCoordinateSystem,
} from '~/features/room/drawing/coordinateSystem';
import { Drawing } from '~/features/room/drawing/Drawing';

/** `x` and `y` are in artwork units; `rotation` is in degrees, clockwise. */
export type SpriteTransform = {
  x?: number;
  y?: number;
  rotation?: number;
  scaleX?: number;
  scaleY?: number;
  opacity?: number;
};

type Props<Value> = {
  artwork: Artwork;
  source: DerivedValue<Value>;
  /** Must be a worklet: it runs on the UI thread whenever `source` changes. */
  getTransform: (value: Value) => SpriteTransform;
  /** Drawn above `artwork` and transformed with it. */
  children?: ReactNode;
};

/** Animates a view around a static SVG, because native SVG repaints on every prop change. */
export function Sprite<Value>({
  artwork,
  source,
  getTransform,
  children,
}: Props<Value>): ReactElement {
  const { bounds, pivot = { x: 0, y: 0 } } = artwork;
  const { scale } = use(CoordinateSystemContext);
  const origin = useInnerCoordinateSystem(bounds);
  // A view transforms around its center, so the pivot is an offset from there.
  const pivotX = pivot.x - bounds.x - bounds.width / 2;
  const pivotY = pivot.y - bounds.y - bounds.height / 2;

  const animatedStyle = useAnimatedStyle(() => {
    const {
      x = 0,
      y = 0,
      rotation = 0,
      scaleX = 1,
      scaleY = 1,
      opacity = 1,
    } = getTransform(source.get());
    return {
      opacity,
      transform: [
        { translateX: (x + pivotX) * scale },
        { translateY: (y + pivotY) * scale },
        { rotate: `${rotation.toFixed(2)}deg` },
        { scaleX },
        { scaleY },
        { translateX: -pivotX * scale },
        { translateY: -pivotY * scale },
      ],
    };
  });

  return (
    <Animated.View
      style={[useBoundsStyle(bounds), styles.sprite, animatedStyle]}
    >
      <CoordinateSystemContext value={origin}>
        {artwork.shapes.length > 0 && <Drawing artwork={artwork} />}
        {children}
      </CoordinateSystemContext>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sprite: { pointerEvents: 'none' },
});
