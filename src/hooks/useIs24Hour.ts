import { useCallback, useSyncExternalStore } from 'react';

import { useRuntime } from '~/hooks/useRuntime';

/** Reads the device's time format again on every return to the foreground. */
export function useIs24Hour(): boolean {
  const { clock, lifecycle } = useRuntime().services;
  const subscribe = useCallback(
    (onChange: () => void) => lifecycle.onChange(onChange),
    [lifecycle],
  );
  return useSyncExternalStore(subscribe, () => clock.uses24HourFormat());
}
