import type { TimeOfDay } from '~/domain/alarm';

export type TimeParts = { digits: string; period: 'AM' | 'PM' | null };

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function formatTimeParts(
  { hour, minute }: TimeOfDay,
  is24Hour: boolean,
): TimeParts {
  const minuteDigits = padTwoDigits(minute);
  if (is24Hour) {
    return { digits: `${padTwoDigits(hour)}:${minuteDigits}`, period: null };
  }
  return {
    digits: `${hour % 12 || 12}:${minuteDigits}`,
    period: hour < 12 ? 'AM' : 'PM',
  };
}

export function formatTime(time: TimeOfDay, is24Hour: boolean): string {
  const { digits, period } = formatTimeParts(time, is24Hour);
  return period ? `${digits} ${period}` : digits;
}
