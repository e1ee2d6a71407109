import { type Alarm, getAlarmSettings } from '~/domain/alarm';
import { getNextRevision } from '~/features/alarms/alarmRepository';
import type { ReportedAlarm } from '~/services/api/types';
import type { Runtime } from '~/state/runtime';

export function toReportedAlarm(alarm: Alarm): ReportedAlarm {
  const { id, connectionId, enabled, status, failReason, inactiveReason } =
    alarm;
  return {
    ...getAlarmSettings(alarm),
    id,
    connectionId,
    enabled,
    status,
    failReason,
    inactiveReason,
  };
}

/** Sends the assistants' alarms once per launch and after each change to them. */
export async function sendAlarmSnapshot(
  runtime: Runtime,
  deviceSecret: string,
): Promise<void> {
  const { alarmStore, services, syncStore } = runtime;
  if (alarmStore.getState().revision === syncStore.getState().sentRevision)
    return;

  // A new revision makes the server accept the snapshot of a restored backup.
  const revision = getNextRevision(runtime);
  alarmStore.setState({ revision });
  const alarms = alarmStore
    .getState()
    .alarms.filter(({ connectionId }) => connectionId !== null)
    .map(toReportedAlarm);

  await services.apiClient.replaceAlarms(deviceSecret, { revision, alarms });
  syncStore.setState({ sentRevision: revision });
}
