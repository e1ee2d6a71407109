import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Alarm } from '~/domain/alarm';
import { replaceAlarm } from '~/domain/alarmList';
import { useRuntime } from '~/hooks/useRuntime';

/** Returns the stored alarms and the one that is waiting for the system. */
export function useAlarms(): Alarm[] {
  const { alarmStore, systemStore } = useRuntime();
  const alarms = useStore(alarmStore, (state) => state.alarms);
  const pendingAlarm = useStore(systemStore, (state) => state.pendingAlarm);

  return useMemo(
    () =>
      pendingAlarm
        ? replaceAlarm(alarms, pendingAlarm.id, pendingAlarm)
        : alarms,
    [alarms, pendingAlarm],
  );
}
