import {
  type Alarm,
  type AlarmSchedule,
  isActive,
  type TimeOfDay,
} from '~/domain/alarm';
import {
  addCalendarDays,
  getWeekday,
  toInstant,
  toWallTime,
  type ZonedTime,
} from '~/domain/zonedTime';

export const WEEKDAYS = [1, 2, 3, 4, 5];
export const WEEKEND_DAYS = [0, 6];
export const ALL_DAYS = [0, 1, 2, 3, 4, 5, 6];

/** Returns today's date if `time` is still ahead, otherwise tomorrow's. */
export function getNextOccurrenceDate(
  { hour, minute }: TimeOfDay,
  now: ZonedTime,
): string {
  const { date } = toWallTime(now);
  const isAhead = toInstant({ date, hour, minute }, now.timeZone) > now.instant;
  return isAhead ? date : addCalendarDays(date, 1);
}

function getNextRepeatDate(schedule: AlarmSchedule, now: ZonedTime): string {
  const earliestDate = getNextOccurrenceDate(schedule, now);
  const dayOffsets = schedule.repeatDays.map(
    (weekday) => (weekday - getWeekday(earliestDate) + 7) % 7,
  );
  return addCalendarDays(
    earliestDate,
    dayOffsets.length > 0 ? Math.min(...dayOffsets) : 0,
  );
}

/** Returns the first ring instant after `now`, or null for a past one-off. */
export function getNextRingTime(
  schedule: AlarmSchedule,
  now: ZonedTime,
): number | null {
  const { hour, minute } = schedule;
  const date = schedule.date ?? getNextRepeatDate(schedule, now);
  const ringTime = toInstant({ date, hour, minute }, now.timeZone);
  return ringTime > now.instant ? ringTime : null;
}

export function isInPast(schedule: AlarmSchedule, now: ZonedTime): boolean {
  return getNextRingTime(schedule, now) === null;
}

export function isPastBy(
  schedule: AlarmSchedule,
  now: ZonedTime,
  durationMs: number,
): boolean {
  return isInPast(schedule, { ...now, instant: now.instant - durationMs });
}

/** Sorts active alarms by next ring time, followed by the others by time of day. */
export function sortByNextRingTime(alarms: Alarm[], now: ZonedTime): Alarm[] {
  const oldestFirst = [...alarms].sort(
    (first, second) => first.createdAt - second.createdAt,
  );
  const activeAlarms = oldestFirst
    .filter(isActive)
    .map((alarm) => ({
      alarm,
      ringTime: getNextRingTime(alarm, now) ?? now.instant,
    }))
    .sort((first, second) => first.ringTime - second.ringTime)
    .map(({ alarm }) => alarm);
  const inactiveAlarms = oldestFirst
    .filter((alarm) => !isActive(alarm))
    .sort(
      (first, second) =>
        first.hour - second.hour || first.minute - second.minute,
    );
  return [...activeAlarms, ...inactiveAlarms];
}
