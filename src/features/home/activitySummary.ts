import type { ActivityEvent } from '~/domain/activity';
import type { Alarm } from '~/domain/alarm';
import { listCurrentFailures } from '~/domain/alarmList';
import { formatTimeAgo } from '~/domain/dateFormat';
import { capitalizeText, formatCount } from '~/domain/textFormat';
import { formatTime } from '~/domain/timeFormat';
import type { ZonedTime } from '~/domain/zonedTime';
import { describeActivityEvent } from '~/features/activity/activityText';

export type ActivitySummary = {
  type: 'failure' | ActivityEvent['actor'];
  title: string;
  subtitle: string;
};

function summarizeFailures(
  failedAlarms: Alarm[],
  is24Hour: boolean,
): ActivitySummary | null {
  const latestAlarm = failedAlarms.at(-1);
  if (!latestAlarm) return null;

  return {
    type: 'failure',
    title:
      failedAlarms.length === 1
        ? `${formatTime(latestAlarm, is24Hour)} alarm isn't set`
        : `${failedAlarms.length} alarms aren't set`,
    subtitle: 'Needs attention',
  };
}

/** Summarizes the failed alarms if there are any, and otherwise `latestEvent`. */
export function summarizeActivity(
  alarms: Alarm[],
  latestEvent: ActivityEvent | undefined,
  now: ZonedTime,
  is24Hour: boolean,
): ActivitySummary {
  const failureSummary = summarizeFailures(
    listCurrentFailures(alarms, now),
    is24Hour,
  );
  if (failureSummary) return failureSummary;

  if (!latestEvent) {
    return {
      type: 'system',
      title: formatCount(alarms.length, 'alarm'),
      subtitle: 'On this phone',
    };
  }
  return {
    type: latestEvent.failReason ? 'failure' : latestEvent.actor,
    title: describeActivityEvent(latestEvent, is24Hour),
    subtitle: capitalizeText(formatTimeAgo(latestEvent.occurredAt, now)),
  };
}
