import { MINUTE_MS } from '~/domain/zonedTime';
import { listUpcomingRings } from '~/features/home/upcomingRings';
import { buildAlarm, buildZonedTime } from '~tests/support/builders';

const now = buildZonedTime();

describe('listUpcomingRings', () => {
  it('sorts by ring time', () => {
    const alarms = [buildAlarm({ hour: 9 }), buildAlarm({ hour: 7 })];

    expect(listUpcomingRings(alarms, [], now)).toMatchObject([
      { ringTime: Date.parse('2027-01-14T07:30:00-05:00') },
      { ringTime: Date.parse('2027-01-14T09:30:00-05:00') },
    ]);
  });

  it.each(['failed', 'cancelled'] as const)('omits a %s alarm', (status) => {
    expect(listUpcomingRings([buildAlarm({ status })], [], now)).toEqual([]);
  });

  it('uses the minute of snoozedUntil as the ring time of a snoozed alarm', () => {
    const alarm = buildAlarm({ systemAlarmId: 'snoozed' });
    const expectedRingTime = now.instant + 9 * MINUTE_MS;
    const snoozedUntil = expectedRingTime + 30_000;
    const systemAlarm = { id: 'snoozed', ringingSince: null, snoozedUntil };

    expect(listUpcomingRings([alarm], [systemAlarm], now)).toEqual([
      { alarm, ringTime: expectedRingTime },
    ]);
  });
});
