export const ALARM_KINDS = ['wake', 'leave', 'headsup'] as const;
export const ALARM_STATUSES = [
  'pending',
  'set',
  'failed',
  'cancelled',
] as const;
export const FAIL_REASONS = [
  'limit_reached',
  'not_found',
  'permission_denied',
  'ring_time_in_past',
  'scheduler_error',
] as const;

/** Measured in code points. */
export const MAX_LABEL_LENGTH = 60;
export const SNOOZE_MINUTES = 9;

const FIRST_HEADSUP_HOUR = 11;

export type AlarmKind = (typeof ALARM_KINDS)[number];
export type AlarmStatus = (typeof ALARM_STATUSES)[number];
export type FailReason = (typeof FAIL_REASONS)[number];

export type TimeOfDay = { hour: number; minute: number };

export type AlarmSchedule = TimeOfDay & {
  /** `YYYY-MM-DD` for a one-off alarm, null for a repeating alarm. */
  date: string | null;
  /** Ascending, 0 is Sunday. Empty for a one-off alarm. */
  repeatDays: number[];
};

export type AlarmSettings = AlarmSchedule & { kind: AlarmKind; label: string };

export type AlarmChanges = Partial<AlarmSettings & { enabled: boolean }>;

export type Alarm = AlarmSettings & {
  id: string;
  systemAlarmId: string | null;
  /** The device's time zone when the system accepted the alarm. */
  timeZone: string;
  enabled: boolean;
  source: 'assistant' | 'user';
  /** Null for a user's alarm, and for an assistant's once its connection ends. */
  connectionId: string | null;
  assistantName: string | null;
  status: AlarmStatus;
  failReason: FailReason | null;
  inactiveReason: 'disabled' | 'elapsed' | null;
  /** Epoch milliseconds, like every instant in the app. */
  createdAt: number;
  updatedAt: number;
};

export function getDefaultKind(hour: number): AlarmKind {
  return hour < FIRST_HEADSUP_HOUR ? 'wake' : 'headsup';
}

export function getAlarmSettings(alarm: AlarmSettings): AlarmSettings {
  const { hour, minute, date, repeatDays, kind, label } = alarm;
  return { hour, minute, date, repeatDays, kind, label };
}

/** Returns a single line of at most `MAX_LABEL_LENGTH` code points. */
export function normalizeLabel(label: string): string {
  const singleLine = label.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim();
  return [...singleLine].slice(0, MAX_LABEL_LENGTH).join('').trimEnd();
}

export function isActive(alarm: Alarm): boolean {
  return alarm.status === 'pending' || alarm.status === 'set';
}

/** True if the alarm was set until the alarm permission was withdrawn. */
export function isSuspended(alarm: Alarm): boolean {
  return alarm.status === 'failed' && alarm.systemAlarmId !== null;
}

export function toInactiveAlarm(
  alarm: Alarm,
  inactiveReason: NonNullable<Alarm['inactiveReason']>,
): Alarm {
  return {
    ...alarm,
    systemAlarmId: null,
    enabled: false,
    status: 'cancelled',
    failReason: null,
    inactiveReason,
  };
}

export function toFailedAlarm(alarm: Alarm, failReason: FailReason): Alarm {
  return { ...alarm, status: 'failed', failReason };
}
