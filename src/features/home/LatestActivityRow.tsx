import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '~/components/AppText';
import { Card } from '~/components/Card';
import { Icon } from '~/components/Icon';
import { PressableOpacity } from '~/components/PressableOpacity';
import type { Alarm } from '~/domain/alarm';
import { summarizeActivity } from '~/features/home/activitySummary';
import { useCurrentTime } from '~/hooks/useCurrentTime';
import { useIs24Hour } from '~/hooks/useIs24Hour';
import { useRuntime } from '~/hooks/useRuntime';
import { spacing } from '~/theme';

const TYPE_ICONS = {
  assistant: 'sparkles',
  failure: 'alert-circle',
  system: 'alarm',
  user: 'person',
} as const;

export function LatestActivityRow({
  alarms,
}: {
  alarms: Alarm[];
}): ReactElement {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const is24Hour = useIs24Hour();
  const latestEvent = useStore(
    useRuntime().activityStore,
    (state) => state.events[0],
  );
  const { type, title, subtitle } = summarizeActivity(
    alarms,
    latestEvent,
    now,
    is24Hour,
  );

  return (
    <PressableOpacity onPress={() => navigation.navigate('Alarms')}>
      <Card style={styles.card}>
        <Icon
          name={TYPE_ICONS[type]}
          color={type === 'failure' ? 'error' : 'accent'}
        />
        <View style={styles.text}>
          <AppText variant="calloutStrong" numberOfLines={2}>
            {title}
          </AppText>
          <View style={styles.subtitleRow}>
            <AppText variant="caption" color="onSurfaceVariant">
              {subtitle}
            </AppText>
            <AppText variant="captionStrong" color="accent">
              All alarms
            </AppText>
          </View>
        </View>
        <Icon name="chevron-forward" size={18} color="onSurfaceVariant" />
      </Card>
    </PressableOpacity>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
  },
  text: { flex: 1 },
  subtitleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
  },
});
