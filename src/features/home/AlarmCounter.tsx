import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '~/components/Chip';
import { countActiveAlarms } from '~/domain/limit';
import { useAlarms } from '~/features/alarms/useAlarms';
import { useRuntime } from '~/hooks/useRuntime';

export function AlarmCounter(): ReactElement {
  const navigation = useNavigation();
  const activeAlarmCount = countActiveAlarms(useAlarms());
  const limit = useStore(
    useRuntime().settingsStore,
    (state) => state.entitlement.limit,
  );

  return (
    <Chip
      label={`${activeAlarmCount} / ${limit} alarms`}
      tone={activeAlarmCount >= limit ? 'warning' : 'neutral'}
      accessibilityHint="Opens Upgrade"
      onPress={() => navigation.navigate('Upgrade')}
      style={styles.counter}
    />
  );
}

const styles = StyleSheet.create({ counter: { flexShrink: 1 } });
