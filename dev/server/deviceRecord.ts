import type { ServerEvent } from '~/services/api/serverEvents';
import { ApiError } from '~/services/api/errors';
import type { Command, ConnectionSummary, DeviceUpdate, PairingSession, ReportedAlarm } from '~/services/api/types';

export type CommandRecord = Command & {
  state: 'queued' | 'delivered' | 'confirmed' | 'failed';
  error: string | null;
};

/** Everything that the in-memory server stores for one device. */
export type DeviceRecord = {
  id: string;
  secret: string;
  settings: DeviceUpdate;
  pairingSessions: PairingSession[];
  connections: ConnectionSummary[];
  commands: CommandRecord[];
  alarms: ReportedAlarm[];
  revision: number;
  socketListeners: Set<(event: ServerEvent) => void>;
};

export function buildDeviceRecord(id: string, secret: string, timeZone: string): DeviceRecord {
  return {
    id,
    secret,
    settings: { timeZone },
    pairingSessions: [],
    connections: [],
    commands: [],
    alarms: [],
    revision: 0,
    socketListeners: new Set(),
  };
}

export function emitEvent(device: DeviceRecord, event: ServerEvent): void {
  device.socketListeners.forEach((listener) => listener(event));
}

export function getById<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new ApiError(404);
  return item;
}
