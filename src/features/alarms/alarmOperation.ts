import type { ActivityAction } from '~/domain/activity';
import type { Alarm, FailReason } from '~/domain/alarm';
import { replaceAlarm } from '~/domain/alarmList';
import { recordActivity } from '~/features/activity/recordActivity';
import {
  findAlarm,
  saveAlarm,
  saveCommandResult,
} from '~/features/alarms/alarmRepository';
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
  if (origin) {
    const alarms = replaceAlarm(
      runtime.alarmStore.getState().alarms,
      alarmId,
      alarm,
    );
    saveCommandResult(
      runtime,
      { commandId: origin.commandId, alarm, failReason },
      alarms,
    );
  } else {
    saveAlarm(runtime, alarmId, alarm);
  }

  if (affectedAlarm) {
    recordActivity(runtime, affectedAlarm, {
      action,
      actor: origin ? 'assistant' : 'user',
      assistantName: origin?.assistantName ?? null,
      failReason,
    });
  }
}

/** The server scopes commands too. The result reveals nothing about the alarm. */
function rejectForeignCommand(
  runtime: Runtime,
  { commandId }: CommandOrigin,
): AlarmResult {
  const result = { alarm: null, failReason: 'not_found' } as const;
  saveCommandResult(
    runtime,
    { commandId, ...result },
    runtime.alarmStore.getState().alarms,
  );
  return result;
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
      const { origin } = operation;
      if (
        origin &&
        storedAlarm &&
        storedAlarm.connectionId !== origin.connectionId
      ) {
        return rejectForeignCommand(runtime, origin);
      }
      const result = await execute(storedAlarm);
      commitResult(runtime, operation, result);
      await cancelReplacedSystemAlarm(runtime, storedAlarm, result.alarm);
      return result;
    } finally {
      runtime.systemStore.setState({ pendingAlarm: null });
    }
  });
}
