import { useStore } from 'zustand';

import { useRuntime } from '~/hooks/useRuntime';

export function useHasConnections(): boolean {
  return useStore(
    useRuntime().connectionStore,
    (state) => state.connections.length > 0,
  );
}
