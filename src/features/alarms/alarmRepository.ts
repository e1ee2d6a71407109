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

/** Stores or (for null) removes an alarm, in one write with the result of its command. */
export function saveAlarm(
  runtime: Runtime,
  alarmId: string,
  alarm: Alarm | null,
  commandResult?: Omit<CommandResult, 'alarm' | 'revision'>,
): void {
  const state = runtime.alarmStore.getState();
  const connectionId = (alarm ?? findAlarm(runtime, alarmId))?.connectionId;
  const revision =
    connectionId || commandResult ? getNextRevision(runtime) : state.revision;

  runtime.alarmStore.setState({
    alarms: replaceAlarm(state.alarms, alarmId, alarm),
    revision,
    commandResults: commandResult
      ? [...state.commandResults, { ...commandResult, alarm, revision }]
      : state.commandResults,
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
