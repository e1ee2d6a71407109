import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { Button } from '~/components/Button';
import { showToast } from '~/components/toast/showToast';
import { ServerRetryNotice } from '~/features/connections/ServerRetryNotice';
import { deleteAllData } from '~/features/sync/deleteAllData';
import { syncWithServer } from '~/features/sync/syncWithServer';
import { useErrorHandler } from '~/hooks/useErrorHandler';
import { useRuntime } from '~/hooks/useRuntime';
import type { Runtime } from '~/state/runtime';

function confirmDeletion({
  services,
  settingsStore,
}: Runtime): Promise<boolean> {
  const subscriptionNote = settingsStore.getState().entitlement.isPro
    ? ' Your subscription continues until you cancel it in the store.'
    : '';
  return services.dialog.confirm({
    title: 'Delete all data?',
    message: `This removes all alarms, connections and activity from this phone and the server. It can't be undone.${subscriptionNote}`,
    confirmLabel: 'Delete everything',
    cancelLabel: 'Cancel',
  });
}

/** The Delete all data button, with a notice while the server has not confirmed a deletion. */
export function DataDeletion(): ReactElement {
  const runtime = useRuntime();
  const isDeletionPending = useStore(
    runtime.alarmStore,
    (state) => state.isDeletionPending,
  );
  const [isDeleting, setIsDeleting] = useState(false);
  const handleError = useErrorHandler(
    "Some alarms couldn't be removed and may still ring. Try again.",
  );

  async function handlePress(): Promise<void> {
    if (!(await confirmDeletion(runtime))) return;

    setIsDeleting(true);
    try {
      await deleteAllData(runtime);
      await syncWithServer(runtime);
      showToast(
        runtime.alarmStore.getState().isDeletionPending
          ? { type: 'info', message: 'Deleted from this phone' }
          : { type: 'success', message: 'All data deleted' },
      );
    } catch (error) {
      handleError(error);
    } finally {
      setIsDeleting(false);
    }
  }

  return (
    <>
      {isDeletionPending && !isDeleting && (
        <ServerRetryNotice
          tone="neutral"
          title="Waiting for the server"
          message="Its copy of your data is deleted once it can be reached. Until then, assistants can't set alarms."
        />
      )}
      <Button
        label="Delete all data"
        variant="destructive"
        isLoading={isDeleting}
        onPress={handlePress}
      />
    </>
  );
}
