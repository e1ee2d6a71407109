import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Notice } from '~/components/Notice';
import { LimitNotice } from '~/features/alarmRequest/LimitNotice';
import type { DraftStore } from '~/features/alarmRequest/requestDraft';
import { useCreateBlocker } from '~/features/alarmRequest/useCreateBlocker';
import { useAlarmPermission } from '~/features/alarms/useAlarmPermission';

/** Says why Create is unavailable or has failed. */
export function CreateNotice({
  draftStore,
}: {
  draftStore: DraftStore;
}): ReactElement | null {
  const { openSettings } = useAlarmPermission();
  const hasFailed = useStore(
    draftStore,
    (draft) => draft.submission === 'failed',
  );
  const blocker = useCreateBlocker(draftStore);

  if (blocker === 'permission_denied') {
    return (
      <Notice
        tone="error"
        title="Alarms are off for this app"
        message="Allow them in Settings, then come back to create this one."
        actions={[{ label: 'Open Settings', onPress: openSettings }]}
      />
    );
  }

  if (blocker === 'limit_reached') return <LimitNotice />;

  return hasFailed ? (
    <Notice
      tone="error"
      title="The phone couldn't set this alarm"
      message="It won't ring. Try again, or set it in your Clock app."
    />
  ) : null;
}
