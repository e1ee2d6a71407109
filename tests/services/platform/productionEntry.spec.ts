import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { defineTask } from 'expo-task-manager';

import { NetworkError } from '~/services/api/errors';
import { createFakeServices } from '~dev/fakes/fakeServices';
import { buildSettings } from '~tests/support/builders';

// The entry and every adapter are real. The native modules and the server are fakes.
const mockFakes = createFakeServices();

jest.mock('@bugsnag/expo', () => ({ isStarted: () => false }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { serverUrl: 'https://bellwren.example', bugsnag: {} } },
}));
jest.mock('expo-crypto', () => ({ randomUUID: mockFakes.random.createUuid }));
jest.mock('expo-localization', () => ({
  getCalendars: () => [{ timeZone: 'Europe/London' }],
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  BackgroundNotificationTaskResult: { NewData: 0, Failed: 2 },
  addNotificationReceivedListener: jest.fn(),
  dismissNotificationAsync: jest.fn(async () => {}),
  getDevicePushTokenAsync: () => new Promise(() => {}),
  getPermissionsAsync: async () => ({ granted: true }),
  registerTaskAsync: jest.fn(async () => null),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: (key) => mockFakes.secureStorage.getItem(key),
  setItemAsync: jest.fn((key, value) =>
    mockFakes.secureStorage.setItem(key, value),
  ),
}));
jest.mock('expo-speech-recognition', () => ({}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('~/App', () => ({}));
jest.mock('~/services/api/apiClient', () => ({
  createApiClient: () => mockFakes.apiClient,
}));
jest.mock('~/services/api/serverEvents', () => ({
  createServerEvents: () => ({ subscribe: jest.fn() }),
}));
jest.mock('../../../modules/store-billing', () => ({
  requireStoreBilling: () => ({
    addListener: jest.fn(),
    getSubscription: async () => null,
  }),
}));
jest.mock('../../../modules/system-alarm', () => ({
  SystemAlarm: {
    ...mockFakes.alarmScheduler,
    schedule: (request) =>
      mockFakes.alarmScheduler.schedule(request.id, request),
    addListener: jest.fn(),
  },
}));

let connectionId;

function runBackgroundTask() {
  const [registeredName] = Notifications.registerTaskAsync.mock.lastCall;
  const [, runTask] = defineTask.mock.calls.find(
    ([name]) => name === registeredName,
  );
  return runTask();
}

function enqueueCreate(hour) {
  return mockFakes.server.enqueueCommand({
    connectionId,
    op: 'create',
    payload: buildSettings({ hour, minute: 30, date: null, repeatDays: [1] }),
  });
}

beforeAll(async () => {
  jest.useFakeTimers();
  jest.requireActual('../../../index');
  await jest.advanceTimersByTimeAsync(0);
  connectionId = mockFakes.server.addConnection('Claude').id;
});

beforeEach(() => {
  Notifications.dismissNotificationAsync.mockClear();
});

it('stores the device secret at launch, readable while the device is locked', () => {
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    'deviceSecret',
    mockFakes.server.getDevice().secret,
    { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
  );
});

describe('the background task, without rendering', () => {
  it('schedules and confirms a command before it resolves', async () => {
    const command = enqueueCreate(5);

    await runBackgroundTask();

    const systemAlarms = mockFakes.alarmScheduler.getScheduledAlarms();
    expect(systemAlarms.map(({ settings }) => settings)).toContainEqual(
      expect.objectContaining({ hour: 5, minute: 30 }),
    );
    expect(command.state).toBe('confirmed');
  });

  it('posts the result of a command', async () => {
    enqueueCreate(6);

    await runBackgroundTask();

    const [{ content }] = Notifications.scheduleNotificationAsync.mock.lastCall;
    expect(content.title).toBe('Claude set an alarm for 6:30 AM');
  });

  it("dismisses the server's alert after a successful sync", async () => {
    await runBackgroundTask();

    expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith(
      'commands',
    );
  });

  it("keeps the server's alert after a failed sync", async () => {
    jest
      .spyOn(mockFakes.apiClient, 'listCommands')
      .mockRejectedValueOnce(new NetworkError());

    expect(await runBackgroundTask()).toBe(
      Notifications.BackgroundNotificationTaskResult.Failed,
    );
    expect(Notifications.dismissNotificationAsync).not.toHaveBeenCalled();
  });
});
