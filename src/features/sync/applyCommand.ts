import {
  type AlarmChanges,
  type AlarmSettings,
  getDefaultKind,
} from '~/domain/alarm';
import { toWallTime } from '~/domain/zonedTime';
import type {
  AlarmResult,
  CommandOrigin,
} from '~/features/alarms/alarmOperation';
import { cancelAlarm } from '~/features/alarms/cancelAlarm';
import { createAlarm } from '~/features/alarms/createAlarm';
import { updateAlarm } from '~/features/alarms/updateAlarm';
import type { Command } from '~/services/api/types';
import type { Runtime } from '~/state/runtime';

function getChanges({ payload }: Command, timeZone: string): AlarmChanges {
  const { ringAt, ...changes } = payload;
  // The server converted `ringAt` in the last reported zone, which may be outdated.
  return ringAt
    ? { ...changes, ...toWallTime({ instant: Date.parse(ringAt), timeZone }) }
    : changes;
}

function getCreateSettings({
  hour,
  minute,
  ...changes
}: AlarmChanges): AlarmSettings {
  if (hour === undefined || minute === undefined) {
    throw new Error(
      'the payload of a create command must have hour and minute',
    );
  }
  return {
    hour,
    minute,
    date: null,
    repeatDays: [],
    kind: getDefaultKind(hour),
    label: '',
    ...changes,
  };
}

/** Applies `command` and stores its result for confirmation. */
export function applyCommand(
  runtime: Runtime,
  command: Command,
): Promise<AlarmResult> {
  const changes = getChanges(command, runtime.services.clock.getNow().timeZone);
  const origin: CommandOrigin = {
    commandId: command.id,
    connectionId: command.connectionId,
    assistantName: command.assistantName,
    requestedAt: Date.parse(command.requestedAt),
  };

  switch (command.op) {
    case 'create':
      return createAlarm(
        runtime,
        command.alarmId,
        getCreateSettings(changes),
        origin,
      );
    case 'update':
      return updateAlarm(runtime, command.alarmId, changes, origin);
    case 'cancel':
      return cancelAlarm(runtime, command.alarmId, origin);
  }
}
