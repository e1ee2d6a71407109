import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useRef } from 'react';
import { View } from 'react-native';

import { StatusBadge } from '~/components/StatusBadge';
import type { Alarm } from '~/domain/alarm';
import { AlarmFailureRow } from '~/features/alarms/components/AlarmFailureRow';
import { AlarmSummary } from '~/features/alarms/components/AlarmSummary';
import { AlarmSwitch } from '~/features/alarms/components/AlarmSwitch';
import { SwipeToDelete } from '~/features/alarms/components/SwipeToDelete';
import { useAlarmActions } from '~/features/alarms/useAlarmActions';
import { useAlarmPermission } from '~/features/alarms/useAlarmPermission';
import { useDisplayStatus } from '~/features/alarms/useDisplayStatus';
import { useIsFontEnlarged } from '~/hooks/useIsFontEnlarged';
import { createThemedStyles, radius, spacing } from '~/theme';

type Props = {
  alarm: Alarm;
  caption: string;
  isFirst: boolean;
  isLast: boolean;
};

export const AlarmRow = memo(function AlarmRow({
  alarm,
  caption,
  isFirst,
  isLast,
}: Props): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const isFontEnlarged = useIsFontEnlarged();
  const { saveChanges, deleteAlarm } = useAlarmActions(alarm);
  const status = useDisplayStatus(alarm);
  const { permission } = useAlarmPermission();
  const isSwipingRef = useRef(false);
  // While the permission is denied, the list's banner gives the cause and the fix.
  const canRetry = permission !== 'denied';

  function openAlarm(): void {
    // Releasing a swipe must not also count as a press.
    if (isSwipingRef.current) return;
    navigation.navigate('AlarmDetail', { alarmId: alarm.id });
  }

  return (
    <View
      testID="alarm-row"
      style={[
        styles.cell,
        isFirst && styles.firstCell,
        isLast && styles.lastCell,
      ]}
    >
      <SwipeToDelete
        onDelete={deleteAlarm}
        onSwipingChange={(isSwiping) => {
          isSwipingRef.current = isSwiping;
        }}
      >
        <View style={!isFontEnlarged && styles.row}>
          <AlarmSummary
            alarm={alarm}
            caption={caption}
            status={status}
            onPress={openAlarm}
            onDelete={deleteAlarm}
          />
          <View
            style={isFontEnlarged ? styles.controlRow : styles.controlColumn}
          >
            {status !== 'failed' && (
              <AlarmSwitch
                alarm={alarm}
                onChange={(enabled) => saveChanges({ enabled })}
              />
            )}
            <StatusBadge status={status} />
          </View>
        </View>
        {alarm.failReason && canRetry && (
          <AlarmFailureRow
            failReason={alarm.failReason}
            onRetry={() => saveChanges({ enabled: true })}
          />
        )}
      </SwipeToDelete>
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  cell: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  firstCell: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastCell: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  row: { flexDirection: 'row' },
  controlColumn: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingRight: spacing.lg,
  },
  controlRow: {
    flexDirection: 'row-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
}));
