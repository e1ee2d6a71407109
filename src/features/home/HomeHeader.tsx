import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '~/components/AppText';
import { IconButton } from '~/components/IconButton';
import { TimeText } from '~/components/TimeText';
import { formatDuration } from '~/domain/durationFormat';
import { toWallTime } from '~/domain/zonedTime';
import { AlarmCounter } from '~/features/home/AlarmCounter';
import { useUpcomingRings } from '~/features/home/useUpcomingRings';
import { useCompactWindow } from '~/hooks/useCompactWindow';
import { useCurrentTime } from '~/hooks/useCurrentTime';
import { spacing } from '~/theme';

export function HomeHeader({
  isBoringMode,
}: {
  isBoringMode: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const paddingTop = Math.max(useSafeAreaInsets().top + spacing.sm, spacing.lg);
  const titleVariant = useCompactWindow() ? 'title' : 'largeTitle';
  const now = useCurrentTime();
  // A pending alarm is not promised until the system accepts it.
  const nextRing = useUpcomingRings().find(
    ({ alarm }) => alarm.status === 'set',
  );
  const countdownPrefix = isBoringMode ? 'Next in' : 'Rings in';

  return (
    <View style={[styles.header, { paddingTop }]}>
      <View style={styles.titleRow}>
        {isBoringMode || !nextRing ? (
          <AppText role="heading" variant={titleVariant}>
            {isBoringMode ? 'Alarms' : 'Bellwren'}
          </AppText>
        ) : (
          <TimeText
            time={toWallTime({ ...now, instant: nextRing.ringTime })}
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
        {nextRing
          ? `${countdownPrefix} ${formatDuration(nextRing.ringTime - now.instant)}`
          : 'No alarm is set'}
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
