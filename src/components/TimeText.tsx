import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { AppText } from '~/components/AppText';
import type { TimeOfDay } from '~/domain/alarm';
import { formatTimeParts } from '~/domain/timeFormat';
import { useIs24Hour } from '~/hooks/useIs24Hour';
import { type ColorRole, fontFamilies } from '~/theme';

type Props = {
  time: TimeOfDay;
  variant?: 'display' | 'largeTitle' | 'title';
  color?: ColorRole;
};

export function TimeText({
  time,
  variant = 'title',
  color,
}: Props): ReactElement {
  const { digits, period } = formatTimeParts(time, useIs24Hour());

  return (
    <AppText variant={variant} color={color} numberOfLines={1}>
      {digits}
      {period && (
        <Text
          style={[styles.period, variant === 'display' && styles.displayPeriod]}
        >{` ${period}`}</Text>
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  period: { fontFamily: fontFamilies.bold, fontSize: 15, letterSpacing: 0 },
  displayPeriod: { fontSize: 20 },
});
