import type { Alarm } from '~/domain/alarm';
import { updateAlarm } from '~/features/alarms/updateAlarm';
import {
  addUserAlarm,
  addUserAlarms,
  createTestRuntime,
  getAlarms,
  getSystemAlarms,
  type TestRuntime,
} from '~tests/support/testRuntime';

let runtime: TestRuntime;
let alarm: Alarm;

beforeEach(async () => {
  runtime = createTestRuntime();
  alarm = await addUserAlarm(runtime);
});

it('replaces the system alarm', async () => {
  await updateAlarm(runtime, alarm.id, { hour: 8 });

  expect(getSystemAlarms(runtime)).toMatchObject([
    { settings: { hour: 8, minute: 30 } },
  ]);
});

it('stores the new system alarm before it cancels the previous one', async () => {
  let storedIdAtCancel;
  runtime.services.alarmScheduler.cancel = async () => {
    storedIdAtCancel = getAlarms(runtime)[0]?.systemAlarmId;
  };

  const result = await updateAlarm(runtime, alarm.id, { hour: 8 });

  expect(storedIdAtCancel).toBe(result.alarm?.systemAlarmId);
});

it('keeps the previous alarm when the system rejects the change', async () => {
  runtime.services.alarmScheduler.setError(new Error('rejected'));

  const result = await updateAlarm(runtime, alarm.id, { hour: 8 });

  expect(result).toEqual({ alarm, failReason: 'scheduler_error' });
  expect(getSystemAlarms(runtime)).toMatchObject([{ id: alarm.systemAlarmId }]);
});

it('allows editing an active alarm at the limit', async () => {
  await addUserAlarms(runtime, 4);

  const result = await updateAlarm(runtime, alarm.id, { hour: 8 });

  expect(result.failReason).toBeNull();
});

it('removes the system alarm when the alarm is turned off', async () => {
  await updateAlarm(runtime, alarm.id, { enabled: false });

  expect(getAlarms(runtime)).toMatchObject([
    { enabled: false, status: 'cancelled', inactiveReason: 'disabled' },
  ]);
  expect(getSystemAlarms(runtime)).toEqual([]);
});

it('stays on if the system alarm cannot be removed', async () => {
  runtime.services.alarmScheduler.setError(new Error('rejected'));

  const result = await updateAlarm(runtime, alarm.id, { enabled: false });

  expect(result).toEqual({ alarm, failReason: 'scheduler_error' });
});

it('does not schedule an edited alarm that is off', async () => {
  await updateAlarm(runtime, alarm.id, { enabled: false });

  await updateAlarm(runtime, alarm.id, { label: 'Gym' });

  expect(getAlarms(runtime)).toMatchObject([{ label: 'Gym', enabled: false }]);
  expect(getSystemAlarms(runtime)).toEqual([]);
});

it('counts turning an alarm on as a create', async () => {
  await updateAlarm(runtime, alarm.id, { enabled: false });
  await addUserAlarms(runtime, 5);

  const result = await updateAlarm(runtime, alarm.id, { enabled: true });

  expect(result).toMatchObject({
    alarm: { enabled: false },
    failReason: 'limit_reached',
  });
});

it('schedules a failed alarm on a new request', async () => {
  runtime.services.alarmScheduler.setPermission('denied');
  const { id } = await addUserAlarm(runtime);
  runtime.services.alarmScheduler.setPermission('granted');

  const result = await updateAlarm(runtime, id, { enabled: true });

  expect(result.alarm).toMatchObject({ status: 'set', failReason: null });
});

it("keeps a failed alarm's reason when the requested date is past", async () => {
  await addUserAlarms(runtime, 4);
  const failedAlarm = await addUserAlarm(runtime);

  const result = await updateAlarm(runtime, failedAlarm.id, {
    date: '2027-01-12',
  });

  expect(result).toEqual({
    alarm: failedAlarm,
    failReason: 'ring_time_in_past',
  });
});

it('fails with not_found for an unknown id', async () => {
  expect(await updateAlarm(runtime, 'unknown', { hour: 8 })).toEqual({
    alarm: null,
    failReason: 'not_found',
  });
});
