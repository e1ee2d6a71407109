import createClient from 'openapi-fetch';

import { ApiError, NetworkError } from '~/services/api/errors';
import type { paths } from '~/services/api/schema';
import type {
  AlarmSnapshot,
  Command,
  CommandConfirmation,
  ConnectionSummary,
  DeviceCredentials,
  DeviceRegistration,
  DeviceStatus,
  DeviceUpdate,
  PairingSession,
} from '~/services/api/types';

/** The server's device routes. Every method rejects with `ApiError` or `NetworkError`. */
export interface ApiClient {
  registerDevice(registration: DeviceRegistration): Promise<DeviceCredentials>;
  updateDevice(secret: string, update: DeviceUpdate): Promise<DeviceStatus>;
  deleteData(secret: string): Promise<void>;
  createPairing(secret: string, wordIndexes: number[]): Promise<PairingSession>;
  getPairing(secret: string, pairingId: string): Promise<PairingSession>;
  allowPairing(secret: string, pairingId: string): Promise<PairingSession>;
  denyPairing(secret: string, pairingId: string): Promise<PairingSession>;
  listCommands(secret: string): Promise<Command[]>;
  confirmCommand(
    secret: string,
    commandId: string,
    confirmation: CommandConfirmation,
  ): Promise<void>;
  replaceAlarms(secret: string, snapshot: AlarmSnapshot): Promise<void>;
  listConnections(secret: string): Promise<ConnectionSummary[]>;
  revokeConnection(secret: string, connectionId: string): Promise<void>;
}

export const REQUEST_TIMEOUT_MS = 10_000;

type RequestOptions = { headers: Record<string, string>; signal: AbortSignal };

/**
 * The app drops its registration on a 401 and a command's result on a 404, so a
 * 4xx status counts only with the server's `{code, message}` body.
 */
function isProxyRejection(status: number, body: unknown): boolean {
  const hasErrorCode =
    typeof body === 'object' && body !== null && 'code' in body;
  return status < 500 && !hasErrorCode;
}

async function sendRequest<Data>(
  secret: string | null,
  send: (
    options: RequestOptions,
  ) => Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);

  const { data, error, response } = await send({
    headers: secret === null ? {} : { Authorization: `Bearer ${secret}` },
    signal: controller.signal,
  })
    .catch(() => {
      throw new NetworkError();
    })
    .finally(() => clearTimeout(timer));

  if (response.ok) return data as Data;
  throw isProxyRejection(response.status, error)
    ? new NetworkError()
    : new ApiError(response.status);
}

export function createApiClient(serverUrl: string): ApiClient {
  const client = createClient<paths>({ baseUrl: serverUrl });

  return {
    registerDevice: (body) =>
      sendRequest(null, (options) =>
        client.POST('/devices', { ...options, body }),
      ),

    updateDevice: (secret, body) =>
      sendRequest(secret, (options) =>
        client.PATCH('/device', { ...options, body }),
      ),

    async deleteData(secret) {
      await sendRequest(secret, (options) => client.DELETE('/data', options));
    },

    createPairing: (secret, wordIndexes) =>
      sendRequest(secret, (options) =>
        client.POST('/pairing', { ...options, body: { wordIndexes } }),
      ),

    getPairing(secret, pairingId) {
      const params = { path: { pairing_id: pairingId } };
      return sendRequest(secret, (options) =>
        client.GET('/pairing/{pairing_id}', { ...options, params }),
      );
    },

    allowPairing(secret, pairingId) {
      const params = { path: { pairing_id: pairingId } };
      return sendRequest(secret, (options) =>
        client.POST('/pairing/{pairing_id}/allow', { ...options, params }),
      );
    },

    denyPairing(secret, pairingId) {
      const params = { path: { pairing_id: pairingId } };
      return sendRequest(secret, (options) =>
        client.POST('/pairing/{pairing_id}/deny', { ...options, params }),
      );
    },

    async listCommands(secret) {
      const { commands } = await sendRequest(secret, (options) =>
        client.GET('/commands', options),
      );
      return commands;
    },

    async confirmCommand(secret, commandId, body) {
      const params = { path: { command_id: commandId } };
      await sendRequest(secret, (options) =>
        client.POST('/commands/{command_id}/confirm', {
          ...options,
          params,
          body,
        }),
      );
    },

    async replaceAlarms(secret, body) {
      await sendRequest(secret, (options) =>
        client.PUT('/alarms', { ...options, body }),
      );
    },

    async listConnections(secret) {
      const { connections } = await sendRequest(secret, (options) =>
        client.GET('/connections', options),
      );
      return connections;
    },

    async revokeConnection(secret, connectionId) {
      const params = { path: { connection_id: connectionId } };
      await sendRequest(secret, (options) =>
        client.POST('/connections/{connection_id}/revoke', {
          ...options,
          params,
        }),
      );
    },
  };
}
