import type { AlarmSettings } from '~/domain/alarm';
import type { DraftStore } from '~/features/alarmRequest/requestDraft';
import { findAlarm } from '~/features/alarms/alarmRepository';
import { createAlarm } from '~/features/alarms/createAlarm';
import { requestAlarmPermission } from '~/features/alarms/requestAlarmPermission';
import type { Runtime } from '~/state/runtime';

/** A retry replaces the failed alarm, unless the user has since set or deleted it. */
function getAlarmId(runtime: Runtime, failedAlarmId: string | null): string {
  const alarm = failedAlarmId ? findAlarm(runtime, failedAlarmId) : null;
  return alarm?.status === 'failed' && !alarm.systemAlarmId
    ? alarm.id
    : runtime.services.random.createUuid();
}

/** A draft whose alarm is set stays pending, so a repeated call is a `duplicate`. */
export async function submitDraft(
  runtime: Runtime,
  store: DraftStore,
  settings: AlarmSettings,
): Promise<'set' | 'failed' | 'duplicate'> {
  const { alarmScheduler, crashReporter } = runtime.services;
  const { submission, failedAlarmId } = store.getState();
  if (submission === 'pending') return 'duplicate';
  store.setState({ submission: 'pending' });

  const alarmId = getAlarmId(runtime, failedAlarmId);
  try {
    if ((await alarmScheduler.getPermission()) === 'undetermined')
      await requestAlarmPermission(runtime);
    const { failReason } = await createAlarm(runtime, alarmId, settings);
    if (!failReason) return 'set';
  } catch (error) {
    crashReporter.reportError(error);
  }
  store.setState({ submission: 'failed', failedAlarmId: alarmId });
  return 'failed';
}
