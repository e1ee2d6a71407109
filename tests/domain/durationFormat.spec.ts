import { formatCountdown, formatDuration } from '~/domain/durationFormat';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '~/domain/zonedTime';

describe('formatDuration', () => {
  it.each([
    [0, '1 min'],
    [MINUTE_MS + 1, '2 min'],
    [HOUR_MS - 1, '1 h'],
    [16 * HOUR_MS + 10 * MINUTE_MS, '16 h 10 min'],
    [DAY_MS, '1 day'],
    [2 * DAY_MS + 3 * HOUR_MS + 25 * MINUTE_MS, '2 days 3 h'],
  ])('formats %d ms as "%s"', (durationMs, expected) => {
    expect(formatDuration(durationMs)).toBe(expected);
  });
});

describe('formatCountdown', () => {
  it.each([
    [-1000, '0:00'],
    [5999, '0:05'],
    [10 * MINUTE_MS, '10:00'],
  ])('formats %d ms as "%s"', (durationMs, expected) => {
    expect(formatCountdown(durationMs)).toBe(expected);
  });
});
