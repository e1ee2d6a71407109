import { SNOOZE_MINUTES } from '~/domain/alarm';
import { reconcileAlarms } from '~/features/alarms/reconcileAlarms';
import type { Runtime } from '~/state/runtime';

/** Ends the ringing or snooze of an alarm. Rejects on a scheduler error. */
export async function stopAlarm(
  runtime: Runtime,
  systemAlarmId: string,
): Promise<void> {
  await runtime.alarmQueue.run(() =>
    runtime.services.alarmScheduler.stop(systemAlarmId),
  );
  await reconcileAlarms(runtime);
}

/** Rejects on a scheduler error. */
export async function snoozeAlarm(
  runtime: Runtime,
  systemAlarmId: string,
): Promise<void> {
  await runtime.alarmQueue.run(() =>
    runtime.services.alarmScheduler.snooze(systemAlarmId, SNOOZE_MINUTES),
  );
  await reconcileAlarms(runtime);
}
