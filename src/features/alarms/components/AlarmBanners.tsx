import type { ReactElement } from 'react';

import { ConnectionBanner } from '~/features/alarms/components/ConnectionBanner';
import { FullScreenBanner } from '~/features/alarms/components/FullScreenBanner';
import { PermissionBanner } from '~/features/alarms/components/PermissionBanner';
import { SnoozeBanner } from '~/features/alarms/components/SnoozeBanner';
import { UnreadableAlarmsBanner } from '~/features/alarms/components/UnreadableAlarmsBanner';
import { useAlarms } from '~/features/alarms/useAlarms';

/** The banners above the room and the list. Each renders only while it applies. */
export function AlarmBanners(): ReactElement {
  const alarms = useAlarms();
  return (
    <>
      <PermissionBanner />
      <FullScreenBanner />
      {alarms.map((alarm) => (
        <SnoozeBanner key={alarm.id} alarm={alarm} />
      ))}
      <UnreadableAlarmsBanner />
      <ConnectionBanner />
    </>
  );
}
