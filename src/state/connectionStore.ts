import type { Connection } from '~/domain/connection';
import {
  isArrayOf,
  isBoolean,
  isNumber,
  isObjectOf,
  isString,
} from '~/state/guards';
import type { StoreDefinition } from '~/state/persistedStore';

export type ConnectionState = {
  /** The server's list as of the last sync. */
  connections: Connection[];
  /** True after the device lost its registration, until an assistant connects. */
  needsReconnection: boolean;
};

const isConnection = isObjectOf<Connection>({
  id: isString,
  assistantName: isString,
  pairedAt: isNumber,
  lastSeenAt: isNumber,
});

export const connectionStoreDefinition: StoreDefinition<ConnectionState> = {
  key: 'connections',
  version: 1,
  initialState: { connections: [], needsReconnection: false },
  isValid: isObjectOf<ConnectionState>({
    connections: isArrayOf(isConnection),
    needsReconnection: isBoolean,
  }),
};
