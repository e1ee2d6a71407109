import { type Alarm, type FailReason, toFailedAlarm } from '~/domain/alarm';
import { isAtLimit } from '~/domain/limit';
import { isInPast } from '~/domain/schedule';
import type { AlarmResult } from '~/features/alarms/alarmOperation';
import {
  readAlarmPermission,
  scheduleSystemAlarm,
} from '~/features/alarms/systemAlarms';
import { getCurrentEntitlement } from '~/features/billing/entitlement';
import type { Runtime } from '~/state/runtime';

async function findFailReason(
  runtime: Runtime,
  alarm: Alarm,
): Promise<FailReason | null> {
  if (isInPast(alarm, runtime.services.clock.getNow()))
    return 'ring_time_in_past';
  if ((await readAlarmPermission(runtime)) !== 'granted')
    return 'permission_denied';

  const isAlreadyCounted = alarm.systemAlarmId !== null;
  if (isAlreadyCounted) return null;

  const entitlement = await getCurrentEntitlement(runtime);
  return isAtLimit(runtime.alarmStore.getState().alarms, entitlement)
    ? 'limit_reached'
    : null;
}

/** Checks `alarm` and gives it to the system. The result's alarm is set or failed. */
export async function submitAlarm(
  runtime: Runtime,
  alarm: Alarm,
): Promise<AlarmResult> {
  const pendingAlarm: Alarm = {
    ...alarm,
    enabled: true,
    status: 'pending',
    failReason: null,
    inactiveReason: null,
  };
  const buildFailure = (failReason: FailReason): AlarmResult => ({
    alarm: toFailedAlarm(pendingAlarm, failReason),
    failReason,
  });

  try {
    const failReason = await findFailReason(runtime, pendingAlarm);
    if (failReason) return buildFailure(failReason);

    runtime.systemStore.setState({ pendingAlarm });
    return {
      alarm: await scheduleSystemAlarm(runtime, pendingAlarm),
      failReason: null,
    };
  } catch (error) {
    runtime.services.crashReporter.reportError(error);
    return buildFailure('scheduler_error');
  }
}
