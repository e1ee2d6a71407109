import type { DisplayStatus } from '~/components/alarmAppearance';
import { formatDuration } from '~/domain/durationFormat';
import { getNextRingTime } from '~/domain/schedule';
import { formatRingDay } from '~/domain/scheduleFormat';
import type { ZonedTime } from '~/domain/zonedTime';
import type { AlarmDraft } from '~/features/alarmDetail/alarmDraft';

/** Starts with "Rings" only if the system has accepted the draft's schedule. */
export function describeNextRing(
  draft: AlarmDraft,
  status: DisplayStatus | 'unsaved',
  now: ZonedTime,
): string {
  if (!draft.enabled) return 'This alarm is off';
  if (status === 'failed') return "This alarm isn't set";
  if (status === 'pending') return 'Waiting for the phone';
  if (status === 'snoozed') return 'Rings again when the snooze ends';

  const ringTime = getNextRingTime(draft, now);
  if (ringTime === null)
    return 'That time has passed. Pick a later time or date.';

  const prefix = status === 'unsaved' ? 'Save to ring' : 'Rings';
  return `${prefix} ${formatRingDay(ringTime, now)}, in ${formatDuration(ringTime - now.instant)}`;
}
