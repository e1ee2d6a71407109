import type { ActivityAction } from '~/domain/activity';
import {
  type Alarm,
  type AlarmChanges,
  toFailedAlarm,
  toInactiveAlarm,
} from '~/domain/alarm';
import { applyChanges, hasNewTime } from '~/domain/alarmChanges';
import {
  type AlarmResult,
  type CommandOrigin,
  runAlarmOperation,
} from '~/features/alarms/alarmOperation';
import { submitAlarm } from '~/features/alarms/submitAlarm';
import { cancelSystemAlarm } from '~/features/alarms/systemAlarms';
import type { Runtime } from '~/state/runtime';

function getActivityAction({
  enabled,
  ...settings
}: AlarmChanges): ActivityAction {
  if (enabled === false) return 'disable';
  return enabled && Object.keys(settings).length === 0 ? 'enable' : 'update';
}

function isEnabledAfter(
  alarm: Alarm,
  changes: AlarmChanges,
  origin?: CommandOrigin,
): boolean {
  // A command to move a one-off can arrive after the alarm rang at its old time.
  const movesElapsedAlarm =
    origin !== undefined &&
    alarm.inactiveReason === 'elapsed' &&
    hasNewTime(changes);
  return changes.enabled ?? (alarm.enabled || movesElapsedAlarm);
}

/**
 * Submits the changed alarm to the system, unless it is turned off. After a
 * failure the alarm keeps its previous settings and its system alarm.
 */
export function updateAlarm(
  runtime: Runtime,
  alarmId: string,
  changes: AlarmChanges,
  origin?: CommandOrigin,
): Promise<AlarmResult> {
  const operation = { action: getActivityAction(changes), alarmId, origin };

  return runAlarmOperation(runtime, operation, async (storedAlarm) => {
    if (!storedAlarm) return { alarm: null, failReason: 'not_found' };

    const now = runtime.services.clock.getNow();
    const requestTime = { ...now, instant: origin?.requestedAt ?? now.instant };
    const changedAlarm = {
      ...storedAlarm,
      ...applyChanges(storedAlarm, changes, requestTime),
      enabled: isEnabledAfter(storedAlarm, changes, origin),
      updatedAt: now.instant,
    };

    if (!changedAlarm.enabled) {
      const inactiveReason = storedAlarm.inactiveReason ?? 'disabled';
      return (await cancelSystemAlarm(runtime, storedAlarm))
        ? {
            alarm: toInactiveAlarm(changedAlarm, inactiveReason),
            failReason: null,
          }
        : { alarm: storedAlarm, failReason: 'scheduler_error' };
    }

    const { alarm, failReason } = await submitAlarm(runtime, changedAlarm);
    if (!failReason) return { alarm, failReason };

    // `ring_time_in_past` describes the rejected settings, not the stored ones.
    const hasNewFailReason =
      storedAlarm.status === 'failed' && failReason !== 'ring_time_in_past';
    return {
      alarm: hasNewFailReason
        ? toFailedAlarm(storedAlarm, failReason)
        : storedAlarm,
      failReason,
    };
  });
}
