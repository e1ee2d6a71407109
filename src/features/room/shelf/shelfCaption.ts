import type { AlarmSchedule } from '~/domain/alarm';
import { getNextRingTime } from '~/domain/schedule';
import { formatRingDay, formatSchedule } from '~/domain/scheduleFormat';
import { capitalizeText } from '~/domain/textFormat';
import type { ZonedTime } from '~/domain/zonedTime';

const MAX_CAPTION_LENGTH = 13;

/** Returns the schedule, or the next ring day if the list of repeat days does not fit a slot. */
export function formatShelfCaption(
  schedule: AlarmSchedule,
  now: ZonedTime,
): string {
  const caption = formatSchedule(schedule, now);
  const ringTime = getNextRingTime(schedule, now);
  return caption.length > MAX_CAPTION_LENGTH && ringTime !== null
    ? capitalizeText(formatRingDay(ringTime, now))
    : caption;
}
