import { randomInt } from 'node:crypto';

import { createApiClient } from '~/services/api/apiClient';
import { createServerEvents } from '~/services/api/serverEvents';
import type { Command, PairingSession } from '~/services/api/types';

const CODE_WORD_COUNT = 4;
const WORD_LIST_LENGTH = 2048;
const TIME_ZONE = 'Europe/Berlin';

/** A registered device that speaks the device API, without the app or an alarm scheduler. */
export type ScriptedDevice = {
  secret: string;
  setPushToken(pushToken: string): Promise<unknown>;
  createPairing(): Promise<PairingSession>;
  allowPairing(pairingId: string): Promise<PairingSession>;
  denyPairing(pairingId: string): Promise<PairingSession>;
  getCommands(): Promise<Command[]>;
  confirmCommands(): Promise<void>;
  /** Resolves once connected. From then on, each wake-up or reconnection confirms all commands. */
  connectSocket(): Promise<void>;
  /** Rejects if a confirmation after a wake-up has failed. */
  disconnectSocket(): Promise<void>;
};

export function createWordIndexes(): number[] {
  return Array.from({ length: CODE_WORD_COUNT }, () =>
    randomInt(WORD_LIST_LENGTH),
  );
}

export async function registerScriptedDevice(
  serverUrl: string,
): Promise<ScriptedDevice> {
  const apiClient = createApiClient(serverUrl);
  const { deviceSecret: secret } = await apiClient.registerDevice({
    platform: 'ios',
    timeZone: TIME_ZONE,
  });
  const syncErrors: unknown[] = [];
  let lastSync = Promise.resolve();
  let revision = 0;
  let unsubscribe: (() => void) | undefined;

  async function confirmCommands(): Promise<void> {
    for (const { id } of await apiClient.listCommands(secret)) {
      revision += 1;
      await apiClient.confirmCommand(secret, id, {
        state: 'confirmed',
        revision,
      });
    }
  }

  function enqueueSync(): void {
    lastSync = lastSync
      .then(confirmCommands)
      .catch((error) => void syncErrors.push(error));
  }

  return {
    secret,
    setPushToken: (pushToken) =>
      apiClient.updateDevice(secret, { timeZone: TIME_ZONE, pushToken }),
    createPairing: () => apiClient.createPairing(secret, createWordIndexes()),
    allowPairing: (pairingId) => apiClient.allowPairing(secret, pairingId),
    denyPairing: (pairingId) => apiClient.denyPairing(secret, pairingId),
    getCommands: () => apiClient.listCommands(secret),
    confirmCommands,

    connectSocket: () =>
      new Promise((resolve) => {
        unsubscribe = createServerEvents(serverUrl).subscribe(
          secret,
          (event) => {
            if (event === 'connect' || event === 'commands_changed') {
              enqueueSync();
              resolve(lastSync);
            }
          },
        );
      }),

    async disconnectSocket() {
      unsubscribe?.();
      await lastSync;
      if (syncErrors.length > 0) throw syncErrors[0];
    },
  };
}
