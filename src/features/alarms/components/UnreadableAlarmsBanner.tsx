import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '~/components/Banner';
import { discardUnreadableAlarms } from '~/features/alarms/reconcileAlarms';
import { STORAGE_FAILURE_TEXT, useErrorHandler } from '~/hooks/useErrorHandler';
import { useRuntime } from '~/hooks/useRuntime';

export function UnreadableAlarmsBanner(): ReactElement | null {
  const runtime = useRuntime();
  const handleError = useErrorHandler(STORAGE_FAILURE_TEXT);
  const hasUnreadableAlarms = useStore(
    runtime.alarmStore,
    (state) => state.hasUnreadableAlarms,
  );
  if (!hasUnreadableAlarms) return null;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await runtime.services.dialog.confirm({
      title: 'Remove the unreadable alarms?',
      message:
        "They won't ring any more, so first set the ones you need again. The alarms you can see in Bellwren stay.",
      confirmLabel: 'Remove',
      cancelLabel: 'Keep them',
    });
    if (isConfirmed) await discardUnreadableAlarms(runtime);
  }

  return (
    <Banner
      tone="warning"
      icon="warning"
      title="Some alarms can't be read"
      message="They aren't shown, but may still ring."
      action={{
        label: 'Remove',
        onPress: () => confirmRemoval().catch(handleError),
      }}
    />
  );
}
