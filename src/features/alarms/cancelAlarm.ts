import {
  type AlarmResult,
  type CommandOrigin,
  runAlarmOperation,
} from '~/features/alarms/alarmOperation';
import { cancelSystemAlarm } from '~/features/alarms/systemAlarms';
import type { Runtime } from '~/state/runtime';

/** Deletes an alarm once it can no longer ring. Succeeds for an unknown `alarmId`. */
export function cancelAlarm(
  runtime: Runtime,
  alarmId: string,
  origin?: CommandOrigin,
): Promise<AlarmResult> {
  return runAlarmOperation(
    runtime,
    { action: 'cancel', alarmId, origin },
    async (storedAlarm) =>
      (await cancelSystemAlarm(runtime, storedAlarm))
        ? { alarm: null, failReason: null }
        : { alarm: storedAlarm, failReason: 'scheduler_error' },
  );
}
