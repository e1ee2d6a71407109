import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useAlarms } from '~/features/alarms/useAlarms';
import {
  listUpcomingRings,
  type UpcomingRing,
} from '~/features/home/upcomingRings';
import { useCurrentTime } from '~/hooks/useCurrentTime';
import { useRuntime } from '~/hooks/useRuntime';

export function useUpcomingRings(): UpcomingRing[] {
  const alarms = useAlarms();
  const systemAlarms = useStore(
    useRuntime().systemStore,
    (state) => state.systemAlarms,
  );
  const now = useCurrentTime();
  return useMemo(
    () => listUpcomingRings(alarms, systemAlarms, now),
    [alarms, systemAlarms, now],
  );
}
