import { type Alarm, isActive } from '~/domain/alarm';
import { getNextRingTime } from '~/domain/schedule';
import { MINUTE_MS, type ZonedTime } from '~/domain/zonedTime';
import type { SystemAlarm } from '~/services/alarmScheduler';

export type UpcomingRing = { alarm: Alarm; ringTime: number };

/** Returns the next ring of each active alarm, including snoozes, earliest first. */
export function listUpcomingRings(
  alarms: Alarm[],
  systemAlarms: SystemAlarm[],
  now: ZonedTime,
): UpcomingRing[] {
  const snoozeEndsById = new Map<string | null, number | null>(
    systemAlarms.map(({ id, snoozedUntil }) => [id, snoozedUntil]),
  );

  return alarms
    .filter(isActive)
    .flatMap((alarm) => {
      const ringTime =
        snoozeEndsById.get(alarm.systemAlarmId) ?? getNextRingTime(alarm, now);
      if (ringTime === null) return [];
      // A snooze ends at any second, and countdowns run between whole minutes.
      return [{ alarm, ringTime: ringTime - (ringTime % MINUTE_MS) }];
    })
    .sort((first, second) => first.ringTime - second.ringTime);
}
