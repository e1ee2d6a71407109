import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { MINUTE_MS, type ZonedTime } from '~/domain/zonedTime';
import { useRuntime } from '~/hooks/useRuntime';

/** Returns the current time rounded down to `intervalMs`, and renders when it changes. */
export function useCurrentTime(intervalMs: number = MINUTE_MS): ZonedTime {
  const { clock, lifecycle } = useRuntime().services;

  const subscribe = useCallback(
    (onChange: () => void) => {
      const getDelayMs = (): number =>
        intervalMs - (clock.getNow().instant % intervalMs);
      let timer = setTimeout(function handleTick() {
        timer = setTimeout(handleTick, getDelayMs());
        onChange();
      }, getDelayMs());
      // Timers are suspended in the background.
      const unsubscribe = lifecycle.onChange(onChange);

      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [clock, intervalMs, lifecycle],
  );

  const instant = useSyncExternalStore(
    subscribe,
    () => Math.floor(clock.getNow().instant / intervalMs) * intervalMs,
  );
  const timeZone = useSyncExternalStore(
    subscribe,
    () => clock.getNow().timeZone,
  );
  return useMemo(() => ({ instant, timeZone }), [instant, timeZone]);
}
