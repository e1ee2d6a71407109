import { getCalendars } from 'expo-localization';

import type { Clock } from '~/services/clock';

/** Reads the system settings on every call, because `Date` and `Intl` can keep a previous time zone. */
export function createDeviceClock(): Clock {
  return {
    getNow: () => ({
      instant: Date.now(),
      timeZone: getCalendars()[0].timeZone ?? 'UTC',
    }),
    uses24HourFormat: () => getCalendars()[0].uses24hourClock ?? false,
  };
}
