import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { capitalizeText, formatCount } from '~/domain/textFormat';
import { formatTime } from '~/domain/timeFormat';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  toWallTime,
  type ZonedTime,
} from '~/domain/zonedTime';

const NAMES_BY_DAY_OFFSET = new Map([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

function findRelativeDayName(date: string, now: ZonedTime): string | undefined {
  const dayOffset =
    (Date.parse(date) - Date.parse(toWallTime(now).date)) / DAY_MS;
  return NAMES_BY_DAY_OFFSET.get(dayOffset);
}

/** Appends the year to `pattern` unless `date` is in the current year. */
function formatDate(date: string, pattern: string, now: ZonedTime): string {
  const isCurrentYear = date.startsWith(
    toWallTime(now).date.slice(0, 'YYYY'.length),
  );
  return format(parseISO(date), isCurrentYear ? pattern : `${pattern}, yyyy`);
}

/** Returns "yesterday", "today", "tomorrow" or "Fri, Jan 15". */
export function formatDay(date: string, now: ZonedTime): string {
  return findRelativeDayName(date, now) ?? formatDate(date, 'EEE, MMM d', now);
}

/** Returns "Jan 4". */
export function formatMonthDay(instant: number, now: ZonedTime): string {
  return formatDate(toWallTime({ ...now, instant }).date, 'MMM d', now);
}

/** Returns "Today at 2:18 PM". */
export function formatDateTime(
  instant: number,
  now: ZonedTime,
  is24Hour: boolean,
): string {
  const wallTime = toWallTime({ ...now, instant });
  return `${capitalizeText(formatDay(wallTime.date, now))} at ${formatTime(wallTime, is24Hour)}`;
}

/** Returns "just now", "2 minutes ago", "3 hours ago", "yesterday" or "Jan 4". */
export function formatTimeAgo(instant: number, now: ZonedTime): string {
  const elapsedMs = now.instant - instant;
  if (elapsedMs < MINUTE_MS) return 'just now';
  if (elapsedMs < HOUR_MS) {
    return `${formatCount(Math.floor(elapsedMs / MINUTE_MS), 'minute')} ago`;
  }
  if (elapsedMs < DAY_MS) {
    return `${formatCount(Math.floor(elapsedMs / HOUR_MS), 'hour')} ago`;
  }
  const { date } = toWallTime({ ...now, instant });
  return findRelativeDayName(date, now) ?? formatMonthDay(instant, now);
}
