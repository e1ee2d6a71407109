import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Artwork } from '~/features/room/drawing/artwork';
import { useBoundsStyle } from '~/features/room/drawing/coordinateSystem';

type Props = {
  artwork: Artwork;
  /** SVG definitions, such as gradients, that the shapes reference. */
  children?: ReactNode;
};

export function Drawing({ artwork, children }: Props): ReactElement {
  const { x, y, width, height } = artwork.bounds;
  return (
    <View style={[useBoundsStyle(artwork.bounds), styles.drawing]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${x} ${y} ${width} ${height}`}
        preserveAspectRatio="none"
      >
        {children}
        {artwork.shapes.map(({ fill = 'none', ...shape }, index) => (
          <Path
            key={index}
            fill={fill}
            strokeLinecap="round"
            strokeLinejoin="round"
            {...shape}
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { pointerEvents: 'none' },
});
