import { useTransition } from 'react';

import type { Action } from '~/components/TextButton';
import { showToast } from '~/components/toast/showToast';
import { syncWithServer } from '~/features/sync/syncWithServer';
import { useRuntime } from '~/hooks/useRuntime';

/** Returns the Try again action for an unreachable server. */
export function useServerRetry(): Action {
  const runtime = useRuntime();
  const [isSyncing, startTransition] = useTransition();

  async function retrySync(): Promise<void> {
    await syncWithServer(runtime);
    if (runtime.syncStore.getState().serverStatus === 'unreachable') {
      showToast({
        type: 'info',
        message: 'Still offline. Bellwren keeps trying.',
      });
    }
  }

  return {
    label: isSyncing ? 'Trying…' : 'Try again',
    onPress: () => startTransition(retrySync),
  };
}
