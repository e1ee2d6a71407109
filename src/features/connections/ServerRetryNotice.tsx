import { type ReactElement, useTransition } from 'react';

import { Notice } from '~/components/Notice';
import { showToast } from '~/components/toast/showToast';
import { syncWithServer } from '~/features/sync/syncWithServer';
import { useRuntime } from '~/hooks/useRuntime';

type Props = { title: string; message: string };

/** A warning about an unreachable server, with a button that syncs again. */
export function ServerRetryNotice({ title, message }: Props): ReactElement {
  const runtime = useRuntime();
  const [isSyncing, startTransition] = useTransition();

  async function retrySync(): Promise<void> {
    await syncWithServer(runtime);
    if (runtime.syncStore.getState().serverStatus === 'unreachable') {
      showToast({ type: 'error', message: "Still can't reach the server" });
    }
  }

  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      title={title}
      message={message}
      actions={[
        {
          label: isSyncing ? 'Trying…' : 'Try again',
          onPress: () => startTransition(retrySync),
        },
      ]}
    />
  );
}
