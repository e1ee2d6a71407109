import {
  type Alarm,
  ALARM_KINDS,
  ALARM_STATUSES,
  type AlarmSettings,
  FAIL_REASONS,
} from '~/domain/alarm';
import {
  isArrayOf,
  isBoolean,
  isIntegerBelow,
  isNullOr,
  isNumber,
  isObjectOf,
  isOneOf,
  isString,
} from '~/state/guards';

function isDate(value: unknown): value is string {
  return isString(value) && !Number.isNaN(Date.parse(value));
}

const settingsGuards = {
  hour: isIntegerBelow(24),
  minute: isIntegerBelow(60),
  date: isNullOr(isDate),
  repeatDays: isArrayOf(isIntegerBelow(7)),
  kind: isOneOf(ALARM_KINDS),
  label: isString,
};

export const isFailReason = isOneOf(FAIL_REASONS);

export const isAlarmSettings = isObjectOf<AlarmSettings>(settingsGuards);

export const isAlarm = isObjectOf<Alarm>({
  ...settingsGuards,
  id: isString,
  systemAlarmId: isNullOr(isString),
  timeZone: isString,
  enabled: isBoolean,
  source: isOneOf(['assistant', 'user']),
  connectionId: isNullOr(isString),
  assistantName: isNullOr(isString),
  status: isOneOf(ALARM_STATUSES),
  failReason: isNullOr(isFailReason),
  inactiveReason: isNullOr(isOneOf(['disabled', 'elapsed'])),
  createdAt: isNumber,
  updatedAt: isNumber,
});
