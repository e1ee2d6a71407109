import {
  formatRepeatDays,
  formatSchedule,
  getDisplayLabel,
} from '~/domain/scheduleFormat';
import { buildSettings, buildZonedTime } from '~tests/support/builders';

describe('formatRepeatDays', () => {
  it.each([
    [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
    [[1, 2, 3, 4, 5], 'Mon–Fri'],
    [[0, 5, 6], 'Fri–Sun'],
    [[0, 6], 'Sat, Sun'],
    [[1, 3, 5], 'Mon, Wed, Fri'],
    [[0, 1, 2], 'Mon, Tue, Sun'],
    [[0], 'Sun'],
  ])('formats %j as "%s"', (repeatDays, expected) => {
    expect(formatRepeatDays(repeatDays)).toBe(expected);
  });
});

describe('formatSchedule', () => {
  it('capitalizes the relative day of a one-off alarm', () => {
    expect(formatSchedule(buildSettings(), buildZonedTime())).toBe('Tomorrow');
  });
});

describe('getDisplayLabel', () => {
  it('returns the default of the kind for an empty label', () => {
    expect(getDisplayLabel({ kind: 'leave', label: '' })).toBe('Time to leave');
  });
});
