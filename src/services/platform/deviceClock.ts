import { getCalendars } from 'expo-localization';

import type { Clock } from '~/services/clock';

/** Android can report a fixed offset, such as `GMT+08:00`. Its IANA name has the opposite sign. */
function toIanaTimeZone(timeZone: string): string {
  const [, sign, hours] = /^GMT([+-])(\d\d):00$/.exec(timeZone) ?? [];
  return sign ? `Etc/GMT${sign === '+' ? '-' : '+'}${Number(hours)}` : timeZone;
}

/** Reads the system settings on every call, because `Date` and `Intl` can keep a previous time zone. */
export function createDeviceClock(): Clock {
  return {
    getNow: () => ({
      instant: Date.now(),
      timeZone: toIanaTimeZone(getCalendars()[0].timeZone ?? 'UTC'),
    }),
    uses24HourFormat: () => getCalendars()[0].uses24hourClock ?? false,
  };
}
