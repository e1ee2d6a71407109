import { type Alarm, getAlarmSettings } from '~/domain/alarm';
import type { PermissionStatus } from '~/services/types';
import type { Runtime } from '~/state/runtime';

export async function readAlarmPermission(
  runtime: Runtime,
): Promise<PermissionStatus> {
  const alarmPermission = await runtime.services.alarmScheduler.getPermission();
  runtime.systemStore.setState({ alarmPermission });
  return alarmPermission;
}

/**
 * Schedules `alarm` under a new system id. The caller stores the result before
 * it cancels the previous system alarm, so an interruption never leaves none.
 */
export async function scheduleSystemAlarm(
  { services }: Runtime,
  alarm: Alarm,
): Promise<Alarm> {
  const systemAlarmId = services.random.createUuid();
  const { timeZone } = services.clock.getNow();
  await services.alarmScheduler.schedule(
    systemAlarmId,
    getAlarmSettings(alarm),
  );
  return { ...alarm, systemAlarmId, timeZone, status: 'set', failReason: null };
}

/** A failure is only reported, because the next reconciliation tries again. */
export async function cancelReplacedSystemAlarm(
  { services }: Runtime,
  previousAlarm: Alarm | null,
  alarm: Alarm | null,
): Promise<void> {
  const previousId = previousAlarm?.systemAlarmId;
  if (
    previousId &&
    alarm?.systemAlarmId &&
    alarm.systemAlarmId !== previousId
  ) {
    await services.alarmScheduler
      .cancel(previousId)
      .catch(services.crashReporter.reportError);
  }
}

export async function cancelUnknownSystemAlarms({
  alarmStore,
  services,
}: Runtime): Promise<void> {
  const { alarms, hasUnreadableAlarms } = alarmStore.getState();
  if (hasUnreadableAlarms) return;

  const knownIds = new Set(alarms.map((alarm) => alarm.systemAlarmId));
  for (const { id } of await services.alarmScheduler.list()) {
    if (!knownIds.has(id)) await services.alarmScheduler.cancel(id);
  }
}

/** Resolves to true only if `alarm` can no longer ring. */
export async function cancelSystemAlarm(
  runtime: Runtime,
  alarm: Alarm | null,
): Promise<boolean> {
  try {
    // An interrupted create or update can leave a copy under another system id.
    await cancelUnknownSystemAlarms(runtime);
    if (alarm?.systemAlarmId)
      await runtime.services.alarmScheduler.cancel(alarm.systemAlarmId);
    return true;
  } catch (error) {
    runtime.services.crashReporter.reportError(error);
    return false;
  }
}
