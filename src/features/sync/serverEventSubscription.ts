import { syncWithServer } from '~/features/sync/syncWithServer';
import type { ServerEvent } from '~/services/api/serverEvents';
import type { Unsubscribe } from '~/services/types';
import type { Runtime } from '~/state/runtime';

function handleServerEvent(runtime: Runtime, event: ServerEvent): void {
  const { syncStore } = runtime;
  switch (event) {
    case 'connect':
      syncStore.setState({ isSocketConnected: true });
      // The server does not replay the events that it sent while disconnected.
      void syncWithServer(runtime);
      break;
    case 'disconnect':
      syncStore.setState({ isSocketConnected: false });
      break;
    case 'pairing_changed':
      syncStore.setState((state) => ({
        pairingEventCount: state.pairingEventCount + 1,
      }));
      break;
    case 'commands_changed':
    case 'connections_changed':
      void syncWithServer(runtime);
      break;
  }
}

/** Keeps one socket open for the current device secret. */
export function subscribeToServerEvents(runtime: Runtime): Unsubscribe {
  const { services, syncStore } = runtime;
  let closeSocket: Unsubscribe | null = null;

  function replaceSocket(deviceSecret: string | null): void {
    closeSocket?.();
    syncStore.setState({ isSocketConnected: false });
    closeSocket = deviceSecret
      ? services.serverEvents.subscribe(deviceSecret, (event) =>
          handleServerEvent(runtime, event),
        )
      : null;
  }

  replaceSocket(syncStore.getState().deviceSecret);
  const unsubscribeFromStore = syncStore.subscribe((state, previousState) => {
    if (state.deviceSecret !== previousState.deviceSecret)
      replaceSocket(state.deviceSecret);
  });

  return () => {
    unsubscribeFromStore();
    replaceSocket(null);
  };
}
