import { getIosPushNotificationServiceEnvironmentAsync as getIosEnvironment } from 'expo-application';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDevicePush } from '~/services/platform/devicePush';

jest.mock('expo-application', () => ({
  getIosPushNotificationServiceEnvironmentAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  addNotificationReceivedListener: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'token' })),
}));

it('registers for production without a provisioning profile', async () => {
  getIosEnvironment.mockResolvedValue(null);

  expect(await createDevicePush().register()).toEqual({
    value: 'token',
    environment: 'production',
  });
});

it('registers an iOS development build for the sandbox', async () => {
  getIosEnvironment.mockResolvedValue('development');

  const { environment } = await createDevicePush().register();

  expect(environment).toBe(
    Platform.select({ ios: 'sandbox', android: 'production' }),
  );
});

it('resolves to null when the system provides no token', async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValueOnce(new Error());

  expect(await createDevicePush().register()).toBeNull();
});

it.each([
  [{ type: 'push' }, 1],
  [{ channelId: 'command_results' }, 0],
  [null, 0],
])('for the trigger %j, signals %i commands', (trigger, expectedCount) => {
  const listener = jest.fn();
  createDevicePush().onCommand(listener);

  const [receiveNotification] =
    Notifications.addNotificationReceivedListener.mock.lastCall;
  receiveNotification({ request: { trigger } });

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
