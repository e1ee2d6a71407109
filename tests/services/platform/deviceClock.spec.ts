import { getCalendars } from 'expo-localization';

import { createDeviceClock } from '~/services/platform/deviceClock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

it('returns the new time zone after the system changes it', () => {
  getCalendars.mockReturnValue([{ timeZone: 'Europe/London' }]);
  const clock = createDeviceClock();
  clock.getNow();

  getCalendars.mockReturnValue([{ timeZone: 'Asia/Tokyo' }]);

  expect(clock.getNow().timeZone).toBe('Asia/Tokyo');
});

it.each([
  ['GMT+08:00', 'Etc/GMT-8'],
  ['GMT-05:00', 'Etc/GMT+5'],
])('names the fixed offset %s as %s', (timeZone, expectedTimeZone) => {
  getCalendars.mockReturnValue([{ timeZone }]);

  expect(createDeviceClock().getNow().timeZone).toBe(expectedTimeZone);
});
