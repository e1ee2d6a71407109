import type { ApiClient } from '~/services/api/apiClient';
import { NetworkError } from '~/services/api/errors';
import type { ServerEvents } from '~/services/api/serverEvents';
import { createEmitter } from '~dev/fakes/emitter';
import { interceptCalls } from '~dev/fakes/interceptCalls';

export type ServerTransport = {
  apiClient: ApiClient;
  serverEvents: ServerEvents;
};

export type FakeNetwork = ServerTransport & {
  setAirplaneMode(isEnabled: boolean): void;
};

/** Adds an airplane mode to `transport`. */
export function createFakeNetwork(transport: ServerTransport): FakeNetwork {
  const changeEmitter = createEmitter();
  let isAirplaneMode = false;

  return {
    apiClient: interceptCalls(transport.apiClient, (invoke) =>
      isAirplaneMode ? Promise.reject(new NetworkError()) : invoke(),
    ),
    serverEvents: {
      subscribe(deviceSecret, listener) {
        const openSocket = () =>
          isAirplaneMode
            ? null
            : transport.serverEvents.subscribe(deviceSecret, listener);
        let closeSocket = openSocket();
        const unsubscribeFromChanges = changeEmitter.subscribe(() => {
          closeSocket?.();
          listener('disconnect');
          closeSocket = openSocket();
        });
        return () => {
          unsubscribeFromChanges();
          closeSocket?.();
        };
      },
    },
    setAirplaneMode(isEnabled) {
      isAirplaneMode = isEnabled;
      changeEmitter.emit();
    },
  };
}
