import { useEffect, useState } from 'react';

import type { Alarm } from '~/domain/alarm';

export const NEW_ALARM_DURATION_MS = 1800;

/** Returns the ids that joined `alarms` after mount, until the list is stable for `NEW_ALARM_DURATION_MS`. */
export function useNewAlarmIds(alarms: Alarm[]): string[] {
  const [previousAlarms, setPreviousAlarms] = useState(alarms);

  useEffect(() => {
    if (alarms === previousAlarms) return;
    const timer = setTimeout(
      () => setPreviousAlarms(alarms),
      NEW_ALARM_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [alarms, previousAlarms]);

  const previousIds = previousAlarms.map(({ id }) => id);
  return alarms.map(({ id }) => id).filter((id) => !previousIds.includes(id));
}
