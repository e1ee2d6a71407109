import { use, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { STATUS_APPEARANCE } from '~/components/alarmAppearance';
import { PressableOpacity } from '~/components/PressableOpacity';
import type { Alarm } from '~/domain/alarm';
import { formatSchedule, getDisplayLabel } from '~/domain/scheduleFormat';
import { formatTime } from '~/domain/timeFormat';
import { toWallTime } from '~/domain/zonedTime';
import { useSnoozedUntil } from '~/features/ringing/useSnoozedUntil';
import {
  CoordinateSystemContext,
  useBoundsStyle,
} from '~/features/room/drawing/coordinateSystem';
import { Drawing } from '~/features/room/drawing/Drawing';
import { ALARM_OBJECTS } from '~/features/room/shelf/shelfArtwork';
import { formatShelfCaption } from '~/features/room/shelf/shelfCaption';
import { ShelfTag } from '~/features/room/shelf/ShelfTag';
import { ShelfTime } from '~/features/room/shelf/ShelfTime';
import { useCurrentTime } from '~/hooks/useCurrentTime';
import { useIs24Hour } from '~/hooks/useIs24Hour';
import { fontFamilies } from '~/theme';

const CAPTION_BOUNDS = { x: -54, y: 13, width: 108, height: 22 };

type Props = { alarm: Alarm; captionColor: string; onPress: () => void };

export function ShelfAlarm({
  alarm,
  captionColor,
  onPress,
}: Props): ReactElement {
  const { scale } = use(CoordinateSystemContext);
  const now = useCurrentTime();
  const is24Hour = useIs24Hour();
  const snoozedUntil = useSnoozedUntil(alarm);
  const status = snoozedUntil === null ? alarm.status : 'snoozed';
  const snoozeCaption =
    snoozedUntil === null
      ? null
      : `Until ${formatTime(toWallTime({ ...now, instant: snoozedUntil }), is24Hour)}`;
  const accessibilityLabel = [
    formatTime(alarm, is24Hour),
    getDisplayLabel(alarm),
    snoozeCaption ?? formatSchedule(alarm, now),
    STATUS_APPEARANCE[status].name,
  ].join(', ');

  return (
    <PressableOpacity
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.button}
    >
      <Drawing artwork={ALARM_OBJECTS[alarm.kind]} />
      <ShelfTime time={alarm} />
      {(status === 'pending' || status === 'snoozed') && (
        <ShelfTag status={status} />
      )}
      <View style={[useBoundsStyle(CAPTION_BOUNDS), styles.captionArea]}>
        <Text
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.1}
          numberOfLines={1}
          style={[
            styles.caption,
            { color: captionColor, fontSize: 14 * scale },
          ]}
        >
          {snoozeCaption ?? formatShelfCaption(alarm, now)}
        </Text>
      </View>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  captionArea: { justifyContent: 'center' },
  caption: { fontFamily: fontFamilies.bold, textAlign: 'center' },
});
