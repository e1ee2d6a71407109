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

export function resolveHour(
  { hour, meridiem, hasLeadingZero }: ClockTime,
  hints: HourHints,
): HourReading {
  const am = hour % 12;
  const pm = am + 12;
  const state = (statedHour: number): HourReading => ({
    hours: [statedHour],
    isAssumed: false,
  });
  const assume = (...hours: number[]): HourReading => ({
    hours,
    isAssumed: true,
  });

  if (hour === 0 || hour > 12) return state(hour % 24);
  if (meridiem) return state(meridiem === 'am' ? am : pm);
  if (hints.period === 'night') return state(am <= LAST_NIGHT_HOUR ? am : pm);
  if (hints.period) return state(hints.period === 'morning' ? am : pm);
  if (hasLeadingZero) return state(hour);
  if (hints.suggestsMorning && am >= (hints.hasFutureDay ? 1 : 4))
    return assume(am);
  if (hints.hasFutureDay) return assume(am >= 5 ? am : pm);
  return assume(am, pm);
}
