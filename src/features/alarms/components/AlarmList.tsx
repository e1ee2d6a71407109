import { type ReactElement, useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { sortByNextRingTime } from '~/domain/schedule';
import { formatAlarmCaption } from '~/features/alarms/alarmText';
import { AlarmBanners } from '~/features/alarms/components/AlarmBanners';
import { AlarmRow } from '~/features/alarms/components/AlarmRow';
import { EmptyAlarmList } from '~/features/alarms/components/EmptyAlarmList';
import { useAlarms } from '~/features/alarms/useAlarms';
import { useCurrentTime } from '~/hooks/useCurrentTime';
import { spacing } from '~/theme';

export function AlarmList(): ReactElement {
  const alarms = useAlarms();
  const now = useCurrentTime();
  const sortedAlarms = useMemo(
    () => sortByNextRingTime(alarms, now),
    [alarms, now],
  );

  return (
    <FlatList
      testID="alarm-list"
      data={sortedAlarms}
      renderItem={({ item, index }) => (
        <AlarmRow
          alarm={item}
          caption={formatAlarmCaption(item, now)}
          isFirst={index === 0}
          isLast={index === sortedAlarms.length - 1}
        />
      )}
      ListHeaderComponent={AlarmBanners}
      ListEmptyComponent={EmptyAlarmList}
      windowSize={5}
      contentInsetAdjustmentBehavior="automatic"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
