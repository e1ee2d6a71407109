import * as Notifications from 'expo-notifications';

import { createDeviceNotifier } from '~/services/platform/deviceNotifier';

let mockLastResponse = null;
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: () => (mockLastResponse = null),
  getLastNotificationResponse: () => mockLastResponse,
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const PUSH_NOTIFICATION = {
  request: { content: {}, trigger: { type: 'push' } },
};

const notifier = createDeviceNotifier();

async function postResult() {
  await notifier.post({
    title: 'Claude set an alarm',
    body: '',
    alarmId: 'alarm-id',
  });
  return { request: Notifications.scheduleNotificationAsync.mock.lastCall[0] };
}

function subscribeToPresses() {
  const listener = jest.fn();
  notifier.onPress(listener);
  return listener;
}

function pressNotification(notification) {
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({
    notification,
  });
}

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('converts the permission %j to %s', async (permission, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  expect(await notifier.getPermission()).toBe(expectedStatus);
});

it('reports the alarm id of a pressed result', async () => {
  const listener = subscribeToPresses();

  pressNotification(await postResult());

  expect(listener.mock.calls).toEqual([['alarm-id']]);
});

it('reports the result that launched the app to the first subscriber only', async () => {
  mockLastResponse = { notification: await postResult() };

  expect(subscribeToPresses()).toHaveBeenCalledWith('alarm-id');
  expect(subscribeToPresses()).not.toHaveBeenCalled();
});

it('does not report a pressed push', () => {
  const listener = subscribeToPresses();

  pressNotification(PUSH_NOTIFICATION);

  expect(listener).not.toHaveBeenCalled();
});

it('hides a push in the foreground', async () => {
  const [{ handleNotification }] =
    Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification(PUSH_NOTIFICATION)).toMatchObject({
    shouldShowBanner: false,
    shouldShowList: false,
  });
});
