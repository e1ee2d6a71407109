import { cancelAlarm } from '~/features/alarms/cancelAlarm';
import {
  FOREGROUND_SYNC_INTERVAL_MS,
  startSync,
} from '~/features/sync/startSync';
import { buildSettings } from '~tests/support/builders';
import {
  addAssistantAlarm,
  connectAssistant,
  createTestRuntime,
  type TestRuntime,
} from '~tests/support/testRuntime';

let runtime: TestRuntime;
let connectionId: string;
let stopSync: () => void;

const flushTasks = () => jest.advanceTimersByTimeAsync(0);

beforeEach(async () => {
  jest.useFakeTimers();
  runtime = createTestRuntime();
  stopSync = startSync(runtime);
  connectionId = await connectAssistant(runtime);
  await flushTasks();
});

afterEach(() => {
  stopSync();
  jest.useRealTimers();
});

function enqueueCreate() {
  return runtime.services.server.enqueueCommand({
    connectionId,
    op: 'create',
    payload: buildSettings(),
  });
}

function enqueueCreateWithoutWakeUp() {
  runtime.services.server.getDevice().socketListeners.clear();
  return enqueueCreate();
}

it('applies a command on a socket wake-up', async () => {
  const command = enqueueCreate();

  await flushTasks();

  expect(command.state).toBe('confirmed');
});

it.each([
  ['a push', () => runtime.services.push.emitCommand()],
  ['foreground', () => runtime.services.lifecycle.setForeground(true)],
  [
    'socket reconnection',
    () => runtime.services.network.setAirplaneMode(false),
  ],
  [
    'the foreground interval',
    () => jest.advanceTimersByTime(FOREGROUND_SYNC_INTERVAL_MS),
  ],
])('applies a command whose wake-up was lost on %s', async (_, triggerSync) => {
  const command = enqueueCreateWithoutWakeUp();

  triggerSync();
  await flushTasks();

  expect(command.state).toBe('confirmed');
});

it('does not poll in the background', async () => {
  runtime.services.lifecycle.setForeground(false);
  const command = enqueueCreateWithoutWakeUp();

  await jest.advanceTimersByTimeAsync(FOREGROUND_SYNC_INTERVAL_MS);

  expect(command.state).toBe('queued');
});

it("tells the server when the user deletes an assistant's alarm", async () => {
  const { id } = await addAssistantAlarm(runtime, connectionId);
  await flushTasks();

  await cancelAlarm(runtime, id);
  await flushTasks();

  expect(runtime.services.server.getDevice().alarms).toEqual([]);
});

it('reschedules once per sync if the system keeps losing an alarm', async () => {
  await addAssistantAlarm(runtime, connectionId);
  await flushTasks();
  const { alarmScheduler } = runtime.services;
  alarmScheduler.removeAllAlarms();
  const schedule = jest
    .spyOn(alarmScheduler, 'schedule')
    .mockResolvedValueOnce();

  runtime.services.push.emitCommand();
  await flushTasks();

  expect(schedule).toHaveBeenCalledTimes(1);
});

it('reports a new time zone', async () => {
  runtime.services.clock.setTimeZone('Europe/Berlin');

  runtime.services.lifecycle.setForeground(true);
  await flushTasks();

  expect(runtime.services.server.getDevice().settings.timeZone).toBe(
    'Europe/Berlin',
  );
});

it('reports the push token', async () => {
  runtime.services.push.setToken({ value: 'abc123', environment: 'sandbox' });

  runtime.services.lifecycle.setForeground(true);
  await flushTasks();

  expect(runtime.services.server.getDevice().settings).toMatchObject({
    pushToken: 'abc123',
    pushEnvironment: 'sandbox',
  });
});

it('stores an entitlement that the store changes', async () => {
  runtime.services.billing.setSubscribed(true);

  await flushTasks();

  expect(runtime.settingsStore.getState().entitlement.limit).toBe(100);
});
