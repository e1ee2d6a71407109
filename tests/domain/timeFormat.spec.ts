import { formatTime } from '~/domain/timeFormat';

it.each([
  [0, 5, false, '12:05 AM'],
  [12, 0, false, '12:00 PM'],
  [18, 30, false, '6:30 PM'],
  [6, 30, true, '06:30'],
])(
  'formats hour %i, minute %i with is24Hour %s as %s',
  (hour, minute, is24Hour, expected) => {
    expect(formatTime({ hour, minute }, is24Hour)).toBe(expected);
  },
);
