import { useHeaderHeight } from '@react-navigation/elements';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';

import { AlarmEditor } from '~/features/alarmDetail/AlarmEditor';
import { MissingAlarm } from '~/features/alarmDetail/MissingAlarm';
import { useAlarms } from '~/features/alarms/useAlarms';
import type { ScreenProps } from '~/navigation/types';

export function AlarmDetailScreen({
  route,
}: ScreenProps<'AlarmDetail'>): ReactElement {
  const { alarmId } = route.params;
  const alarm = useAlarms().find(({ id }) => id === alarmId);
  const headerHeight = useHeaderHeight();

  return (
    // An edge-to-edge Android window does not resize for the keyboard. On iOS the scroll view adjusts its insets.
    <KeyboardAvoidingView
      enabled={Platform.OS === 'android'}
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={styles.screen}
    >
      {alarm ? (
        <AlarmEditor alarm={alarm} />
      ) : (
        <MissingAlarm alarmId={alarmId} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
