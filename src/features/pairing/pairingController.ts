import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  createSession,
  findSession,
  isOpen,
  PAIRING_LIFETIME_MS,
  type PairingDecision,
  sendDecision,
} from '~/features/pairing/pairingSession';
import { savedPairingDefinition } from '~/features/pairing/savedPairing';
import { callServer, executeServerCall } from '~/features/sync/callServer';
import { reportServerError } from '~/features/sync/reportServerError';
import { syncWithServer } from '~/features/sync/syncWithServer';
import type { PairingSession } from '~/services/api/types';
import { createPersistedStore } from '~/state/persistedStore';
import type { Runtime } from '~/state/runtime';

export type PairingStatus = PairingSession['state'] | 'loading' | 'unreachable';

export type PairingState = {
  status: PairingStatus;
  session: PairingSession | null;
  /** The expiry on the device's clock, which can differ from the clock of `expiresAt`. */
  deadline: number;
  pendingDecision: PairingDecision | null;
};

/** No function rejects. */
export type PairingController = {
  store: StoreApi<PairingState>;
  startSession: () => Promise<void>;
  /** Continues the open session of an earlier process, or else starts one. */
  resumeSession: () => Promise<void>;
  refreshSession: () => Promise<void>;
  /** Resolves to false if the request failed. */
  submitDecision: (decision: PairingDecision) => Promise<boolean>;
  /** Denies an open session, including one that is still being created. */
  endSession: () => Promise<void>;
};

type SessionRequest = (
  deviceSecret: string,
  pairingId: string,
) => Promise<PairingSession | null>;

const INITIAL_STATE: PairingState = {
  status: 'loading',
  session: null,
  deadline: 0,
  pendingDecision: null,
};

export function createPairingController(runtime: Runtime): PairingController {
  const { serverQueue, services } = runtime;
  const store = createStore(() => INITIAL_STATE);
  const savedPairingStore = createPersistedStore(
    services,
    savedPairingDefinition,
  );

  function publishSession(
    session: PairingSession,
    deadline = store.getState().deadline,
  ): void {
    store.setState({ status: session.state, session, deadline });
    // The connection must be listed even if the socket is down.
    if (session.state === 'allowed') void syncWithServer(runtime);
  }

  async function loadNewSession(deviceSecret: string): Promise<void> {
    const session = await createSession(services, deviceSecret);
    const deadline = services.clock.getNow().instant + PAIRING_LIFETIME_MS;
    savedPairingStore.setState({ pairingId: session.id, deadline });
    publishSession(session, deadline);
  }

  async function loadSavedSession(deviceSecret: string): Promise<void> {
    const { deadline, pairingId } = savedPairingStore.getState();
    const session =
      pairingId && (await findSession(services, deviceSecret, pairingId));
    if (session && isOpen(session)) publishSession(session, deadline);
    else await loadNewSession(deviceSecret);
  }

  async function replaceSession(
    loadSession: (deviceSecret: string) => Promise<void>,
  ): Promise<void> {
    store.setState(INITIAL_STATE);
    try {
      await callServer(runtime, loadSession);
    } catch (error) {
      reportServerError(runtime, error);
      store.setState({ status: 'unreachable' });
    }
  }

  /** Runs on the server queue. Resolves to false if the request failed. */
  async function updateOpenSession(
    sendRequest: SessionRequest,
  ): Promise<boolean> {
    const { deadline, session } = store.getState();
    if (!session || !isOpen(session)) return true;

    const expiredSession: PairingSession = { ...session, state: 'expired' };
    try {
      const updatedSession = await executeServerCall(runtime, (deviceSecret) =>
        sendRequest(deviceSecret, session.id),
      );
      publishSession(updatedSession ?? expiredSession);
      return true;
    } catch (error) {
      reportServerError(runtime, error);
      // The device's clock decides the expiry only while the server cannot.
      if (services.clock.getNow().instant >= deadline)
        publishSession(expiredSession);
      return false;
    }
  }

  async function submitDecision(decision: PairingDecision): Promise<boolean> {
    store.setState({ pendingDecision: decision });
    const isDelivered = await serverQueue.run(() =>
      updateOpenSession((deviceSecret, pairingId) =>
        sendDecision(services, deviceSecret, pairingId, decision),
      ),
    );
    store.setState({ pendingDecision: null });
    return isDelivered;
  }

  return {
    store,
    submitDecision,
    startSession: () => replaceSession(loadNewSession),
    resumeSession: () => replaceSession(loadSavedSession),
    refreshSession: () =>
      serverQueue.runCoalesced('pairing', async () => {
        await updateOpenSession((deviceSecret, pairingId) =>
          findSession(services, deviceSecret, pairingId),
        );
      }),
    async endSession() {
      await submitDecision('deny');
    },
  };
}
