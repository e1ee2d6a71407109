import type { AlarmKind, AlarmSchedule } from '~/domain/alarm';
import { formatDay } from '~/domain/dateFormat';
import { formatDuration } from '~/domain/durationFormat';
import type { RejectionReason, RepeatBound } from '~/domain/parser/types';
import { getNextRingTime } from '~/domain/schedule';
import { formatRingDay } from '~/domain/scheduleFormat';
import { formatTime, formatTimeParts } from '~/domain/timeFormat';
import type { ZonedTime } from '~/domain/zonedTime';

export const EXAMPLE_REQUESTS: Record<AlarmKind, string> = {
  wake: 'Wake me at 6:30 tomorrow',
  leave: 'Leave at 8:10 on weekdays',
  headsup: 'Laundry in 45 minutes',
};

export const REJECTION_TEXT: Record<
  RejectionReason,
  { title: string; message: string }
> = {
  no_time: {
    title: "I couldn't find a time",
    message: 'Add one, like “at 7:30” or “in 20 minutes”.',
  },
  invalid_time: {
    title: "I couldn't find a time",
    message: "That time isn't on the clock. Check the hour and the minutes.",
  },
  invalid_date: {
    title: "I couldn't find a time",
    message:
      "I can't find that day on the calendar. Check the day and the month.",
  },
  past_date: {
    title: 'That time has passed',
    message: 'Ask for a day and time that are still ahead.',
  },
  multiple_alarms: {
    title: 'One alarm at a time',
    message: 'Create the first one, then ask for the next.',
  },
  unsupported_repeat: {
    title: 'I can repeat daily or weekly',
    message:
      'Try “every day at 8” or “Mondays at 7”, or ask for a single date.',
  },
  other_time_zone: {
    title: "Alarms follow this phone's clock",
    message: 'Tell me the time it will be where you are.',
  },
  existing_alarm: {
    title: 'I can only create alarms here',
    message: 'To check, change or cancel one, open it from your alarms.',
  },
  too_long: {
    title: "That's too long for me",
    message: "Keep the time, the day and what it's for.",
  },
};

export const REPEAT_BOUND_TEXT: Record<RepeatBound, string> = {
  start: "A repeat can't start later, so check the first day.",
  end: 'It repeats until you turn it off.',
};

/** Returns "Rings in 16 h 10 min" or "First rings tomorrow", or null for a past time. */
export function describeFirstRing(
  schedule: AlarmSchedule,
  now: ZonedTime,
): string | null {
  const ringTime = getNextRingTime(schedule, now);
  if (ringTime === null) return null;
  return schedule.date
    ? `Rings in ${formatDuration(ringTime - now.instant)}`
    : `First rings ${formatRingDay(ringTime, now)}`;
}

export function describeSetAlarm(
  schedule: AlarmSchedule,
  now: ZonedTime,
  is24Hour: boolean,
): string {
  const firstRing = describeFirstRing(schedule, now);
  return `Alarm set for ${formatTime(schedule, is24Hour)}.${firstRing ? ` ${firstRing}.` : ''}`;
}

/** Returns "Make it PM", or "Make it 20:10" on a 24-hour clock. */
export function describeOtherTime(
  schedule: AlarmSchedule,
  is24Hour: boolean,
): string {
  const { digits, period } = formatTimeParts(schedule, is24Hour);
  return `Make it ${period ?? digits}`;
}

export function describeOtherDate(date: string, now: ZonedTime): string {
  return `Make it ${formatDay(date, now)}`;
}
