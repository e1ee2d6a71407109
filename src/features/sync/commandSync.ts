import { findAlarm } from '~/features/alarms/alarmRepository';
import { toReportedAlarm } from '~/features/sync/alarmSnapshot';
import { applyCommand } from '~/features/sync/applyCommand';
import { buildResultNotification } from '~/features/sync/resultNotification';
import { ignoreStatus } from '~/services/api/errors';
import type { Command, CommandConfirmation } from '~/services/api/types';
import type { CommandResult } from '~/state/alarmStore';
import type { Runtime } from '~/state/runtime';

async function applyAndNotify(
  runtime: Runtime,
  command: Command,
): Promise<void> {
  const { clock, crashReporter, lifecycle, notifier } = runtime.services;
  const previousAlarm = findAlarm(runtime, command.alarmId);
  const result = await applyCommand(runtime, command);

  const alarm = result.alarm ?? previousAlarm;
  if (alarm && !lifecycle.isForeground()) {
    await notifier
      .post(
        buildResultNotification(
          command,
          { ...result, alarm },
          clock.uses24HourFormat(),
        ),
      )
      .catch(crashReporter.reportError);
  }
}

/** Applies the server's unconfirmed commands, except those that have a stored result. */
export async function pullCommands(
  runtime: Runtime,
  deviceSecret: string,
): Promise<void> {
  for (const command of await runtime.services.apiClient.listCommands(
    deviceSecret,
  )) {
    const { commandResults, isDeletionPending } = runtime.alarmStore.getState();
    if (isDeletionPending) return;
    if (!commandResults.some(({ commandId }) => commandId === command.id)) {
      await applyAndNotify(runtime, command);
    }
  }
}

function toConfirmation({
  alarm,
  failReason,
  limit,
  revision,
}: CommandResult): CommandConfirmation {
  return {
    state: failReason ? 'failed' : 'confirmed',
    revision,
    error: failReason ?? undefined,
    limit: failReason === 'limit_reached' ? limit : undefined,
    alarm: alarm?.connectionId ? toReportedAlarm(alarm) : undefined,
  };
}

/** A repeated confirmation changes nothing, so the results are removed in one write at the end. */
export async function confirmCommands(
  { alarmStore, services }: Runtime,
  deviceSecret: string,
): Promise<void> {
  const acknowledgedResults = new Set<CommandResult>();
  try {
    for (const result of alarmStore.getState().commandResults) {
      // 404 means that the server has purged the command and cannot redeliver it.
      await ignoreStatus(
        404,
        services.apiClient.confirmCommand(
          deviceSecret,
          result.commandId,
          toConfirmation(result),
        ),
      );
      acknowledgedResults.add(result);
    }
  } finally {
    if (acknowledgedResults.size > 0) {
      const { commandResults } = alarmStore.getState();
      alarmStore.setState({
        commandResults: commandResults.filter(
          (result) => !acknowledgedResults.has(result),
        ),
      });
    }
  }
}
