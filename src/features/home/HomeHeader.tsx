import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '~/components/AppText';
import { IconButton } from '~/components/IconButton';
import { TimeText } from '~/components/TimeText';
import { formatDuration } from '~/domain/durationFormat';
import { toWallTime } from '~/domain/zonedTime';
import { useAlarms } from '~/features/alarms/useAlarms';
import { AlarmCounter } from '~/features/home/AlarmCounter';
import { findEarliestRingTime } from '~/features/home/nextRing';
import { useCompactWindow } from '~/hooks/useCompactWindow';
import { useNow } from '~/hooks/useNow';
import { useRuntime } from '~/hooks/useRuntime';
import { spacing } from '~/theme';

export function HomeHeader({
  isBoringMode,
}: {
  isBoringMode: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const paddingTop = Math.max(useSafeAreaInsets().top + spacing.sm, spacing.lg);
  const titleVariant = useCompactWindow() ? 'title' : 'largeTitle';
  const now = useNow();
  const systemAlarms = useStore(
    useRuntime().systemStore,
    (state) => state.systemAlarms,
  );
  const ringTime = findEarliestRingTime(useAlarms(), systemAlarms, now);
  const countdownPrefix = isBoringMode ? 'Next in' : 'Rings in';

  return (
    <View style={[styles.header, { paddingTop }]}>
      <View style={styles.titleRow}>
        {isBoringMode || ringTime === null ? (
          <AppText role="heading" variant={titleVariant}>
            {isBoringMode ? 'Alarms' : 'All quiet'}
          </AppText>
        ) : (
          <TimeText
            time={toWallTime({ ...now, instant: ringTime })}
            variant={titleVariant}
          />
        )}
        <View style={styles.controls}>
          <AlarmCounter />
          <IconButton
            icon="settings-outline"
            accessibilityLabel="Settings"
            onPress={() => navigation.navigate('Settings')}
          />
        </View>
      </View>
      <AppText variant="callout" color="onSurfaceVariant">
        {ringTime === null
          ? 'No alarm is set'
          : `${countdownPrefix} ${formatDuration(ringTime - now.instant)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  // The controls move above the title when both do not fit on one line.
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    marginLeft: 'auto',
  },
});
