import { DAY_MS } from '~/domain/zonedTime';
import type { AlarmSnapshot, Command, CommandConfirmation } from '~/services/api/types';
import { type CommandRecord, type DeviceRecord, getById } from '~dev/server/deviceRecord';

function isUnconfirmed({ state }: CommandRecord): boolean {
  return state === 'queued' || state === 'delivered';
}

function failCommands(commands: CommandRecord[], error: string): void {
  for (const command of commands.filter(isUnconfirmed)) {
    command.state = 'failed';
    command.error = error;
  }
}

export function expireCommands(device: DeviceRecord, instant: number): void {
  const expiredCommands = device.commands.filter(
    ({ requestedAt }) => Date.parse(requestedAt) + DAY_MS <= instant,
  );
  failCommands(expiredCommands, 'device_unreachable');
}

export function deliverCommands(device: DeviceRecord): Command[] {
  const commands = device.commands.filter(isUnconfirmed);
  for (const command of commands) command.state = 'delivered';
  return commands.map(({ state, error, ...command }) => command);
}

export function storeSnapshot(device: DeviceRecord, { alarms, revision }: AlarmSnapshot): void {
  if (revision < device.revision) return;
  device.revision = revision;
  device.alarms = alarms.filter((alarm) =>
    device.connections.some(({ id }) => id === alarm.connectionId),
  );
}

export function storeConfirmation(
  device: DeviceRecord,
  commandId: string,
  { alarm, error, revision, state }: CommandConfirmation,
): void {
  const command = getById(device.commands, commandId);
  if (isUnconfirmed(command)) {
    command.state = state;
    command.error = error ?? null;
  }
  const otherAlarms = device.alarms.filter(({ id }) => id !== command.alarmId);
  storeSnapshot(device, { revision, alarms: alarm ? [...otherAlarms, alarm] : otherAlarms });
}

export function removeConnection(device: DeviceRecord, connectionId: string): void {
  const connection = getById(device.connections, connectionId);
  device.connections = device.connections.filter((other) => other !== connection);
  device.alarms = device.alarms.filter((alarm) => alarm.connectionId !== connectionId);
  failCommands(
    device.commands.filter((command) => command.connectionId === connectionId),
    'connection_revoked',
  );
}
