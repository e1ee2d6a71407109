import {
  type AlarmChanges,
  type AlarmSettings,
  getAlarmSettings,
  normalizeLabel,
} from '~/domain/alarm';
import { ALL_DAYS, getNextOccurrenceDate, isInPast } from '~/domain/schedule';
import type { ZonedTime } from '~/domain/zonedTime';

/** Returns settings that have either repeat days or a date, and a valid label. */
export function normalizeSettings(
  settings: AlarmSettings,
  now: ZonedTime,
): AlarmSettings {
  const repeatDays = ALL_DAYS.filter((day) =>
    settings.repeatDays.includes(day),
  );
  const date =
    repeatDays.length > 0
      ? null
      : (settings.date ?? getNextOccurrenceDate(settings, now));
  return {
    ...getAlarmSettings(settings),
    date,
    repeatDays,
    label: normalizeLabel(settings.label),
  };
}

export function hasNewTime({ hour, minute, date }: AlarmChanges): boolean {
  return hour !== undefined || minute !== undefined || date !== undefined;
}

/**
 * Turning on or retiming a one-off without naming a date moves it to the next
 * occurrence of its time, if it would be past at `requestTime`.
 */
export function applyChanges(
  settings: AlarmSettings,
  changes: AlarmChanges,
  requestTime: ZonedTime,
): AlarmSettings {
  if (changes.date) {
    return normalizeSettings(
      { ...settings, repeatDays: [], ...changes },
      requestTime,
    );
  }
  const merged = normalizeSettings({ ...settings, ...changes }, requestTime);
  return (changes.enabled || hasNewTime(changes)) &&
    isInPast(merged, requestTime)
    ? { ...merged, date: getNextOccurrenceDate(merged, requestTime) }
    : merged;
}
