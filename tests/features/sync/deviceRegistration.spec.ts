import { syncWithServer } from '~/features/sync/syncWithServer';
import { clearStorage } from '~dev/fakes/fakeStorage';
import type { DeviceRecord } from '~dev/server/deviceRecord';
import {
  addAssistantAlarm,
  connectAssistant,
  createTestRuntime,
  getAlarms,
  type TestRuntime,
} from '~tests/support/testRuntime';

let runtime: TestRuntime;

beforeEach(() => {
  runtime = createTestRuntime();
});

async function relaunchApp() {
  runtime = createTestRuntime(runtime.services);
  await syncWithServer(runtime);
}

it('registers once across launches', async () => {
  await relaunchApp();
  const { id } = runtime.services.server.getDevice();

  await relaunchApp();

  expect(runtime.services.server.listDevices()).toMatchObject([{ id }]);
});

it('does not ask a new user to reconnect assistants', async () => {
  await relaunchApp();

  expect(runtime.connectionStore.getState().needsReconnection).toBe(false);
});

it('does not ask to reconnect after restoring a backup without connections', async () => {
  await relaunchApp();
  await runtime.services.secureStorage.removeItem('deviceSecret');

  await relaunchApp();

  expect(runtime.connectionStore.getState().needsReconnection).toBe(false);
});

it('does not report an unreachable server as a crash', async () => {
  runtime.services.network.setAirplaneMode(true);

  await relaunchApp();

  expect(runtime.syncStore.getState().serverStatus).toBe('unreachable');
  expect(runtime.services.crashReporter.reportedErrors).toEqual([]);
});

describe('a registered device', () => {
  let device: DeviceRecord;

  beforeEach(async () => {
    await addAssistantAlarm(runtime, await connectAssistant(runtime));
    device = runtime.services.server.getDevice();
  });

  it('replaces its registration after a reinstall that kept the secret', async () => {
    clearStorage(runtime.services.storage);

    await relaunchApp();

    expect(runtime.services.server.listDevices()).toEqual([
      expect.not.objectContaining({ id: device.id }),
    ]);
  });

  it('keeps its alarms without a source when the secret is absent', async () => {
    await runtime.services.secureStorage.removeItem('deviceSecret');

    await relaunchApp();

    expect(getAlarms(runtime)).toMatchObject([
      { status: 'set', connectionId: null },
    ]);
  });

  it('registers again and asks to reconnect after a 401', async () => {
    await runtime.services.apiClient.deleteData(device.secret);

    await syncWithServer(runtime);

    expect(runtime.services.server.listDevices()).toHaveLength(1);
    expect(runtime.connectionStore.getState().needsReconnection).toBe(true);
  });

  it('stops asking to reconnect once an assistant connects', async () => {
    await runtime.services.apiClient.deleteData(device.secret);

    await connectAssistant(runtime);

    expect(runtime.connectionStore.getState().needsReconnection).toBe(false);
  });

  it('keeps its registration when the secure store throws', async () => {
    jest
      .spyOn(runtime.services.secureStorage, 'getItem')
      .mockRejectedValue(new Error('locked'));

    await relaunchApp();

    expect(runtime.services.server.listDevices()).toEqual([device]);
  });
});
