import type { ActivityAction, ActivityEvent } from '~/domain/activity';
import { formatMonthDay } from '~/domain/dateFormat';
import { formatRepeatDays } from '~/domain/scheduleFormat';
import { formatTime } from '~/domain/timeFormat';
import { toInstant, type ZonedTime } from '~/domain/zonedTime';
import {
  CANCEL_FAILURE_TEXT,
  PAST_FAIL_REASON_TEXT,
} from '~/features/alarms/failReasonText';

const VERBS: Record<ActivityAction, string> = {
  create: 'set',
  update: 'changed',
  enable: 'turned on',
  disable: 'turned off',
  cancel: 'cancelled',
  restore: 'restored',
};

function getVerb({ action, actor }: ActivityEvent): string {
  // The user's button is labelled Delete, and the assistant's tool is cancel_alarm.
  return actor === 'user' && action === 'cancel' ? 'deleted' : VERBS[action];
}

/** Returns a one-line summary, such as `Claude set “Train to work”`. */
export function describeActivityEvent(
  event: ActivityEvent,
  is24Hour: boolean,
): string {
  const { action, actor, assistantName, failReason, settings } = event;
  const time = formatTime(settings, is24Hour);
  const quotedLabel = settings.label && `“${settings.label}”`;

  if (actor === 'system') {
    const outcome =
      failReason === 'ring_time_in_past' ? 'was missed' : "couldn't stay set";
    return `${quotedLabel || `The ${time} alarm`} ${outcome}`;
  }
  if (failReason) {
    const owner = assistantName ? `${assistantName}'s` : 'Your';
    return `${owner} ${quotedLabel || time} alarm wasn't ${getVerb(event)}`;
  }
  const unlabelledAlarm =
    action === 'create' ? `an alarm for ${time}` : `the ${time} alarm`;
  return `${assistantName ?? 'You'} ${getVerb(event)} ${quotedLabel || unlabelledAlarm}`;
}

/** Names the date, because "Tomorrow" is ambiguous in a past event. */
export function describeActivitySchedule(
  { settings }: ActivityEvent,
  now: ZonedTime,
  is24Hour: boolean,
): string {
  const { date, repeatDays } = settings;
  const days = date
    ? formatMonthDay(toInstant({ ...settings, date }, now.timeZone), now)
    : formatRepeatDays(repeatDays);
  return `${days} at ${formatTime(settings, is24Hour)}`;
}

export function isRemoval({ action, actor }: ActivityEvent): boolean {
  return actor !== 'system' && (action === 'cancel' || action === 'disable');
}

/** Returns null if the event's action succeeded. */
export function describeActivityFailure(event: ActivityEvent): string | null {
  const { failReason } = event;
  if (failReason === 'scheduler_error' && isRemoval(event))
    return CANCEL_FAILURE_TEXT;
  return failReason && PAST_FAIL_REASON_TEXT[failReason];
}
