import { use, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { TimeOfDay } from '~/domain/alarm';
import { formatTimeParts } from '~/domain/timeFormat';
import {
  CoordinateSystemContext,
  useBoundsStyle,
} from '~/features/room/drawing/coordinateSystem';
import { TIME_BOUNDS } from '~/features/room/shelf/shelfArtwork';
import { useIs24Hour } from '~/hooks/useIs24Hour';
import { fontFamilies } from '~/theme';

export function ShelfTime({ time }: { time: TimeOfDay }): ReactElement {
  const { scale } = use(CoordinateSystemContext);
  const { digits, period } = formatTimeParts(time, useIs24Hour());
  const isWide = period !== null && digits.length > 4;

  return (
    <View style={[useBoundsStyle(TIME_BOUNDS), styles.face]}>
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={[styles.time, { fontSize: (isWide ? 20 : 23) * scale }]}
      >
        {digits}
        {period && (
          <Text style={{ fontSize: 10.5 * scale }}>{` ${period}`}</Text>
        )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { alignItems: 'center', justifyContent: 'center' },
  time: {
    color: '#2A211C',
    fontFamily: fontFamilies.extraBold,
    letterSpacing: -0.3,
  },
});
