import { cancelAlarm } from '~/features/alarms/cancelAlarm';
import { updateAlarm } from '~/features/alarms/updateAlarm';
import { syncWithServer } from '~/features/sync/syncWithServer';
import { NetworkError } from '~/services/api/errors';
import { buildSettings } from '~tests/support/builders';
import {
  addAssistantAlarm,
  addUserAlarm,
  addUserAlarms,
  connectAssistant,
  createTestRuntime,
  getAlarms,
  getSystemAlarms,
  sendCommand,
  type TestRuntime,
} from '~tests/support/testRuntime';

let runtime: TestRuntime;
let connectionId: string;

beforeEach(async () => {
  runtime = createTestRuntime();
  connectionId = await connectAssistant(runtime);
});

function enqueueCreate(payload = {}) {
  return runtime.services.server.enqueueCommand({
    connectionId,
    op: 'create',
    payload: buildSettings(payload),
  });
}

function failNextConfirmation() {
  jest
    .spyOn(runtime.services.apiClient, 'confirmCommand')
    .mockRejectedValueOnce(new NetworkError());
}

it("sets an assistant's alarm and confirms it", async () => {
  const command = enqueueCreate({ repeatDays: [1, 2, 3, 4, 5] });

  await syncWithServer(runtime);

  expect(command.state).toBe('confirmed');
  expect(getAlarms(runtime)).toMatchObject([
    {
      id: command.alarmId,
      status: 'set',
      source: 'assistant',
      assistantName: 'Claude',
      connectionId,
    },
  ]);
});

it('reports limit_reached with the limit', async () => {
  await addUserAlarms(runtime, 5);
  const confirmCommand = jest.spyOn(
    runtime.services.apiClient,
    'confirmCommand',
  );
  enqueueCreate();

  await syncWithServer(runtime);

  expect(confirmCommand.mock.calls[0]?.[2]).toMatchObject({
    state: 'failed',
    error: 'limit_reached',
    limit: 5,
  });
});

it('applies queued commands in request order', async () => {
  const { alarmId } = enqueueCreate();
  for (const hour of [7, 8]) {
    runtime.services.server.enqueueCommand({
      connectionId,
      op: 'update',
      alarmId,
      payload: { hour },
    });
  }

  await syncWithServer(runtime);

  expect(getSystemAlarms(runtime)).toMatchObject([{ settings: { hour: 8 } }]);
});

it("keeps the user's edit to a field that an update does not carry", async () => {
  const { id } = await addAssistantAlarm(runtime, connectionId);
  await updateAlarm(runtime, id, { label: 'Gym' });

  await sendCommand(runtime, {
    connectionId,
    op: 'update',
    alarmId: id,
    payload: { hour: 8 },
  });

  expect(getAlarms(runtime)).toMatchObject([{ hour: 8, label: 'Gym' }]);
});

it.each(['update', 'cancel'] as const)(
  "refuses to %s the user's alarm",
  async (op) => {
    const alarm = await addUserAlarm(runtime);

    const command = await sendCommand(runtime, {
      connectionId,
      op,
      alarmId: alarm.id,
      payload: { hour: 8 },
    });

    expect(command.error).toBe('not_found');
    expect(getAlarms(runtime)).toEqual([alarm]);
  },
);

it('does not apply a redelivered command again after a relaunch', async () => {
  const command = enqueueCreate();
  failNextConfirmation();
  await syncWithServer(runtime);
  await cancelAlarm(runtime, command.alarmId);

  await syncWithServer(createTestRuntime(runtime.services));

  expect(command.state).toBe('confirmed');
  expect(getSystemAlarms(runtime)).toEqual([]);
});

it('does not confirm a command whose result could not be stored', async () => {
  const command = enqueueCreate();
  runtime.services.storage.set = () => {
    throw new Error('disk full');
  };

  await syncWithServer(runtime);
  await syncWithServer(runtime);

  expect(command.state).toBe('delivered');
});

it('fails a one-off that arrives after its time', async () => {
  const command = enqueueCreate();
  runtime.services.clock.setTime('2027-01-14T07:00:00-05:00');

  await syncWithServer(runtime);

  expect(command.error).toBe('ring_time_in_past');
});

it('does not move a late request to turn on a one-off to the next day', async () => {
  const { id } = await addAssistantAlarm(runtime, connectionId);
  await updateAlarm(runtime, id, { enabled: false });
  const command = runtime.services.server.enqueueCommand({
    connectionId,
    op: 'update',
    alarmId: id,
    payload: { enabled: true },
  });
  runtime.services.clock.setTime('2027-01-14T07:00:00-05:00');

  await syncWithServer(runtime);

  expect(command.error).toBe('ring_time_in_past');
});

it("converts ringAt in the device's current time zone", async () => {
  enqueueCreate({
    hour: 14,
    minute: 40,
    date: '2027-01-13',
    ringAt: '2027-01-13T19:40:00Z',
  });
  runtime.services.clock.setTimeZone('Asia/Tokyo');

  await syncWithServer(runtime);

  expect(getAlarms(runtime)).toMatchObject([
    { hour: 4, minute: 40, date: '2027-01-14' },
  ]);
});

it('sets a moved one-off that rang before the command arrived', async () => {
  const { id, systemAlarmId } = await addAssistantAlarm(runtime, connectionId);
  runtime.services.server.enqueueCommand({
    connectionId,
    op: 'update',
    alarmId: id,
    payload: { hour: 8 },
  });
  runtime.services.clock.setTime('2027-01-14T06:31:00-05:00');
  await runtime.services.alarmScheduler.stop(systemAlarmId!);

  await syncWithServer(runtime);

  expect(getAlarms(runtime)).toMatchObject([{ hour: 8, status: 'set' }]);
});
