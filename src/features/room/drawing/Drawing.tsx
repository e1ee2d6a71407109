import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Artwork } from './artwork';
import { useBoundsStyle } from './coordinateSystem';

interface DrawingProps {
  artwork: Artwork;
  /** SVG definitions, such as gradients, that the shapes reference. */
  children?: ReactNode;
}

export function Drawing({ artwork, children }: DrawingProps): ReactElement {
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
        {artwork.shapes.map((shape, index) => (
          <Path
            key={index}
            fill="none"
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
