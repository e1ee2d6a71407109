import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import {
  type DisplayStatus,
  KIND_APPEARANCE,
  STATUS_APPEARANCE,
} from '~/components/alarmAppearance';
import { AppText } from '~/components/AppText';
import { KindIcon } from '~/components/KindIcon';
import { PressableOpacity } from '~/components/PressableOpacity';
import { TimeText } from '~/components/TimeText';
import type { Alarm } from '~/domain/alarm';
import { getDisplayLabel } from '~/domain/scheduleFormat';
import { formatTime } from '~/domain/timeFormat';
import { useIs24Hour } from '~/hooks/useIs24Hour';
import { spacing } from '~/theme';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

type Props = {
  alarm: Alarm;
  caption: string;
  status: DisplayStatus;
  onPress: () => void;
  onDelete: () => void;
};

/** The pressable part of a row. Screen readers get a delete action in place of the swipe. */
export function AlarmSummary({
  alarm,
  caption,
  status,
  onPress,
  onDelete,
}: Props): ReactElement {
  const is24Hour = useIs24Hour();
  const label = getDisplayLabel(alarm);
  const color = alarm.enabled ? 'onSurface' : 'onSurfaceVariant';
  const accessibilityLabel = [
    formatTime(alarm, is24Hour),
    label,
    caption,
    KIND_APPEARANCE[alarm.kind].name,
    STATUS_APPEARANCE[status].name,
  ].join(', ');

  function handleAccessibilityAction({
    nativeEvent,
  }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'delete') onDelete();
  }

  return (
    <PressableOpacity
      aria-label={accessibilityLabel}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      onPress={onPress}
      style={styles.summary}
    >
      <KindIcon kind={alarm.kind} isMuted={!alarm.enabled} />
      <View style={styles.text}>
        <TimeText time={alarm} color={color} />
        <AppText variant="label" color={color}>
          {label}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant" numberOfLines={2}>
          {caption}
        </AppText>
      </View>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  text: { flex: 1 },
});
