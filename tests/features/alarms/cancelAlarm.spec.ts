import type { Alarm } from '~/domain/alarm';
import { cancelAlarm } from '~/features/alarms/cancelAlarm';
import { restoreAlarm } from '~/features/alarms/restoreAlarm';
import { updateAlarm } from '~/features/alarms/updateAlarm';
import {
  addUserAlarm,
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

describe('cancelAlarm', () => {
  it('removes the alarm and its system alarm', async () => {
    await cancelAlarm(runtime, alarm.id);

    expect(getAlarms(runtime)).toEqual([]);
    expect(getSystemAlarms(runtime)).toEqual([]);
  });

  it('keeps the alarm if the system alarm cannot be removed', async () => {
    runtime.services.alarmScheduler.setError(new Error('rejected'));

    expect(await cancelAlarm(runtime, alarm.id)).toEqual({
      alarm,
      failReason: 'scheduler_error',
    });
  });

  it('removes a system alarm that an earlier update failed to cancel', async () => {
    jest
      .spyOn(runtime.services.alarmScheduler, 'cancel')
      .mockRejectedValueOnce(new Error('rejected'));
    await updateAlarm(runtime, alarm.id, { hour: 8 });

    await cancelAlarm(runtime, alarm.id);

    expect(getSystemAlarms(runtime)).toEqual([]);
  });

  it('succeeds for an unknown id', async () => {
    expect(await cancelAlarm(runtime, 'unknown')).toEqual({
      alarm: null,
      failReason: null,
    });
  });
});

describe('restoreAlarm', () => {
  it('schedules a deleted alarm again under its id', async () => {
    await cancelAlarm(runtime, alarm.id);

    await restoreAlarm(runtime, alarm);

    expect(getAlarms(runtime)).toMatchObject([{ id: alarm.id, status: 'set' }]);
    expect(getSystemAlarms(runtime)).toHaveLength(1);
  });

  it('leaves an alarm that was off unscheduled', async () => {
    const { alarm: disabledAlarm } = await updateAlarm(runtime, alarm.id, {
      enabled: false,
    });
    await cancelAlarm(runtime, alarm.id);

    await restoreAlarm(runtime, disabledAlarm!);

    expect(getAlarms(runtime)).toEqual([disabledAlarm]);
    expect(getSystemAlarms(runtime)).toEqual([]);
  });
});
