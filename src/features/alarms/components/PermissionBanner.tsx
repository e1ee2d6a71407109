import type { ReactElement } from 'react';

import { Banner } from '~/components/Banner';
import { useAlarmPermission } from '~/features/alarms/useAlarmPermission';

export function PermissionBanner(): ReactElement | null {
  const { permission, requestPermission, openSettings } = useAlarmPermission();
  if (permission === null || permission === 'granted') return null;

  // iOS lists the permission in Settings only after the app has prompted for it.
  const action =
    permission === 'denied'
      ? { label: 'Open Settings', onPress: openSettings }
      : { label: 'Allow alarms', onPress: requestPermission };

  return (
    <Banner
      tone="error"
      icon="notifications-off"
      title="Alarms are off for this app"
      action={action}
    />
  );
}
