import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { KIND_APPEARANCE } from '~/components/alarmAppearance';
import { AppText } from '~/components/AppText';
import { IconTile } from '~/components/IconTile';
import { TimeText } from '~/components/TimeText';
import { getDisplayLabel } from '~/domain/scheduleFormat';
import { RingingControls } from '~/features/ringing/RingingControls';
import { RingingScene } from '~/features/ringing/RingingScene';
import { useRingingAlarm } from '~/features/ringing/useRingingAlarm';
import { RoomFrame } from '~/features/room/RoomFrame';
import { useBottomPadding } from '~/hooks/useBottomPadding';
import { useRuntime } from '~/hooks/useRuntime';
import { createThemedStyles, spacing } from '~/theme';

export function RingingScreen(): ReactElement | null {
  const styles = useStyles();
  const { services, settingsStore } = useRuntime();
  const paddingTop = useSafeAreaInsets().top + spacing.md;
  const paddingBottom = useBottomPadding();
  const isBoringMode = useStore(settingsStore, (state) => state.boringMode);
  const ringingAlarm = useRingingAlarm();

  // The system plays the alarm sound, and a preview must not play over it.
  useEffect(() => {
    services.soundPlayer.stop();
  }, [services]);

  if (!ringingAlarm) return null;
  const { alarm, ringingSince, systemAlarmId } = ringingAlarm;

  return (
    <View style={[styles.screen, { paddingTop, paddingBottom }]}>
      <View style={[styles.summary, isBoringMode && styles.expandedSummary]}>
        {isBoringMode && (
          <IconTile
            icon={KIND_APPEARANCE[alarm.kind].icon}
            tone={alarm.kind}
            size={72}
          />
        )}
        <View accessible role="heading" style={styles.heading}>
          <TimeText time={alarm} variant="display" />
          <AppText
            variant="bodyLarge"
            color="onSurfaceVariant"
            isCentered
            numberOfLines={3}
            maxFontSizeMultiplier={1.3}
          >
            {getDisplayLabel(alarm)}
          </AppText>
        </View>
      </View>
      {!isBoringMode && (
        <RoomFrame testID="ringing-room">
          {(size) => (
            <RingingScene
              kind={alarm.kind}
              ringingSince={ringingSince}
              size={size}
            />
          )}
        </RoomFrame>
      )}
      <RingingControls key={systemAlarmId} systemAlarmId={systemAlarmId} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: {
    flex: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.background,
  },
  summary: {
    flexShrink: 1,
    overflow: 'hidden',
    alignItems: 'center',
    gap: spacing.lg,
  },
  expandedSummary: { flexGrow: 1, justifyContent: 'center' },
  heading: { alignSelf: 'stretch', alignItems: 'center' },
}));
