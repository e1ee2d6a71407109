import { formatISO } from 'date-fns/formatISO';

import type { AlarmSchedule, TimeOfDay } from '~/domain/alarm';
import { MINUTE_MS } from '~/domain/zonedTime';

import type { ClockTime } from '../mentions/clockTime';
import { getDateAfter, type SingleDay } from '../mentions/dayMention';
import type { DayPeriod } from '../mentions/dayPeriods';
import { sortBy } from '../sortBy';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../tokens/vocabulary';
import type { AlternativeReading } from '../types';
import { resolveHour } from './resolveHour';
import type { Repeat } from './selectRepeat';

export type ScheduleRequest = {
  time: ClockTime;
  period: DayPeriod | null;
  suggestsMorning: boolean;
  offsetMinutes: number;
  day: SingleDay;
  repeat: Repeat | null;
};

export type Readings = {
  schedule: AlarmSchedule;
  alternatives: AlternativeReading[];
};

const NOON = 12;
/** Until this hour, "tomorrow" can mean the coming morning. */
const LATE_NIGHT_END_HOUR = 4;
const NIGHT_END_HOUR = 6;

function formatIsoDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

function getRingTime(date: Date, minuteOfDay: number): Date {
  return new Date(
    date.getFullYear(),
    date.getMonth(),
    date.getDate(),
    0,
    minuteOfDay,
  );
}

function getFutureTimes(dates: Date[], minuteOfDay: number, now: Date): Date[] {
  return dates
    .map((date) => getRingTime(date, minuteOfDay))
    .filter((ringTime) => ringTime.getTime() > now.getTime());
}

/** Counts from the start of the named day, so it can be negative or exceed a day. */
function getMinuteOfDay(
  { time, period, offsetMinutes, day, repeat }: ScheduleRequest,
  hour: number,
): number {
  // "Friday night at 1" is early on Saturday.
  const isAfterMidnight =
    period === 'night' &&
    hour < NIGHT_END_HOUR &&
    (repeat !== null || day.type !== 'today');
  return (
    hour * MINUTES_PER_HOUR +
    time.minute +
    offsetMinutes +
    (isAfterMidnight ? MINUTES_PER_DAY : 0)
  );
}

function toTimeOfDay(minuteOfDay: number): TimeOfDay {
  const minutes =
    minuteOfDay - Math.floor(minuteOfDay / MINUTES_PER_DAY) * MINUTES_PER_DAY;
  return {
    hour: Math.floor(minutes / MINUTES_PER_HOUR),
    minute: minutes % MINUTES_PER_HOUR,
  };
}

function buildRepeatingSchedule(
  days: number[],
  minuteOfDay: number,
): AlarmSchedule {
  const dayShift = Math.floor(minuteOfDay / MINUTES_PER_DAY);
  const repeatDays = days.map((day) => (((day + dayShift) % 7) + 7) % 7).sort();
  return { ...toTimeOfDay(minuteOfDay), date: null, repeatDays };
}

/** Returns the future ring time at `hour`, followed by its other reading if the day is ambiguous. */
function getRingTimes(
  request: ScheduleRequest,
  hour: number,
  now: Date,
): Date[] {
  const { type, candidateDates, alternativeDate } = request.day;
  const minuteOfDay = getMinuteOfDay(request, hour);
  const mayMeanThisMorning =
    type === 'tomorrow' &&
    now.getHours() < LATE_NIGHT_END_HOUR &&
    hour < NOON &&
    request.period !== 'night';
  if (mayMeanThisMorning)
    return getFutureTimes(
      [getDateAfter(now, 0), ...candidateDates],
      minuteOfDay,
      now,
    );
  const [ringTime] = getFutureTimes(candidateDates, minuteOfDay, now);
  if (!ringTime) return [];
  return alternativeDate
    ? [ringTime, ...getFutureTimes([alternativeDate], minuteOfDay, now)]
    : [ringTime];
}

/** Returns the schedule at `hour`, followed by its other reading if the day is ambiguous. */
function buildSchedules(
  request: ScheduleRequest,
  hour: number,
  now: Date,
): AlarmSchedule[] {
  const { repeat } = request;
  const minuteOfDay = getMinuteOfDay(request, hour);
  if (repeat?.days) return [buildRepeatingSchedule(repeat.days, minuteOfDay)];
  // Not the fields of `ringTime`, which moves a time that daylight saving skips.
  return getRingTimes(request, hour, now).map((ringTime) => ({
    ...toTimeOfDay(minuteOfDay),
    date: repeat ? null : formatIsoDate(ringTime),
    repeatDays: repeat ? [ringTime.getDay()] : [],
  }));
}

/** Returns null if the requested time is in the past. */
export function buildClockReadings(
  request: ScheduleRequest,
  now: Date,
): Readings | null {
  const { time, period, suggestsMorning, day, repeat } = request;
  const today = getDateAfter(now, 0).getTime();
  const isToday =
    day.type !== 'weekday' &&
    day.candidateDates.some((date) => date.getTime() === today);
  const { hours, isAssumed } = resolveHour(time, {
    period,
    suggestsMorning,
    hasFutureDay: repeat !== null || !isToday,
  });

  const [hour = 0] = sortBy(hours, (candidateHour) => [
    getRingTimes(request, candidateHour, now)[0]?.getTime() ?? Number.MAX_VALUE,
  ]);

  const [schedule, otherDaySchedule] = buildSchedules(request, hour, now);
  if (!schedule) return null;
  const [otherMeridiemSchedule] = isAssumed
    ? buildSchedules(request, (hour + NOON) % 24, now)
    : [];
  const alternatives: AlternativeReading[] = [];
  if (otherMeridiemSchedule)
    alternatives.push({ field: 'meridiem', schedule: otherMeridiemSchedule });
  if (otherDaySchedule && !repeat)
    alternatives.push({ field: 'day', schedule: otherDaySchedule });
  return { schedule, alternatives };
}

/** Rounds up to a whole minute, so the alarm never rings early. Returns null for a past time. */
export function buildDelayReadings(
  delayMinutes: number,
  now: Date,
): Readings | null {
  const instant = now.getTime() + Math.round(delayMinutes * MINUTE_MS);
  const ringTime = new Date(Math.ceil(instant / MINUTE_MS) * MINUTE_MS);
  const minuteOfDay =
    ringTime.getHours() * MINUTES_PER_HOUR + ringTime.getMinutes();
  // A repeated daylight saving time rings at its first instant, which may have passed.
  if (getRingTime(ringTime, minuteOfDay) <= now) return null;
  const schedule = {
    ...toTimeOfDay(minuteOfDay),
    date: formatIsoDate(ringTime),
    repeatDays: [],
  };
  return { schedule, alternatives: [] };
}
