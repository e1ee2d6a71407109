import { io } from 'socket.io-client';

import type { Unsubscribe } from '~/services/types';

const SERVER_EVENTS = [
  'connect',
  'disconnect',
  'commands_changed',
  'connections_changed',
  'pairing_changed',
] as const;

/** Events carry no payload: the app responds by fetching the current state. */
export type ServerEvent = (typeof SERVER_EVENTS)[number];

export interface ServerEvents {
  /** Reconnects by itself until unsubscribed. */
  subscribe(
    deviceSecret: string,
    listener: (event: ServerEvent) => void,
  ): Unsubscribe;
}

const REFUSED_RETRY_DELAY_MS = 15_000;

export function createServerEvents(serverUrl: string): ServerEvents {
  return {
    subscribe(deviceSecret, listener) {
      // HTTP long polling would need sticky sessions across server processes.
      const socket = io(serverUrl, {
        transports: ['websocket'],
        auth: { token: deviceSecret },
        forceNew: true,
      });
      for (const event of SERVER_EVENTS) {
        socket.on(event, () => listener(event));
      }

      // Socket.IO does not retry a connection that the server refused or closed.
      const retryTimer = setInterval(() => {
        if (!socket.active) socket.connect();
      }, REFUSED_RETRY_DELAY_MS);

      return () => {
        clearInterval(retryTimer);
        socket.off();
        socket.disconnect();
      };
    },
  };
}
