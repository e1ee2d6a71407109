import type { ClockTime } from '../mentions/clockTime';
import type { DayPeriod } from '../mentions/dayPeriods';

export type HourHints = {
  period: DayPeriod | null;
  suggestsMorning: boolean;
  /** True for a named future day or a repeat. */
  hasFutureDay: boolean;
};

export type HourReading = {
  /** On a 24-hour clock. Of two, the one that occurs first applies. */
  hours: number[];
  /** True if the text does not say which half of the day it means. */
  isAssumed: boolean;
};

const LAST_NIGHT_HOUR = 4;

function getStatedHour(
  { hour, meridiem, is24HourNotation }: ClockTime,
  period: DayPeriod | null,
): number | null {
  const amHour = hour % 12;
  if (hour === 0 || hour > 12) return hour % 24;
  if (meridiem) return meridiem === 'am' ? amHour : amHour + 12;
  if (period === 'morning' || (period === 'night' && amHour <= LAST_NIGHT_HOUR))
    return amHour;
  if (period) return amHour + 12;
  return is24HourNotation ? hour : null;
}

function getAssumedHours(
  amHour: number,
  { suggestsMorning, hasFutureDay }: HourHints,
): number[] {
  if (suggestsMorning && amHour >= (hasFutureDay ? 1 : 4)) return [amHour];
  if (hasFutureDay) return [amHour >= 5 ? amHour : amHour + 12];
  return [amHour, amHour + 12];
}

export function resolveHour(time: ClockTime, hints: HourHints): HourReading {
  const statedHour = getStatedHour(time, hints.period);
  return statedHour === null
    ? { hours: getAssumedHours(time.hour % 12, hints), isAssumed: true }
    : { hours: [statedHour], isAssumed: false };
}
