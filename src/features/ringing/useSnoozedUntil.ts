import { useStore } from 'zustand';

import type { Alarm } from '~/domain/alarm';
import { useRuntime } from '~/hooks/useRuntime';

/** Returns the instant at which a snoozed alarm rings again, or null. */
export function useSnoozedUntil({ systemAlarmId }: Alarm): number | null {
  return useStore(
    useRuntime().systemStore,
    (state) =>
      state.systemAlarms.find(({ id }) => id === systemAlarmId)?.snoozedUntil ??
      null,
  );
}
