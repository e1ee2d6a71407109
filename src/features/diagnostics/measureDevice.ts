import { listCurrentFailures } from '~/domain/alarmList';
import type { SchedulerDiagnostics } from '~/services/alarmScheduler';
import type { PermissionStatus } from '~/services/types';
import type { Runtime } from '~/state/runtime';

export type DeviceMeasurements = SchedulerDiagnostics & {
  alarmPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  setAlarmCount: number;
  /** Alarms with the status `set` that the system scheduler does not list. */
  missingAlarmCount: number;
  failedAlarmCount: number;
};

/** Runs on the alarm queue, so that an alarm that is being rescheduled does not count as missing. */
export function measureDevice({
  alarmQueue,
  alarmStore,
  services,
}: Runtime): Promise<DeviceMeasurements> {
  const { alarmScheduler, notifier } = services;

  return alarmQueue.run(async () => {
    const systemAlarms = await alarmScheduler.list();
    const { alarms } = alarmStore.getState();
    const setAlarms = alarms.filter(({ status }) => status === 'set');
    const failedAlarms = listCurrentFailures(alarms, services.clock.getNow());
    const missingAlarms = setAlarms.filter(
      ({ systemAlarmId }) =>
        !systemAlarms.some(({ id }) => id === systemAlarmId),
    );

    return {
      ...(await alarmScheduler.getDiagnostics()),
      alarmPermission: await alarmScheduler.getPermission(),
      notificationPermission: await notifier.getPermission(),
      setAlarmCount: setAlarms.length,
      missingAlarmCount: missingAlarms.length,
      failedAlarmCount: failedAlarms.length,
    };
  });
}
