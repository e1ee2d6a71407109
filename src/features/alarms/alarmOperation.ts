import type { ActivityAction } from '~/domain/activity';
import type { Alarm, FailReason } from '~/domain/alarm';
import { recordActivity } from '~/features/activity/recordActivity';
import { findAlarm, saveAlarm } from '~/features/alarms/alarmRepository';
import { cancelReplacedSystemAlarm } from '~/features/alarms/systemAlarms';
import type { Runtime } from '~/state/runtime';

/** Identifies the command behind an operation. A user's operation has none. */
export type CommandOrigin = {
  commandId: string;
  connectionId: string;
  assistantName: string;
  requestedAt: number;
};

export type AlarmResult = {
  /** The alarm after the operation, or null if there is none. */
  alarm: Alarm | null;
  /** Null if the operation succeeded. */
  failReason: FailReason | null;
};

type AlarmOperation = {
  action: ActivityAction;
  alarmId: string;
  origin?: CommandOrigin;
};

function commitResult(
  runtime: Runtime,
  { action, alarmId, origin }: AlarmOperation,
  { alarm, failReason }: AlarmResult,
): void {
  const affectedAlarm = alarm ?? findAlarm(runtime, alarmId);
  const { limit } = runtime.settingsStore.getState().entitlement;
  saveAlarm(
    runtime,
    alarmId,
    alarm,
    origin && { commandId: origin.commandId, failReason, limit },
  );

  if (affectedAlarm) {
    recordActivity(runtime, affectedAlarm, {
      action,
      actor: origin ? 'assistant' : 'user',
      assistantName: origin?.assistantName ?? null,
      failReason,
    });
  }
}

/**
 * Runs `execute` on the alarm queue and stores its result. Rejects only if
 * storage cannot be written.
 */
export function runAlarmOperation(
  runtime: Runtime,
  operation: AlarmOperation,
  execute: (storedAlarm: Alarm | null) => Promise<AlarmResult>,
): Promise<AlarmResult> {
  return runtime.alarmQueue.run(async () => {
    try {
      const storedAlarm = findAlarm(runtime, operation.alarmId);
      const result = await execute(storedAlarm);
      commitResult(runtime, operation, result);
      await cancelReplacedSystemAlarm(runtime, storedAlarm, result.alarm);
      return result;
    } finally {
      runtime.systemStore.setState({ pendingAlarm: null });
    }
  });
}
