import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Notice } from '~/components/Notice';
import { countActiveAlarms, PRO_ALARM_LIMIT } from '~/domain/limit';
import { useSheetNavigation } from '~/features/alarmRequest/useSheetNavigation';
import { useAlarms } from '~/features/alarms/useAlarms';
import { useRuntime } from '~/hooks/useRuntime';

export function LimitNotice(): ReactElement {
  const { isPro, limit } = useStore(
    useRuntime().settingsStore,
    (state) => state.entitlement,
  );
  // Positive after a subscription has lapsed.
  const excessCount = countActiveAlarms(useAlarms()) - limit;
  const openScreen = useSheetNavigation();

  const turnOffAction = {
    label: excessCount > 0 ? `Turn ${excessCount + 1} off` : 'Turn one off',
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
