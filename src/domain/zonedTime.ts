import type { TimeOfDay } from '~/domain/alarm';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/**
 * An instant in epoch milliseconds and an IANA time zone. The zone is explicit
 * because Hermes caches the local zone of `Date`, which is outdated after travel.
 */
export type ZonedTime = { instant: number; timeZone: string };

export type WallTime = TimeOfDay & { date: string };

// UTC offsets change only on a quarter hour.
const OFFSET_RESOLUTION_MS = 15 * MINUTE_MS;

// Intl calls cross into native code on Hermes, so both steps are memoized.
const formattersByTimeZone = new Map<string, Intl.DateTimeFormat>();
const offsetsByKey = new Map<string, number>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByTimeZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formattersByTimeZone.set(timeZone, formatter);
  return formatter;
}

// Despite `hourCycle`, Hermes formats midnight as 24 on Android and can follow the 12-hour setting on iOS.
function to24Hour(hour: number, dayPeriod?: string): number {
  if (dayPeriod === undefined) return hour % 24;
  return (hour % 12) + (dayPeriod.toUpperCase() === 'PM' ? 12 : 0);
}

function computeOffsetMs(instant: number, timeZone: string): number {
  const { year, month, day, hour, minute, dayPeriod } = Object.fromEntries(
    getFormatter(timeZone)
      .formatToParts(instant)
      .map(({ type, value }) => [type, value]),
  );
  const wallTimeAsUtc = Date.UTC(
    Number(year),
    Number(month) - 1,
    Number(day),
    to24Hour(Number(hour), dayPeriod),
    Number(minute),
  );
  return wallTimeAsUtc - instant;
}

function getOffsetMs(instant: number, timeZone: string): number {
  const roundedInstant = instant - (instant % OFFSET_RESOLUTION_MS);
  const key = `${timeZone} ${roundedInstant}`;
  const offsetMs =
    offsetsByKey.get(key) ?? computeOffsetMs(roundedInstant, timeZone);
  offsetsByKey.set(key, offsetMs);
  return offsetMs;
}

function formatUtcDate(instant: number): string {
  return new Date(instant).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date: string): number {
  return new Date(date).getUTCDay();
}

export function toWallTime({ instant, timeZone }: ZonedTime): WallTime {
  const shifted = new Date(instant + getOffsetMs(instant, timeZone));
  return {
    date: formatUtcDate(shifted.getTime()),
    hour: shifted.getUTCHours(),
    minute: shifted.getUTCMinutes(),
  };
}

/**
 * A wall time that daylight saving repeats resolves to its first instant. One
 * that it skips moves forward by the length of the gap.
 */
export function toInstant(
  { date, hour, minute }: WallTime,
  timeZone: string,
): number {
  const wallTimeAsUtc = Date.parse(date) + hour * HOUR_MS + minute * MINUTE_MS;
  const earlierOffsetMs = getOffsetMs(wallTimeAsUtc - DAY_MS, timeZone);
  const laterOffsetMs = getOffsetMs(wallTimeAsUtc + DAY_MS, timeZone);
  const validOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
    (offsetMs) => getOffsetMs(wallTimeAsUtc - offsetMs, timeZone) === offsetMs,
  );
  return wallTimeAsUtc - (validOffsetMs ?? earlierOffsetMs);
}

/** Returns a `Date` whose local fields show `time`, for date-fns, chrono and pickers. */
export function toLocalDate({ instant, timeZone }: ZonedTime): Date {
  const shifted = new Date(instant + getOffsetMs(instant, timeZone));
  return new Date(
    shifted.getUTCFullYear(),
    shifted.getUTCMonth(),
    shifted.getUTCDate(),
    shifted.getUTCHours(),
    shifted.getUTCMinutes(),
    shifted.getUTCSeconds(),
  );
}
