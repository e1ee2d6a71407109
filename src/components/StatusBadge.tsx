import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type DisplayStatus,
  STATUS_APPEARANCE,
} from '~/components/alarmAppearance';
import { AppText } from '~/components/AppText';
import { Icon } from '~/components/Icon';
import { radius, spacing, TONES, useColors } from '~/theme';

export function StatusBadge({
  status,
}: {
  status: DisplayStatus;
}): ReactElement {
  const colors = useColors();
  const { name, icon, tone } = STATUS_APPEARANCE[status];
  const { foreground, background } = TONES[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={15} color={foreground} />
      <AppText variant="captionStrong" color={foreground}>
        {name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 3,
    paddingLeft: 6,
    paddingRight: 9,
    borderRadius: radius.pill,
  },
});
