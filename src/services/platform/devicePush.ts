import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Push, PushToken } from '~/services/push';

/** The server sends a push only to signal that commands are queued. */
export function isCommandPush({
  request: { trigger },
}: Notifications.Notification): boolean {
  return !!trigger && 'type' in trigger && trigger.type === 'push';
}

async function getEnvironment(): Promise<PushToken['environment']> {
  if (Platform.OS !== 'ios') return 'production';
  // The value is null in App Store and TestFlight builds, which embed no provisioning profile.
  const environment = await getIosPushNotificationServiceEnvironmentAsync();
  return environment === 'development' ? 'sandbox' : 'production';
}

export function createDevicePush(): Push {
  return {
    async register() {
      try {
        const token = await Notifications.getDevicePushTokenAsync();
        return { value: token.data, environment: await getEnvironment() };
      } catch {
        // Expected without Firebase configuration, Google Play services or a network.
        return null;
      }
    },
    onCommand(listener) {
      const subscription = Notifications.addNotificationReceivedListener(
        (notification) => {
          if (isCommandPush(notification)) listener();
        },
      );
      return () => subscription.remove();
    },
  };
}
