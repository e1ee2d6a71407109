import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Alarm } from '~/domain/alarm';
import type { SystemAlarm } from '~/services/alarmScheduler';
import type { PermissionStatus } from '~/services/types';

/** What the system scheduler last reported. Not persisted. */
export type SystemState = {
  /** Null until it is first read. */
  alarmPermission: PermissionStatus | null;
  systemAlarms: SystemAlarm[];
  /** The alarm that the system has been given and has not yet accepted. */
  pendingAlarm: Alarm | null;
};

export function createSystemStore(): StoreApi<SystemState> {
  return createStore<SystemState>(() => ({
    alarmPermission: null,
    systemAlarms: [],
    pendingAlarm: null,
  }));
}
