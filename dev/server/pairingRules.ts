import { MINUTE_MS } from '~/domain/zonedTime';
import { ApiError } from '~/services/api/errors';
import type { PairingSession } from '~/services/api/types';
import type { DeviceRecord } from '~dev/server/deviceRecord';

const PAIRING_LIFETIME_MS = 10 * MINUTE_MS;

// Only the real server has the word list.
export const CODE_WORDS = ['maple', 'otter', 'candle', 'river'];
export const MATCH_WORDS = ['lemon', 'harbor'];

function getOpenSession(device: DeviceRecord): PairingSession | undefined {
  return device.pairingSessions.find(({ state }) => state === 'shown' || state === 'code_entered');
}

export function expirePairingSession(device: DeviceRecord, instant: number): void {
  const session = getOpenSession(device);
  if (session && Date.parse(session.expiresAt) <= instant) session.state = 'expired';
}

export function openPairingSession(device: DeviceRecord, id: string, instant: number): PairingSession {
  const previousSession = getOpenSession(device);
  if (previousSession) previousSession.state = 'expired';

  const session: PairingSession = {
    id,
    codeWords: CODE_WORDS,
    expiresAt: new Date(instant + PAIRING_LIFETIME_MS).toISOString(),
    state: 'shown',
    matchWords: null,
    clientName: null,
    redirectHost: null,
  };
  device.pairingSessions.push(session);
  return session;
}

export function recordCodeEntry(device: DeviceRecord, clientName: string, redirectHost: string): void {
  const session = getOpenSession(device);
  if (!session) throw new Error(`device ${device.id} has no open pairing session`);
  Object.assign(session, { state: 'code_entered', matchWords: MATCH_WORDS, clientName, redirectHost });
}

/** Returns false if `session` already has `decision`. */
export function recordDecision(session: PairingSession, decision: 'allowed' | 'denied'): boolean {
  if (session.state === decision) return false;
  const isValidTransition =
    session.state === 'code_entered' || (session.state === 'shown' && decision === 'denied');
  if (!isValidTransition) throw new ApiError(409);
  session.state = decision;
  return true;
}
