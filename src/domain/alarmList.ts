import type { Alarm } from '~/domain/alarm';
import { isPastBy } from '~/domain/schedule';
import { DAY_MS, type ZonedTime } from '~/domain/zonedTime';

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

function getRequestKey(alarm: Alarm): string {
  const { connectionId, hour, minute, date, repeatDays, label } = alarm;
  return JSON.stringify([connectionId, hour, minute, date, repeatDays, label]);
}

/** True if `candidate` is an earlier, failed attempt at the same request as `alarm`. */
function isFailedAttempt(candidate: Alarm, alarm: Alarm): boolean {
  return (
    candidate.status === 'failed' &&
    candidate.systemAlarmId === null &&
    alarm.enabled &&
    getRequestKey(candidate) === getRequestKey(alarm)
  );
}

/**
 * Replaces, adds or (for null) removes one alarm. An alarm also replaces its
 * failed attempts. The list is ordered from the least to the most recently changed.
 */
export function replaceAlarm(
  alarms: Alarm[],
  alarmId: string,
  alarm: Alarm | null,
): Alarm[] {
  const otherAlarms = alarms.filter(({ id }) => id !== alarmId);
  if (!alarm) return otherAlarms;

  return removeExcessAlarms([
    ...otherAlarms.filter((candidate) => !isFailedAttempt(candidate, alarm)),
    alarm,
  ]);
}

/** Returns the failed alarms, except one-offs that were due more than a day ago. */
export function listCurrentFailures(alarms: Alarm[], now: ZonedTime): Alarm[] {
  return alarms.filter(
    (alarm) => alarm.status === 'failed' && !isPastBy(alarm, now, DAY_MS),
  );
}
