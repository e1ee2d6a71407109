import type { Alarm } from '~/domain/alarm';
import { replaceAlarm } from '~/domain/alarmList';
import type { CommandResult } from '~/state/alarmStore';
import type { Runtime } from '~/state/runtime';

export function findAlarm(
  { alarmStore }: Runtime,
  alarmId: string,
): Alarm | null {
  return alarmStore.getState().alarms.find(({ id }) => id === alarmId) ?? null;
}

/** The clock is a lower bound, so that a restored backup does not reuse revisions. */
export function getNextRevision({ alarmStore, services }: Runtime): number {
  return Math.max(
    alarmStore.getState().revision + 1,
    services.clock.getNow().instant,
  );
}

/** Stores or (for null) removes an alarm. */
export function saveAlarm(
  runtime: Runtime,
  alarmId: string,
  alarm: Alarm | null,
): void {
  const { alarms, revision } = runtime.alarmStore.getState();
  const connectionId = (alarm ?? findAlarm(runtime, alarmId))?.connectionId;

  runtime.alarmStore.setState({
    alarms: replaceAlarm(alarms, alarmId, alarm),
    revision: connectionId ? getNextRevision(runtime) : revision,
  });
}

/** Stores a command's result in one write with the `alarms` that it produced. */
export function saveCommandResult(
  runtime: Runtime,
  result: Omit<CommandResult, 'limit' | 'revision'>,
  alarms: Alarm[],
): void {
  const { commandResults } = runtime.alarmStore.getState();
  const { limit } = runtime.settingsStore.getState().entitlement;
  const revision = getNextRevision(runtime);

  runtime.alarmStore.setState({
    alarms,
    revision,
    commandResults: [...commandResults, { ...result, limit, revision }],
  });
}

/** Removes the source from each alarm whose connection is not in `connectionIds`. */
export function detachAlarms(
  { alarmStore }: Runtime,
  connectionIds: string[],
): void {
  const { alarms } = alarmStore.getState();
  const hasEndedConnection = ({ connectionId }: Alarm): boolean =>
    connectionId !== null && !connectionIds.includes(connectionId);
  if (!alarms.some(hasEndedConnection)) return;

  alarmStore.setState({
    alarms: alarms.map((alarm) =>
      hasEndedConnection(alarm)
        ? { ...alarm, connectionId: null, assistantName: null }
        : alarm,
    ),
  });
}
