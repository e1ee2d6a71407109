import { type Alarm, getAlarmSettings } from '~/domain/alarm';
import type { SystemAlarm } from '~/services/alarmScheduler';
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
export async function discardSystemAlarm(
  { services }: Runtime,
  systemAlarmId: string | null,
): Promise<void> {
  if (systemAlarmId === null) return;
  await services.alarmScheduler
    .cancel(systemAlarmId)
    .catch(services.crashReporter.reportError);
}

export async function cancelReplacedSystemAlarm(
  runtime: Runtime,
  previousAlarm: Alarm | null,
  alarm: Alarm | null,
): Promise<void> {
  const previousId = previousAlarm?.systemAlarmId ?? null;
  if (alarm?.systemAlarmId && alarm.systemAlarmId !== previousId)
    await discardSystemAlarm(runtime, previousId);
}

/** Returns the `systemAlarms` that belong to neither a stored nor an unreadable alarm. */
export function selectUnknownSystemAlarms(
  { alarmStore }: Runtime,
  systemAlarms: SystemAlarm[],
): SystemAlarm[] {
  const { alarms, unreadableSystemAlarmIds } = alarmStore.getState();
  if (unreadableSystemAlarmIds === null) return [];

  const knownIds = new Set([
    ...alarms.map((alarm) => alarm.systemAlarmId),
    ...unreadableSystemAlarmIds,
  ]);
  return systemAlarms.filter(({ id }) => !knownIds.has(id));
}

/** Resolves to true only if `alarm` can no longer ring. */
export async function cancelSystemAlarm(
  runtime: Runtime,
  alarm: Alarm | null,
): Promise<boolean> {
  const { alarmScheduler, crashReporter } = runtime.services;
  try {
    // An interrupted create or update can leave a copy under another system id.
    const systemAlarms = await alarmScheduler.list();
    for (const { id } of selectUnknownSystemAlarms(runtime, systemAlarms)) {
      await alarmScheduler.cancel(id);
    }
    if (alarm?.systemAlarmId) await alarmScheduler.cancel(alarm.systemAlarmId);
    return true;
  } catch (error) {
    crashReporter.reportError(error);
    return false;
  }
}
