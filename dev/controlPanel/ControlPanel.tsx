import { type ReactElement, useState } from 'react';
import { StyleSheet, Text, TextInput, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { DeviceControls } from '~dev/controlPanel/deviceControls';
import { PanelButton } from '~dev/controlPanel/PanelButton';
import { PanelSwitch } from '~dev/controlPanel/PanelSwitch';
import type { PreviewServices } from '~dev/preview/previewServices';

type Props = {
  controls: DeviceControls;
  services: PreviewServices;
  onAddAlarm: () => void;
};

function resetDevice(): void {
  localStorage.clear();
  location.reload();
}

export function ControlPanel({
  controls: { store, updateDevice },
  services,
  onAddAlarm,
}: Props): ReactElement {
  const { lastNotification, ...device } = useStore(
    store,
    useShallow((state) => state),
  );
  const [transcript, setTranscript] = useState(
    'Leave for the train at ten past eight on weekdays',
  );

  function emitSpeech(): void {
    services.speechRecognizer.emitTranscript(transcript);
    services.speechRecognizer.endRecognition();
  }

  return (
    <View role="region" aria-label="Control panel" style={styles.panel}>
      <Text style={styles.title}>Fake device</Text>
      <Text style={styles.hint}>System alarms: {device.systemAlarmCount}</Text>
      <PanelSwitch
        label="Alarm permission"
        value={device.alarmPermission === 'granted'}
        onChange={(isGranted) =>
          updateDevice({ alarmPermission: isGranted ? 'granted' : 'denied' })
        }
      />
      <PanelSwitch
        label="Notification permission"
        value={device.notificationPermission === 'granted'}
        onChange={(isGranted) =>
          updateDevice({
            notificationPermission: isGranted ? 'granted' : 'denied',
          })
        }
      />
      <PanelSwitch
        label="Airplane mode"
        value={device.isAirplaneMode}
        onChange={(isAirplaneMode) => updateDevice({ isAirplaneMode })}
      />
      <PanelSwitch
        label="Paid entitlement"
        value={device.isSubscribed}
        onChange={(isSubscribed) => updateDevice({ isSubscribed })}
      />
      <PanelSwitch
        label="App in foreground"
        value={device.isForeground}
        onChange={(isForeground) => updateDevice({ isForeground })}
      />
      <PanelButton label="Add a user alarm" onPress={onAddAlarm} />
      <PanelButton
        label="Ring the next alarm"
        onPress={services.alarmScheduler.ringNextAlarm}
      />
      <Text style={styles.hint}>
        An alarm rung ahead of its time stays set.
      </Text>
      <TextInput
        aria-label="Transcript"
        multiline
        style={styles.input}
        value={transcript}
        onChangeText={setTranscript}
      />
      <PanelButton
        label="Send transcript to the microphone"
        onPress={emitSpeech}
      />
      {lastNotification && (
        <PanelButton
          label={`Notification: ${lastNotification.title}`}
          onPress={() =>
            services.notifier.pressNotification(lastNotification.alarmId)
          }
        />
      )}
      <PanelButton label="Reset the device" onPress={resetDevice} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { minWidth: 300, padding: 16, gap: 8 },
  title: { fontSize: 17, fontWeight: '700', color: '#FFFFFF' },
  hint: { fontSize: 12, color: '#B4B7C2' },
  input: {
    padding: 10,
    borderRadius: 8,
    fontSize: 14,
    color: '#FFFFFF',
    backgroundColor: '#1A1C22',
  },
});
