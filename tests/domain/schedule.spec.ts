import { getNextRingTime, sortByNextRingTime } from '~/domain/schedule';
import { buildAlarm, buildZonedTime } from '~tests/support/builders';

import testVectors from '../../test-vectors/next-ring.json';

describe('getNextRingTime', () => {
  it.each(testVectors)('$name', ({ now, timeZone, expected, ...schedule }) => {
    const ringTime = getNextRingTime(schedule, buildZonedTime(now, timeZone));

    expect(ringTime).toBe(expected === null ? null : Date.parse(expected));
  });
});

describe('sortByNextRingTime', () => {
  it('orders active alarms by their next ring, not by time of day', () => {
    const tomorrowMorning = buildAlarm({ hour: 6, date: '2027-01-14' });
    const thisEvening = buildAlarm({ hour: 21, repeatDays: [3] });

    const alarms = sortByNextRingTime(
      [tomorrowMorning, thisEvening],
      buildZonedTime(),
    );

    expect(alarms).toEqual([thisEvening, tomorrowMorning]);
  });

  it('puts inactive alarms last', () => {
    const failedAlarm = buildAlarm({ hour: 5, status: 'failed' });
    const setAlarm = buildAlarm({ hour: 9 });

    const alarms = sortByNextRingTime(
      [failedAlarm, setAlarm],
      buildZonedTime(),
    );

    expect(alarms).toEqual([setAlarm, failedAlarm]);
  });
});
