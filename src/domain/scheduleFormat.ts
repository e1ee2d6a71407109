import type { AlarmKind, AlarmSchedule, AlarmSettings } from '~/domain/alarm';
import { formatDay } from '~/domain/dateFormat';
import { capitalizeText } from '~/domain/textFormat';
import { toWallTime, type ZonedTime } from '~/domain/zonedTime';

const MIN_RANGE_LENGTH = 3;

const DEFAULT_LABELS: Record<AlarmKind, string> = {
  wake: 'Wake up',
  leave: 'Time to leave',
  headsup: 'Heads-up',
};

export const DAYS_FROM_MONDAY = [
  { day: 1, name: 'Monday' },
  { day: 2, name: 'Tuesday' },
  { day: 3, name: 'Wednesday' },
  { day: 4, name: 'Thursday' },
  { day: 5, name: 'Friday' },
  { day: 6, name: 'Saturday' },
  { day: 0, name: 'Sunday' },
];

/** Returns the label, or a default for the kind if the label is empty. */
export function getDisplayLabel({
  label,
  kind,
}: Pick<AlarmSettings, 'label' | 'kind'>): string {
  return label || DEFAULT_LABELS[kind];
}

/** Returns "Every day", a range such as "Mon–Fri", or a list such as "Sat, Sun". */
export function formatRepeatDays(repeatDays: number[]): string {
  if (repeatDays.length === DAYS_FROM_MONDAY.length) return 'Every day';

  const selection = DAYS_FROM_MONDAY.map(({ day }) => repeatDays.includes(day));
  const names = DAYS_FROM_MONDAY.filter((_, index) => selection[index]).map(
    ({ name }) => name.slice(0, 3),
  );
  const spanLength = selection.lastIndexOf(true) - selection.indexOf(true) + 1;
  const isRange =
    names.length >= MIN_RANGE_LENGTH && names.length === spanLength;
  return isRange ? `${names[0]}–${names.at(-1)}` : names.join(', ');
}

/** Returns the repeat days, or "Tomorrow" or "Fri, Jan 15" for a one-off alarm. */
export function formatSchedule(
  { date, repeatDays }: AlarmSchedule,
  now: ZonedTime,
): string {
  return date
    ? capitalizeText(formatDay(date, now))
    : formatRepeatDays(repeatDays);
}

/** Returns "today", "tomorrow" or "Fri, Jan 15". */
export function formatRingDay(ringTime: number, now: ZonedTime): string {
  return formatDay(toWallTime({ ...now, instant: ringTime }).date, now);
}
