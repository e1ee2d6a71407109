import type { Alarm } from '~/domain/alarm';
import {
  type AlarmResult,
  runAlarmOperation,
} from '~/features/alarms/alarmOperation';
import { submitAlarm } from '~/features/alarms/submitAlarm';
import type { Runtime } from '~/state/runtime';

/** Undoes the user's deletion of `deletedAlarm`. */
export function restoreAlarm(
  runtime: Runtime,
  deletedAlarm: Alarm,
): Promise<AlarmResult> {
  const operation = { action: 'restore', alarmId: deletedAlarm.id } as const;

  return runAlarmOperation(runtime, operation, async (storedAlarm) => {
    if (storedAlarm) return { alarm: storedAlarm, failReason: null };
    if (deletedAlarm.systemAlarmId === null)
      return { alarm: deletedAlarm, failReason: null };
    return submitAlarm(runtime, { ...deletedAlarm, systemAlarmId: null });
  });
}
