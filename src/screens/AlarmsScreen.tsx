import type { ReactElement } from 'react';

import { AlarmList } from '~/features/alarms/components/AlarmList';
import { RequestFooter } from '~/features/alarms/components/RequestFooter';

export function AlarmsScreen(): ReactElement {
  return (
    <>
      <AlarmList />
      <RequestFooter />
    </>
  );
}
