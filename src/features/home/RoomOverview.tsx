import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { listCurrentFailures } from '~/domain/alarmList';
import { AlarmBanners } from '~/features/alarms/components/AlarmBanners';
import { useAlarms } from '~/features/alarms/useAlarms';
import { AssistantRow } from '~/features/home/AssistantRow';
import { LatestActivityRow } from '~/features/home/LatestActivityRow';
import { useUpcomingRings } from '~/features/home/useUpcomingRings';
import { Room } from '~/features/room/Room';
import { useCurrentTime } from '~/hooks/useCurrentTime';
import { spacing } from '~/theme';

const MIN_ROOM_HEIGHT = 200;
const MAX_SHELF_ALARM_COUNT = 3;

/** Scrolls only if banners or large text leave the room less than its minimum height. */
export function RoomOverview({
  isListening,
}: {
  isListening: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const alarms = useAlarms();
  const hasFailures = listCurrentFailures(alarms, useCurrentTime()).length > 0;
  const shelfAlarms = useUpcomingRings()
    .slice(0, MAX_SHELF_ALARM_COUNT)
    .map(({ alarm }) => alarm);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      <AlarmBanners />
      <View style={styles.room}>
        <Room
          alarms={shelfAlarms}
          hasFailures={hasFailures}
          isListening={isListening}
          onAlarmPress={(alarmId) =>
            navigation.navigate('AlarmDetail', { alarmId })
          }
        />
      </View>
      {alarms.length === 0 ? (
        <AssistantRow />
      ) : (
        <LatestActivityRow alarms={alarms} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  room: { flex: 1, minHeight: MIN_ROOM_HEIGHT, marginBottom: spacing.md },
});
