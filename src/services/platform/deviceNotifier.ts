import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Notifier, ResultNotification } from '~/services/notifier';
import { isCommandPush } from '~/services/platform/devicePush';
import type { PermissionStatus, Unsubscribe } from '~/services/types';

const CHANNEL_ID = 'command_results';

async function getPermission(): Promise<PermissionStatus> {
  // Android 13 reports the status `denied` before the first request.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<PermissionStatus> {
  const { granted } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return granted ? 'granted' : 'denied';
}

async function post({
  title,
  body,
  alarmId,
}: ResultNotification): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Changes by assistants',
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  await Notifications.scheduleNotificationAsync({
    // A later result for the same alarm replaces the earlier one.
    identifier: alarmId,
    content: { title, body, sound: true, data: { alarmId } },
    trigger: { channelId: CHANNEL_ID },
  });
}

function onPress(listener: (alarmId: string) => void): Unsubscribe {
  function handleResponse({
    notification,
  }: Notifications.NotificationResponse): void {
    // Otherwise the next subscriber would receive this press again.
    Notifications.clearLastNotificationResponse();
    const alarmId = notification.request.content.data?.alarmId;
    if (typeof alarmId === 'string') listener(alarmId);
  }

  const subscription =
    Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createDeviceNotifier(): Notifier {
  // The handler runs only in the foreground, where a push's request to open the app is pointless.
  Notifications.setNotificationHandler({
    async handleNotification(notification) {
      const isVisible = !isCommandPush(notification);
      return {
        shouldShowBanner: isVisible,
        shouldShowList: isVisible,
        shouldPlaySound: false,
        shouldSetBadge: false,
      };
    },
  });
  return { getPermission, requestPermission, post, onPress };
}
