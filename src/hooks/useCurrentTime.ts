import { useMemo, useSyncExternalStore } from 'react';
import { shallow } from 'zustand/shallow';

import { MINUTE_MS, type ZonedTime } from '~/domain/zonedTime';
import { useRuntime } from '~/hooks/useRuntime';
import type { Services } from '~/services';
import type { Unsubscribe } from '~/services/types';

type TimeStore = {
  getSnapshot: () => ZonedTime;
  subscribe: (onChange: () => void) => Unsubscribe;
};

/** Caches the time, because React requires consecutive snapshots to be identical. */
function createTimeStore(
  { clock, lifecycle }: Services,
  intervalMs: number,
): TimeStore {
  function readTime(): ZonedTime {
    const { instant, timeZone } = clock.getNow();
    return { instant: instant - (instant % intervalMs), timeZone };
  }
  const getDelayMs = (): number =>
    intervalMs - (clock.getNow().instant % intervalMs);
  let snapshot = readTime();

  function subscribe(onChange: () => void): Unsubscribe {
    function refreshSnapshot(): void {
      const time = readTime();
      if (shallow(time, snapshot)) return;
      snapshot = time;
      onChange();
    }

    let timer = setTimeout(function handleTick() {
      timer = setTimeout(handleTick, getDelayMs());
      refreshSnapshot();
    }, getDelayMs());
    // Timers are suspended in the background.
    const unsubscribe = lifecycle.onChange(refreshSnapshot);
    refreshSnapshot();

    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }

  return { getSnapshot: () => snapshot, subscribe };
}

/** Returns the current time rounded down to `intervalMs`, and renders when it changes. */
export function useCurrentTime(intervalMs: number = MINUTE_MS): ZonedTime {
  const { services } = useRuntime();
  const { getSnapshot, subscribe } = useMemo(
    () => createTimeStore(services, intervalMs),
    [intervalMs, services],
  );
  return useSyncExternalStore(subscribe, getSnapshot);
}
