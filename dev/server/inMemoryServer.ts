import type { ApiClient } from '~/services/api/apiClient';
import { ApiError } from '~/services/api/errors';
import type { ServerEvents } from '~/services/api/serverEvents';
import type { Command, ConnectionSummary } from '~/services/api/types';
import type { Clock } from '~/services/clock';
import type { Random } from '~/services/random';
import { deliverCommands, expireCommands, removeConnection, storeConfirmation, storeSnapshot } from '~dev/server/commandRules';
import { buildDeviceRecord, type CommandRecord, type DeviceRecord, emitEvent, getById } from '~dev/server/deviceRecord';
import { expirePairingSession, openPairingSession, recordCodeEntry, recordDecision } from '~dev/server/pairingRules';

export type CommandRequest = Pick<Command, 'connectionId' | 'op'> &
  Partial<Pick<Command, 'alarmId' | 'payload'>>;

/** The device routes, and controls that act as an assistant, by default on the newest device. */
export type InMemoryServer = {
  apiClient: ApiClient;
  serverEvents: ServerEvents;
  listDevices(): DeviceRecord[];
  getDevice(): DeviceRecord;
  addConnection(assistantName: string, device?: DeviceRecord): ConnectionSummary;
  enterCode(clientName: string, redirectHost: string): void;
  /** Returns the stored record, whose `state` follows the command. */
  enqueueCommand(request: CommandRequest, device?: DeviceRecord): CommandRecord;
};

export function createInMemoryServer(clock: Clock, random: Random): InMemoryServer {
  const devicesBySecret = new Map<string, DeviceRecord>();
  const listDevices = (): DeviceRecord[] => [...devicesBySecret.values()];
  const getTimestamp = (): string => new Date(clock.getNow().instant).toISOString();

  function authenticateDevice(secret: string): DeviceRecord {
    const device = devicesBySecret.get(secret);
    if (!device) throw new ApiError(401);
    expireCommands(device, clock.getNow().instant);
    expirePairingSession(device, clock.getNow().instant);
    return device;
  }

  function getDevice(): DeviceRecord {
    const device = listDevices().at(-1);
    if (!device) throw new Error('no device is registered; run syncWithServer first');
    return device;
  }

  function addConnection(assistantName: string, device = getDevice()): ConnectionSummary {
    const pairedAt = getTimestamp();
    const connection = { id: random.createUuid(), assistantName, pairedAt, lastSeenAt: pairedAt };
    device.connections.push(connection);
    emitEvent(device, 'connections_changed');
    return connection;
  }

  const apiClient: ApiClient = {
    async registerDevice({ timeZone }) {
      const device = buildDeviceRecord(random.createUuid(), random.createUuid(), timeZone);
      devicesBySecret.set(device.secret, device);
      return { deviceId: device.id, deviceSecret: device.secret };
    },
    async updateDevice(secret, update) {
      const device = authenticateDevice(secret);
      const { pushToken = device.settings.pushToken } = update;
      device.settings = { ...device.settings, ...update, pushToken };
      return { pushEnabled: Boolean(pushToken) };
    },
    async deleteData(secret) {
      devicesBySecret.delete(authenticateDevice(secret).secret);
    },
    async createPairing(secret) {
      const device = authenticateDevice(secret);
      return { ...openPairingSession(device, random.createUuid(), clock.getNow().instant) };
    },
    async getPairing(secret, pairingId) {
      return { ...getById(authenticateDevice(secret).pairingSessions, pairingId) };
    },
    async allowPairing(secret, pairingId) {
      const device = authenticateDevice(secret);
      const session = getById(device.pairingSessions, pairingId);
      if (recordDecision(session, 'allowed')) addConnection(session.clientName ?? '', device);
      return { ...session };
    },
    async denyPairing(secret, pairingId) {
      const session = getById(authenticateDevice(secret).pairingSessions, pairingId);
      recordDecision(session, 'denied');
      return { ...session };
    },
    async listCommands(secret) {
      return deliverCommands(authenticateDevice(secret));
    },
    async confirmCommand(secret, commandId, confirmation) {
      storeConfirmation(authenticateDevice(secret), commandId, confirmation);
    },
    async replaceAlarms(secret, snapshot) {
      storeSnapshot(authenticateDevice(secret), snapshot);
    },
    async listConnections(secret) {
      return authenticateDevice(secret).connections.map((connection) => ({ ...connection }));
    },
    async revokeConnection(secret, connectionId) {
      removeConnection(authenticateDevice(secret), connectionId);
    },
  };

  const serverEvents: ServerEvents = {
    subscribe(secret, listener) {
      const listeners = devicesBySecret.get(secret)?.socketListeners;
      if (listeners) {
        listeners.add(listener);
        listener('connect');
      }
      return () => listeners?.delete(listener);
    },
  };

  return {
    apiClient,
    serverEvents,
    listDevices,
    getDevice,
    addConnection,
    enterCode(clientName, redirectHost) {
      recordCodeEntry(getDevice(), clientName, redirectHost);
      emitEvent(getDevice(), 'pairing_changed');
    },
    enqueueCommand({ alarmId = random.createUuid(), connectionId, op, payload = {} }, device = getDevice()) {
      const command: CommandRecord = {
        id: random.createUuid(),
        connectionId,
        assistantName: getById(device.connections, connectionId).assistantName,
        op,
        alarmId,
        payload,
        requestedAt: getTimestamp(),
        state: 'queued',
        error: null,
      };
      device.commands.push(command);
      emitEvent(device, 'commands_changed');
      return command;
    },
  };
}
