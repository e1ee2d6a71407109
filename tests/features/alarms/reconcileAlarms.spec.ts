import { DAY_MS, MINUTE_MS } from '~/domain/zonedTime';
import { reconcileAlarms } from '~/features/alarms/reconcileAlarms';
import { snoozeAlarm, stopAlarm } from '~/features/ringing/ringingActions';
import { buildSettings } from '~tests/support/builders';
import {
  addAssistantAlarm,
  addUserAlarm,
  addUserAlarms,
  connectAssistant,
  createTestRuntime,
  getAlarms,
  getSystemAlarms,
  type TestRuntime,
} from '~tests/support/testRuntime';

const RING_TIME = '2027-01-14T06:30:00-05:00';

let runtime: TestRuntime;

beforeEach(() => {
  runtime = createTestRuntime();
});

function ringAlarm() {
  runtime.services.clock.setTime(RING_TIME);
  runtime.services.alarmScheduler.ringDueAlarms();
  return getSystemAlarms(runtime)[0]!.id;
}

async function changePermission(permission: 'granted' | 'denied') {
  runtime.services.alarmScheduler.setPermission(permission);
  await reconcileAlarms(runtime);
}

it('leaves a correctly scheduled alarm unchanged', async () => {
  const alarm = await addUserAlarm(runtime);

  await reconcileAlarms(runtime);

  expect(getAlarms(runtime)).toEqual([alarm]);
});

it('restores an alarm that the system lost', async () => {
  await addUserAlarm(runtime);
  runtime.services.alarmScheduler.removeAllAlarms();

  await reconcileAlarms(runtime);

  expect(getSystemAlarms(runtime)).toMatchObject([
    { id: getAlarms(runtime)[0]?.systemAlarmId },
  ]);
});

it('marks a lost alarm as failed if it cannot be restored', async () => {
  await addUserAlarm(runtime);
  runtime.services.alarmScheduler.removeAllAlarms();
  runtime.services.alarmScheduler.setError(new Error('rejected'));

  await reconcileAlarms(runtime);

  expect(getAlarms(runtime)).toMatchObject([
    { status: 'failed', failReason: 'scheduler_error' },
  ]);
});

it('removes a system alarm that the app does not know', async () => {
  await runtime.services.alarmScheduler.schedule('unknown', buildSettings());

  await reconcileAlarms(runtime);

  expect(getSystemAlarms(runtime)).toEqual([]);
});

it('keeps an unknown system alarm while it is snoozed', async () => {
  await runtime.services.alarmScheduler.schedule('unknown', buildSettings());

  await snoozeAlarm(runtime, ringAlarm());

  expect(getSystemAlarms(runtime)).toMatchObject([{ id: 'unknown' }]);
});

it('restores each lost alarm once while storage cannot be written', async () => {
  await addUserAlarm(runtime, { label: 'First' });
  await addUserAlarm(runtime, { label: 'Second' });
  runtime.services.alarmScheduler.removeAllAlarms();
  runtime.services.storage.set = () => {
    throw new Error('disk full');
  };

  await reconcileAlarms(runtime);
  await reconcileAlarms(runtime);

  expect(getSystemAlarms(runtime)).toMatchObject([
    { settings: { label: 'First' } },
    { settings: { label: 'Second' } },
  ]);
});

it('reschedules after a time zone change', async () => {
  const { systemAlarmId } = await addUserAlarm(runtime);
  runtime.services.clock.setTimeZone('America/Los_Angeles');

  await reconcileAlarms(runtime);

  expect(getAlarms(runtime)).toMatchObject([
    { hour: 6, timeZone: 'America/Los_Angeles' },
  ]);
  expect(getSystemAlarms(runtime)).toEqual([
    expect.not.objectContaining({ id: systemAlarmId }),
  ]);
});

describe('a one-off alarm', () => {
  it('stays set while it rings', async () => {
    const alarm = await addUserAlarm(runtime);
    ringAlarm();
    runtime.services.clock.advanceBy(20 * MINUTE_MS);

    await reconcileAlarms(runtime);

    expect(getAlarms(runtime)).toEqual([alarm]);
  });

  it('stays set while it is snoozed for 9 minutes', async () => {
    const alarm = await addUserAlarm(runtime);

    await snoozeAlarm(runtime, ringAlarm());

    expect(getAlarms(runtime)).toEqual([alarm]);
    expect(getSystemAlarms(runtime)).toMatchObject([
      { snoozedUntil: Date.parse('2027-01-14T06:39:00-05:00') },
    ]);
  });

  it('is not cancelled while the system is late to ring it', async () => {
    await addUserAlarm(runtime);
    runtime.services.clock.setTime('2027-01-14T06:32:00-05:00');

    await reconcileAlarms(runtime);

    expect(getSystemAlarms(runtime)).toHaveLength(1);
  });

  it('turns off once it is stopped', async () => {
    await addUserAlarm(runtime);

    await stopAlarm(runtime, ringAlarm());

    expect(getAlarms(runtime)).toMatchObject([
      { enabled: false, status: 'cancelled', inactiveReason: 'elapsed' },
    ]);
  });

  it('does not ring a second time after westward travel', async () => {
    await addUserAlarm(runtime);
    await runtime.services.alarmScheduler.stop(ringAlarm());
    runtime.services.clock.setTimeZone('America/Los_Angeles');

    await reconcileAlarms(runtime);

    expect(getSystemAlarms(runtime)).toEqual([]);
  });

  it('is recorded as missed when eastward travel skips its time', async () => {
    await addUserAlarm(runtime);
    runtime.services.clock.setTimeZone('Pacific/Auckland');

    await reconcileAlarms(runtime);

    expect(runtime.activityStore.getState().events[0]).toMatchObject({
      actor: 'system',
      failReason: 'ring_time_in_past',
    });
  });

  it('is removed from the system once it is missed', async () => {
    await addUserAlarm(runtime);
    runtime.services.clock.setTimeZone('Pacific/Auckland');

    await reconcileAlarms(runtime);

    expect(getSystemAlarms(runtime)).toEqual([]);
  });

  it("leaves the list a day after ringing only if it is an assistant's", async () => {
    const userAlarm = await addUserAlarm(runtime);
    await addAssistantAlarm(runtime, await connectAssistant(runtime));
    await stopAlarm(runtime, ringAlarm());
    await stopAlarm(runtime, ringAlarm());
    runtime.services.clock.advanceBy(DAY_MS);

    await reconcileAlarms(runtime);

    expect(getAlarms(runtime)).toMatchObject([{ id: userAlarm.id }]);
  });
});

describe('after permission is withdrawn', () => {
  it('marks set alarms as failed and keeps their system id', async () => {
    const { systemAlarmId } = await addUserAlarm(runtime);

    await changePermission('denied');

    expect(getAlarms(runtime)).toMatchObject([
      { status: 'failed', failReason: 'permission_denied', systemAlarmId },
    ]);
  });

  it('restores only the previously set alarms when permission returns', async () => {
    await addUserAlarm(runtime, { label: 'Was set' });
    await changePermission('denied');
    await addUserAlarm(runtime, { label: 'Never set' });
    runtime.services.alarmScheduler.removeAllAlarms();

    await changePermission('granted');

    expect(getSystemAlarms(runtime)).toMatchObject([
      { settings: { label: 'Was set' } },
    ]);
  });

  it('does not let a new alarm displace one that awaits restoration', async () => {
    await addUserAlarms(runtime, 5);
    await changePermission('denied');
    runtime.services.alarmScheduler.setPermission('granted');

    expect((await addUserAlarm(runtime)).failReason).toBe('limit_reached');
  });
});
