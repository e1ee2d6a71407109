import { reconcileAlarms } from '~/features/alarms/reconcileAlarms';
import type { PermissionStatus } from '~/services/types';
import type { Runtime } from '~/state/runtime';

export async function requestAlarmPermission(
  runtime: Runtime,
): Promise<PermissionStatus> {
  const permission = await runtime.services.alarmScheduler.requestPermission();
  await reconcileAlarms(runtime);
  return permission;
}
