import type { ReactElement } from 'react';

import { WindowOverlay } from '~/components/WindowOverlay';
import { useRingingAlarm } from '~/features/ringing/useRingingAlarm';
import { RingingScreen } from '~/screens/RingingScreen';

/** Not a route, because an open bottom sheet is drawn above every route. */
export function RingingOverlay(): ReactElement | null {
  const ringingAlarm = useRingingAlarm();
  if (!ringingAlarm) return null;

  return (
    <WindowOverlay>
      <RingingScreen />
    </WindowOverlay>
  );
}
