import type { Alarm } from '~/domain/alarm';
import {
  MAX_UNSCHEDULED_ASSISTANT_ALARM_COUNT,
  replaceAlarm,
} from '~/domain/alarmList';
import { buildAlarm } from '~tests/support/builders';

function buildFullList(overrides: Partial<Alarm>) {
  return Array.from(
    { length: MAX_UNSCHEDULED_ASSISTANT_ALARM_COUNT },
    (_, index) => buildAlarm({ id: `alarm-${index}`, ...overrides }),
  );
}

it("drops an assistant's oldest unscheduled alarm beyond the maximum", () => {
  const overrides = { connectionId: 'connection-1', systemAlarmId: null };
  const alarms = buildFullList(overrides);
  const newAlarm = buildAlarm({ id: 'new', ...overrides });

  expect(replaceAlarm(alarms, 'new', newAlarm)).toEqual([
    ...alarms.slice(1),
    newAlarm,
  ]);
});

it("never drops the user's alarms", () => {
  const alarms = buildFullList({ systemAlarmId: null });
  const newAlarm = buildAlarm({ id: 'new', systemAlarmId: null });

  expect(replaceAlarm(alarms, 'new', newAlarm)).toEqual([...alarms, newAlarm]);
});

describe('a failed alarm', () => {
  const failedAlarm = buildAlarm({
    id: 'failed',
    status: 'failed',
    systemAlarmId: null,
  });

  it('is replaced by a repetition of its request', () => {
    const newAlarm = buildAlarm({ id: 'new' });

    expect(replaceAlarm([failedAlarm], 'new', newAlarm)).toEqual([newAlarm]);
  });

  it.each([
    { minute: 1 },
    { label: 'Train' },
    { connectionId: 'other' },
    { enabled: false },
  ])('is kept beside an alarm with %j', (overrides) => {
    const newAlarm = buildAlarm({ id: 'new', ...overrides });

    expect(replaceAlarm([failedAlarm], 'new', newAlarm)).toContain(failedAlarm);
  });

  it('is kept if it is suspended', () => {
    const suspendedAlarm = { ...failedAlarm, systemAlarmId: 'system-2' };

    expect(
      replaceAlarm([suspendedAlarm], 'new', buildAlarm({ id: 'new' })),
    ).toContain(suspendedAlarm);
  });
});
