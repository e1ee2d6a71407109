import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceUpdate } from '~/services/api/types';
import type { PushToken } from '~/services/push';

/** The state of this process's exchange with the server. Not persisted. */
export type SyncState = {
  serverStatus: 'unknown' | 'reachable' | 'unreachable';
  isSocketConnected: boolean;
  /** Whether the server can push to this device. Null until the server says. */
  isPushEnabled: boolean | null;
  /** Increases whenever the server signals that a pairing session changed. */
  pairingEventCount: number;
  deviceSecret: string | null;
  pushToken: PushToken | null;
  sentDeviceUpdate: DeviceUpdate | null;
  sentRevision: number | null;
};

export function createSyncStore(): StoreApi<SyncState> {
  return createStore<SyncState>(() => ({
    serverStatus: 'unknown',
    isSocketConnected: false,
    isPushEnabled: null,
    pairingEventCount: 0,
    deviceSecret: null,
    pushToken: null,
    sentDeviceUpdate: null,
    sentRevision: null,
  }));
}
