import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '~/components/Button';
import { Notice } from '~/components/Notice';
import { SNOOZE_MINUTES } from '~/domain/alarm';
import { useRingingControls } from '~/features/ringing/useRingingControls';
import { spacing } from '~/theme';

export function RingingControls({
  systemAlarmId,
}: {
  systemAlarmId: string;
}): ReactElement {
  const { errorMessage, handleStop, handleSnooze } =
    useRingingControls(systemAlarmId);
  return (
    <View style={styles.controls}>
      {errorMessage !== null && <Notice tone="error" title={errorMessage} />}
      <Button label="Stop" onPress={handleStop} style={styles.stopButton} />
      <Button
        label={`Snooze ${SNOOZE_MINUTES} minutes`}
        variant="secondary"
        onPress={handleSnooze}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md },
  stopButton: { minHeight: 64 },
});
