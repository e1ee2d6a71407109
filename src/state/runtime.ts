import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '~/services';
import {
  type ActivityState,
  activityStoreDefinition,
} from '~/state/activityStore';
import { type AlarmState, alarmStoreDefinition } from '~/state/alarmStore';
import {
  type ConnectionState,
  connectionStoreDefinition,
} from '~/state/connectionStore';
import {
  createPersistedStore,
  type PersistedStore,
} from '~/state/persistedStore';
import { createSerialQueue, type SerialQueue } from '~/state/serialQueue';
import {
  type SettingsState,
  settingsStoreDefinition,
} from '~/state/settingsStore';
import { createSyncStore, type SyncState } from '~/state/syncStore';
import { createSystemStore, type SystemState } from '~/state/systemStore';

/** The dependencies of every use case. The screens and the background task share one. */
export type Runtime = {
  services: Services;
  activityStore: PersistedStore<ActivityState>;
  alarmStore: PersistedStore<AlarmState>;
  connectionStore: PersistedStore<ConnectionState>;
  settingsStore: PersistedStore<SettingsState>;
  syncStore: StoreApi<SyncState>;
  systemStore: StoreApi<SystemState>;
  /** Orders every change to an alarm. Its tasks make no network calls. */
  alarmQueue: SerialQueue;
  /** Orders server calls, so that a stale response never follows a newer one. */
  serverQueue: SerialQueue;
};

export function createRuntime(services: Services): Runtime {
  return {
    services,
    activityStore: createPersistedStore(services, activityStoreDefinition),
    alarmStore: createPersistedStore(services, alarmStoreDefinition),
    connectionStore: createPersistedStore(services, connectionStoreDefinition),
    settingsStore: createPersistedStore(services, settingsStoreDefinition),
    syncStore: createSyncStore(),
    systemStore: createSystemStore(),
    alarmQueue: createSerialQueue(),
    serverQueue: createSerialQueue(),
  };
}
