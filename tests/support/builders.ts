import type { Alarm, AlarmSettings } from '~/domain/alarm';
import type { ZonedTime } from '~/domain/zonedTime';

export function buildZonedTime(
  time = '2027-01-13T14:20:00-05:00',
  timeZone = 'America/New_York',
): ZonedTime {
  return { instant: Date.parse(time), timeZone };
}

/** Defaults to a one-off at 06:30 on the day after the fake clock's start. */
export function buildSettings(
  overrides: Partial<AlarmSettings> = {},
): AlarmSettings {
  const date = overrides.repeatDays?.length ? null : '2027-01-14';
  return {
    hour: 6,
    minute: 30,
    date,
    repeatDays: [],
    kind: 'wake',
    label: '',
    ...overrides,
  };
}

export function buildAlarm(overrides: Partial<Alarm> = {}): Alarm {
  const { instant, timeZone } = buildZonedTime();
  return {
    id: 'alarm-1',
    systemAlarmId: 'system-alarm-1',
    timeZone,
    enabled: true,
    source: 'user',
    connectionId: null,
    assistantName: null,
    status: 'set',
    failReason: null,
    inactiveReason: null,
    createdAt: instant,
    updatedAt: instant,
    ...buildSettings(overrides),
  };
}
