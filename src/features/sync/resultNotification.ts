import type { Alarm } from '~/domain/alarm';
import { formatTime } from '~/domain/timeFormat';
import type { AlarmResult } from '~/features/alarms/alarmOperation';
import {
  CANCEL_FAILURE_TEXT,
  FAIL_REASON_TEXT,
} from '~/features/alarms/failReasonText';
import type { Command } from '~/services/api/types';
import type { ResultNotification } from '~/services/notifier';

type Verb = 'set' | 'changed' | 'turned off' | 'cancelled';

function getVerb({ op, payload }: Command): Verb {
  if (op === 'cancel') return 'cancelled';
  if (op === 'create' || payload.enabled) return 'set';
  return payload.enabled === false ? 'turned off' : 'changed';
}

export function buildResultNotification(
  command: Command,
  { alarm, failReason }: AlarmResult & { alarm: Alarm },
  is24Hour: boolean,
): ResultNotification {
  const { alarmId, assistantName } = command;
  const time = formatTime(alarm, is24Hour);
  const verb = getVerb(command);

  if (failReason) {
    const isRemoval = verb === 'cancelled' || verb === 'turned off';
    return {
      alarmId,
      title: `${assistantName}'s ${time} alarm wasn't ${verb}`,
      body: isRemoval ? CANCEL_FAILURE_TEXT : FAIL_REASON_TEXT[failReason],
    };
  }
  const title =
    verb === 'set'
      ? `${assistantName} set an alarm for ${time}`
      : `${assistantName} ${verb} the ${time} alarm`;
  return { alarmId, title, body: alarm.label };
}
