import {
  formatDateTime,
  formatDay,
  formatMonthDay,
  formatTimeAgo,
} from '~/domain/dateFormat';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '~/domain/zonedTime';
import { buildZonedTime } from '~tests/support/builders';

const now = buildZonedTime('2027-01-13T14:20:00-05:00');

describe('formatDay', () => {
  it.each([
    ['2027-01-12', 'yesterday'],
    ['2027-01-13', 'today'],
    ['2027-01-14', 'tomorrow'],
    ['2027-01-15', 'Fri, Jan 15'],
    ['2028-01-15', 'Sat, Jan 15, 2028'],
  ])('formats %s as "%s"', (date, expected) => {
    expect(formatDay(date, now)).toBe(expected);
  });

  it('uses the date in the device time zone when it differs from the UTC date', () => {
    const lateEvening = buildZonedTime('2027-01-13T23:30:00-05:00');

    expect(formatDay('2027-01-14', lateEvening)).toBe('tomorrow');
  });
});

describe('formatMonthDay', () => {
  it('appends the year of an instant in another year', () => {
    expect(formatMonthDay(now.instant - 14 * DAY_MS, now)).toBe('Dec 30, 2026');
  });
});

describe('formatDateTime', () => {
  it.each([
    [false, 'Today at 2:20 PM'],
    [true, 'Today at 14:20'],
  ])('with is24Hour %s returns "%s"', (is24Hour, expected) => {
    expect(formatDateTime(now.instant, now, is24Hour)).toBe(expected);
  });
});

describe('formatTimeAgo', () => {
  it.each([
    [-30_000, 'just now'],
    [MINUTE_MS - 1, 'just now'],
    [MINUTE_MS, '1 minute ago'],
    [HOUR_MS - 1, '59 minutes ago'],
    [3 * HOUR_MS, '3 hours ago'],
    [DAY_MS, 'yesterday'],
    [9 * DAY_MS, 'Jan 4'],
  ])('formats %d elapsed ms as "%s"', (elapsedMs, expected) => {
    expect(formatTimeAgo(now.instant - elapsedMs, now)).toBe(expected);
  });
});
