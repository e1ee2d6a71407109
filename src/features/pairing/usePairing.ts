import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import {
  createPairingController,
  type PairingController,
  type PairingState,
} from '~/features/pairing/pairingController';
import { isOpen } from '~/features/pairing/pairingSession';
import { useRuntime } from '~/hooks/useRuntime';
import type { Unsubscribe } from '~/services/types';
import type { Runtime } from '~/state/runtime';

/** Finds a change whose socket event was lost. */
export const PAIRING_POLL_INTERVAL_MS = 5000;

function subscribeToRefreshTriggers(
  { services, syncStore }: Runtime,
  deadline: number,
  refreshSession: () => void,
): Unsubscribe {
  const { clock, lifecycle } = services;
  function refreshInForeground(): void {
    if (lifecycle.isForeground()) refreshSession();
  }

  const pollTimer = setInterval(refreshInForeground, PAIRING_POLL_INTERVAL_MS);
  const expiryTimer = setTimeout(
    refreshInForeground,
    Math.max(0, deadline - clock.getNow().instant),
  );
  const unsubscribeFromLifecycle = lifecycle.onChange(refreshInForeground);
  const unsubscribeFromEvents = syncStore.subscribe((state, previousState) => {
    if (state.pairingEventCount !== previousState.pairingEventCount)
      refreshSession();
  });

  return () => {
    clearInterval(pollTimer);
    clearTimeout(expiryTimer);
    unsubscribeFromLifecycle();
    unsubscribeFromEvents();
  };
}

/** Keeps a pairing session current while mounted, and ends it on unmount. */
export function usePairing({
  canResume,
}: {
  canResume: boolean;
}): PairingState & { controller: PairingController } {
  const runtime = useRuntime();
  const [controller] = useState(() => createPairingController(runtime));
  const state = useStore(controller.store);
  const hasOpenSession = state.session !== null && isOpen(state.session);

  useEffect(() => {
    void (canResume ? controller.resumeSession() : controller.startSession());
    return () => void controller.endSession();
  }, [canResume, controller]);

  useEffect(() => {
    if (!hasOpenSession) return;
    return subscribeToRefreshTriggers(
      runtime,
      state.deadline,
      controller.refreshSession,
    );
  }, [controller, hasOpenSession, runtime, state.deadline]);

  return { ...state, controller };
}
