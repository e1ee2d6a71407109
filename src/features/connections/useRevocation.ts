import { useState } from 'react';

import { showToast } from '~/components/toast/showToast';
import type { Connection } from '~/domain/connection';
import { revokeConnection } from '~/features/connections/revokeConnection';
import { reportServerError } from '~/features/sync/reportServerError';
import { useRuntime } from '~/hooks/useRuntime';

type Revocation = {
  isRevoking: boolean;
  requestRevocation: () => Promise<void>;
};

export function useRevocation({ id, assistantName }: Connection): Revocation {
  const runtime = useRuntime();
  const [isRevoking, setIsRevoking] = useState(false);

  async function requestRevocation(): Promise<void> {
    const isConfirmed = await runtime.services.dialog.confirm({
      title: `Revoke ${assistantName}?`,
      message:
        'It loses access right away. The alarms it set stay on this phone and still ring.',
      confirmLabel: 'Revoke',
      cancelLabel: 'Cancel',
    });
    if (!isConfirmed) return;

    setIsRevoking(true);
    try {
      await revokeConnection(runtime, id);
      showToast({
        type: 'success',
        message: `${assistantName} is disconnected`,
      });
    } catch (error) {
      reportServerError(runtime, error);
      showToast({
        type: 'error',
        message: `Couldn't revoke ${assistantName}. Check your internet connection and try again.`,
      });
    } finally {
      setIsRevoking(false);
    }
  }

  return { isRevoking, requestRevocation };
}
