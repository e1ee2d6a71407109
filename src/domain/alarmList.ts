import type { Alarm } from '~/domain/alarm';

/** Keeps the alarm snapshot within the server's request size limit. */
export const MAX_UNSCHEDULED_ASSISTANT_ALARM_COUNT = 200;

function removeExcessAlarms(alarms: Alarm[]): Alarm[] {
  const excessAlarms = alarms
    .filter(
      (alarm) => alarm.connectionId !== null && alarm.systemAlarmId === null,
    )
    .slice(0, -MAX_UNSCHEDULED_ASSISTANT_ALARM_COUNT);
  return alarms.filter((alarm) => !excessAlarms.includes(alarm));
}

/**
 * Replaces, adds or (for null) removes one alarm. The list is ordered from the
 * least to the most recently changed.
 */
export function replaceAlarm(
  alarms: Alarm[],
  alarmId: string,
  alarm: Alarm | null,
): Alarm[] {
  const otherAlarms = alarms.filter(({ id }) => id !== alarmId);
  return alarm ? removeExcessAlarms([...otherAlarms, alarm]) : otherAlarms;
}
