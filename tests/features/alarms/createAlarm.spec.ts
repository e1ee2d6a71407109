import { cancelAlarm } from '~/features/alarms/cancelAlarm';
import { createAlarm } from '~/features/alarms/createAlarm';
import { buildSettings } from '~tests/support/builders';
import {
  addUserAlarm,
  addUserAlarms,
  createTestRuntime,
  getAlarms,
  getSystemAlarms,
  setSubscribed,
  type TestRuntime,
} from '~tests/support/testRuntime';

let runtime: TestRuntime;

beforeEach(() => {
  runtime = createTestRuntime();
});

it('stores a set alarm with the id that the system accepted', async () => {
  const alarm = await addUserAlarm(runtime);

  expect(alarm.status).toBe('set');
  expect(getSystemAlarms(runtime)).toMatchObject([
    { id: alarm.systemAlarmId, settings: buildSettings() },
  ]);
});

it('publishes the alarm as pending until the system accepts it', async () => {
  const statuses = new Set();
  runtime.systemStore.subscribe((state) =>
    statuses.add(state.pendingAlarm?.status),
  );

  await addUserAlarm(runtime);

  expect(statuses).toContain('pending');
  expect(runtime.systemStore.getState().pendingAlarm).toBeNull();
});

it('needs no network or registration', async () => {
  runtime.services.network.setAirplaneMode(true);

  expect((await addUserAlarm(runtime)).status).toBe('set');
});

it('fails with limit_reached and adds no system alarm at the limit', async () => {
  await addUserAlarms(runtime, 5);

  const alarm = await addUserAlarm(runtime);

  expect(alarm).toMatchObject({
    status: 'failed',
    failReason: 'limit_reached',
  });
  expect(getSystemAlarms(runtime)).toHaveLength(5);
});

it('holds the limit under concurrent creates', async () => {
  await addUserAlarms(runtime, 8);

  expect(getSystemAlarms(runtime)).toHaveLength(5);
});

it('allows 100 alarms with a subscription', async () => {
  await setSubscribed(runtime, true);

  await addUserAlarms(runtime, 101);

  expect(getSystemAlarms(runtime)).toHaveLength(100);
});

it.each([
  [5, 'failed'],
  [4, 'set'],
])(
  'with %i alarms left after a subscription lapses, a create is %s',
  async (alarmCount, expectedStatus) => {
    await setSubscribed(runtime, true);
    const alarms = await addUserAlarms(runtime, 7);
    await setSubscribed(runtime, false);
    for (const { id } of alarms.slice(alarmCount))
      await cancelAlarm(runtime, id);

    expect((await addUserAlarm(runtime)).status).toBe(expectedStatus);
  },
);

it.each(['denied', 'undetermined'] as const)(
  'fails with permission_denied when permission is %s',
  async (permission) => {
    runtime.services.alarmScheduler.setPermission(permission);

    expect((await addUserAlarm(runtime)).failReason).toBe('permission_denied');
  },
);

it('fails with ring_time_in_past for a past date', async () => {
  const alarm = await addUserAlarm(runtime, { date: '2027-01-13' });

  expect(alarm.failReason).toBe('ring_time_in_past');
});

it('keeps the alarm visible with scheduler_error when the system rejects it', async () => {
  runtime.services.alarmScheduler.setError(new Error('rejected'));

  await addUserAlarm(runtime);

  expect(getAlarms(runtime)).toMatchObject([
    { status: 'failed', failReason: 'scheduler_error' },
  ]);
});

it('creates one system alarm for two calls with the same id', async () => {
  await Promise.all([
    createAlarm(runtime, 'id', buildSettings()),
    createAlarm(runtime, 'id', buildSettings()),
  ]);

  expect(getSystemAlarms(runtime)).toHaveLength(1);
});

it('replaces a failed alarm when it is created again with the same id', async () => {
  const { id } = await addUserAlarm(runtime, { date: '2027-01-01' });

  await createAlarm(runtime, id, buildSettings());

  expect(getAlarms(runtime)).toMatchObject([{ id, status: 'set' }]);
});
