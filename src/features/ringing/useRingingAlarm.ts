import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Alarm } from '~/domain/alarm';
import { useRuntime } from '~/hooks/useRuntime';
import type { SystemAlarm } from '~/services/alarmScheduler';

export type RingingAlarm = {
  alarm: Alarm;
  systemAlarmId: string;
  ringingSince: number;
};

function findRingingAlarm(
  alarms: Alarm[],
  systemAlarms: SystemAlarm[],
): RingingAlarm | null {
  for (const { id, ringingSince } of systemAlarms) {
    if (ringingSince === null) continue;
    const alarm = alarms.find(({ systemAlarmId }) => systemAlarmId === id);
    if (alarm) return { alarm, systemAlarmId: id, ringingSince };
  }
  return null;
}

export function useRingingAlarm(): RingingAlarm | null {
  const { alarmStore, systemStore } = useRuntime();
  const alarms = useStore(alarmStore, (state) => state.alarms);
  const systemAlarms = useStore(systemStore, (state) => state.systemAlarms);
  return useMemo(
    () => findRingingAlarm(alarms, systemAlarms),
    [alarms, systemAlarms],
  );
}
