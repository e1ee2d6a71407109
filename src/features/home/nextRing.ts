import type { Alarm } from '~/domain/alarm';
import { getNextRingTime } from '~/domain/schedule';
import type { ZonedTime } from '~/domain/zonedTime';
import type { SystemAlarm } from '~/services/alarmScheduler';

/** Returns the earliest ring instant, including snoozes, of the alarms that the system accepted. */
export function findEarliestRingTime(
  alarms: Alarm[],
  systemAlarms: SystemAlarm[],
  now: ZonedTime,
): number | null {
  const snoozeEndsById = new Map<string | null, number | null>(
    systemAlarms.map(({ id, snoozedUntil }) => [id, snoozedUntil]),
  );
  const ringTimes = alarms
    .filter(({ status }) => status === 'set')
    .map(
      (alarm) =>
        snoozeEndsById.get(alarm.systemAlarmId) ?? getNextRingTime(alarm, now),
    )
    .filter((ringTime) => ringTime !== null);
  return ringTimes.length > 0 ? Math.min(...ringTimes) : null;
}
