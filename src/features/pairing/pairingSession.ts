import { MINUTE_MS } from '~/domain/zonedTime';
import type { Services } from '~/services';
import { hasStatus } from '~/services/api/errors';
import type { PairingSession } from '~/services/api/types';

export const CODE_WORD_COUNT = 4;
export const PAIRING_LIFETIME_MS = 10 * MINUTE_MS;

// Divides 2 ** 16, so the remainder of a 16-bit value has no modulo bias.
const WORD_LIST_LENGTH = 2048;
const MAX_CREATE_ATTEMPTS = 3;

export type PairingDecision = 'allow' | 'deny';

export function isOpen({ state }: PairingSession): boolean {
  return state === 'shown' || state === 'code_entered';
}

export async function createSession(
  { apiClient, random }: Services,
  deviceSecret: string,
): Promise<PairingSession> {
  for (let attempt = 1; ; attempt++) {
    const wordIndexes = random
      .getUint16Values(CODE_WORD_COUNT)
      .map((value) => value % WORD_LIST_LENGTH);
    try {
      return await apiClient.createPairing(deviceSecret, wordIndexes);
    } catch (error) {
      // 409 means that another open session has the same words.
      if (!hasStatus(error, 409) || attempt === MAX_CREATE_ATTEMPTS)
        throw error;
    }
  }
}

/** Resolves to null if the server purged the session or the device registered again. */
export async function findSession(
  { apiClient }: Services,
  deviceSecret: string,
  pairingId: string,
): Promise<PairingSession | null> {
  try {
    return await apiClient.getPairing(deviceSecret, pairingId);
  } catch (error) {
    if (hasStatus(error, 404)) return null;
    throw error;
  }
}

/** Resolves to the session's resulting state, which differs from `decision` if it had already ended. */
export async function sendDecision(
  services: Services,
  deviceSecret: string,
  pairingId: string,
  decision: PairingDecision,
): Promise<PairingSession | null> {
  try {
    return decision === 'allow'
      ? await services.apiClient.allowPairing(deviceSecret, pairingId)
      : await services.apiClient.denyPairing(deviceSecret, pairingId);
  } catch (error) {
    if (!hasStatus(error, 404) && !hasStatus(error, 409)) throw error;
    return findSession(services, deviceSecret, pairingId);
  }
}
