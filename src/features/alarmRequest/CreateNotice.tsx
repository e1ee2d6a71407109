import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Notice } from '~/components/Notice';
import { PRO_ALARM_LIMIT } from '~/domain/limit';
import type { DraftStore } from '~/features/alarmRequest/requestDraft';
import { useCreateBlocker } from '~/features/alarmRequest/useCreateBlocker';
import { useSheetNavigation } from '~/features/alarmRequest/useSheetNavigation';
import { useAlarmPermission } from '~/features/alarms/useAlarmPermission';
import { useRuntime } from '~/hooks/useRuntime';

/** Says why Create is unavailable or has failed. */
export function CreateNotice({
  draftStore,
}: {
  draftStore: DraftStore;
}): ReactElement | null {
  const { settingsStore } = useRuntime();
  const { openSettings } = useAlarmPermission();
  const { isPro, limit } = useStore(
    settingsStore,
    (state) => state.entitlement,
  );
  const hasFailed = useStore(
    draftStore,
    (draft) => draft.submission === 'failed',
  );
  const blocker = useCreateBlocker(draftStore);
  const openScreen = useSheetNavigation();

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

  if (blocker === 'limit_reached') {
    const turnOffAction = {
      label: 'Turn one off',
      onPress: () => openScreen('Alarms'),
    };
    const upgradeAction = {
      label: 'Upgrade',
      onPress: () => openScreen('Upgrade'),
    };
    return (
      <Notice
        tone="warning"
        title={`You've reached your limit of ${limit} alarms`}
        message={
          isPro
            ? 'Your request will wait here while you make room.'
            : `Make room, or upgrade to ${PRO_ALARM_LIMIT}. Your request will wait here.`
        }
        actions={isPro ? [turnOffAction] : [turnOffAction, upgradeAction]}
      />
    );
  }

  return hasFailed ? (
    <Notice
      tone="error"
      title="The phone couldn't set this alarm"
      message="It won't ring. Try again, or set it in your Clock app."
    />
  ) : null;
}
