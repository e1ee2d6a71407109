import { deleteAllData } from '~/features/sync/deleteAllData';
import { syncWithServer } from '~/features/sync/syncWithServer';
import type { DeviceRecord } from '~dev/server/deviceRecord';
import { buildSettings } from '~tests/support/builders';
import {
  addAssistantAlarm,
  addUserAlarm,
  connectAssistant,
  createTestRuntime,
  getAlarms,
  getSystemAlarms,
  type TestRuntime,
} from '~tests/support/testRuntime';

let runtime: TestRuntime;
let connectionId: string;
let device: DeviceRecord;

beforeEach(async () => {
  runtime = createTestRuntime();
  connectionId = await connectAssistant(runtime);
  device = runtime.services.server.getDevice();
  await addAssistantAlarm(runtime, connectionId);
  await addUserAlarm(runtime);
  runtime.services.network.setAirplaneMode(true);
  await deleteAllData(runtime);
  await syncWithServer(runtime);
});

async function relaunchOnline() {
  runtime.services.network.setAirplaneMode(false);
  runtime = createTestRuntime(runtime.services);
  await syncWithServer(runtime);
}

it('removes local data without the server', () => {
  expect(getAlarms(runtime)).toEqual([]);
  expect(getSystemAlarms(runtime)).toEqual([]);
  expect(runtime.activityStore.getState().events).toEqual([]);
  expect(runtime.connectionStore.getState().connections).toEqual([]);
});

it('stays pending while the server is unreachable', () => {
  expect(runtime.alarmStore.getState().isDeletionPending).toBe(true);
});

it('deletes the device on the server when the network returns', async () => {
  await relaunchOnline();

  expect(runtime.services.server.listDevices()).not.toContain(device);
  expect(runtime.alarmStore.getState().isDeletionPending).toBe(false);
});

it('treats a 401 as success', async () => {
  await runtime.services.server.apiClient.deleteData(device.secret);

  await relaunchOnline();

  expect(runtime.alarmStore.getState().isDeletionPending).toBe(false);
});

it('applies no command that was queued in the meantime', async () => {
  runtime.services.server.enqueueCommand({
    connectionId,
    op: 'create',
    payload: buildSettings(),
  });

  await relaunchOnline();

  expect(getAlarms(runtime)).toEqual([]);
});

it('keeps an alarm that the user created in the meantime', async () => {
  const alarm = await addUserAlarm(runtime);

  await relaunchOnline();

  expect(getAlarms(runtime)).toEqual([alarm]);
});

it('does not ask the user to reconnect assistants', async () => {
  await relaunchOnline();

  expect(runtime.connectionStore.getState().needsReconnection).toBe(false);
});
