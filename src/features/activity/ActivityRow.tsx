import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '~/components/AppText';
import { Icon } from '~/components/Icon';
import { IconTile } from '~/components/IconTile';
import { KindIcon } from '~/components/KindIcon';
import { PressableOpacity } from '~/components/PressableOpacity';
import type { ActivityEvent } from '~/domain/activity';
import { formatTime } from '~/domain/timeFormat';
import { toWallTime, type ZonedTime } from '~/domain/zonedTime';
import {
  describeActivityEvent,
  describeActivityFailure,
  describeActivitySchedule,
  isRemoval,
} from '~/features/activity/activityText';
import { useIsFontEnlarged } from '~/hooks/useIsFontEnlarged';
import { spacing } from '~/theme';

type Props = {
  event: ActivityEvent;
  is24Hour: boolean;
  now: ZonedTime;
  /** Undefined if the event's alarm no longer exists. */
  onPress?: () => void;
};

export function ActivityRow({
  event,
  is24Hour,
  now,
  onPress,
}: Props): ReactElement {
  const { occurredAt, settings } = event;
  const isFontEnlarged = useIsFontEnlarged();
  const failureText = describeActivityFailure(event);

  const icon = failureText ? (
    <IconTile icon="alert-circle" tone="error" />
  ) : (
    <KindIcon kind={settings.kind} isMuted={isRemoval(event)} />
  );
  const content = (
    <>
      {!isFontEnlarged && icon}
      <View style={styles.text}>
        <AppText variant="caption" color="onSurfaceVariant">
          {formatTime(toWallTime({ ...now, instant: occurredAt }), is24Hour)}
        </AppText>
        <AppText variant="calloutStrong">
          {describeActivityEvent(event, is24Hour)}
        </AppText>
        <AppText
          variant="caption"
          color={failureText ? 'error' : 'onSurfaceVariant'}
        >
          {failureText ?? describeActivitySchedule(event, now, is24Hour)}
        </AppText>
      </View>
    </>
  );

  return onPress ? (
    <PressableOpacity onPress={onPress} style={styles.row}>
      {content}
      <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
    </PressableOpacity>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
