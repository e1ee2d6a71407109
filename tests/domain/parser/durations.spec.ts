import { parseDateTime } from '~tests/domain/parser/support';

describe('durations', () => {
  it.each([
    ['in 25 mins', '2027-06-08 15:35'],
    ['timer for three hours', '2027-06-08 18:10'],
    ['half an hour from now', '2027-06-08 15:40'],
    ['in an hour and a half', '2027-06-08 16:40'],
    ['in three quarters of an hour', '2027-06-08 15:55'],
    ['in a couple of hours', '2027-06-08 17:10'],
    ['in 2h05m', '2027-06-08 17:15'],
    ['in 1h20', '2027-06-08 16:30'],
    ['in 1.25 hours', '2027-06-08 16:25'],
    ['in one point five hours', '2027-06-08 16:40'],
    ['in a hundred and ten minutes', '2027-06-08 17:00'],
    ['rice in 18', '2027-06-08 15:28'],
    ['2 hours ahead', '2027-06-08 17:10'],
    ['in like 8', '2027-06-08 15:18'],
    ['in 1¼ hours', '2027-06-08 16:25'],
    ['in ¾ hour', '2027-06-08 15:55'],
    ['in 20-25 minutes', '2027-06-08 15:30'],
    ['in 10 hours', '2027-06-09 01:10'],
    ['in 5 minutes, no, 8', '2027-06-08 15:18'],
    ['roast at 400 for 50 minutes', '2027-06-08 16:00'],
    ['in 10 minutes take a 5 minute break', '2027-06-08 15:20'],
  ])('counts a delay from now: %s', (text, expectedDateTime) => {
    expect(parseDateTime(text)).toEqual(expectedDateTime);
  });

  it.each([
    ['25 minutes before my 5pm class', '2027-06-08 16:35'],
    ['train at 9 tomorrow, remind me an hour early', '2027-06-09 08:00'],
    ['2 hours before 1am on Friday', '2027-06-10 23:00'],
    ['an hour after 6pm', '2027-06-08 19:00'],
  ])('offsets another time: %s', (text, expectedDateTime) => {
    expect(parseDateTime(text)).toEqual(expectedDateTime);
  });

  it.each([
    ['alarm at 7am, an hour before my exam', '2027-06-09 07:00'],
    ['wake me 20 minutes early at 5', '2027-06-09 05:00'],
    ['wake me at 8, an hour later than usual', '2027-06-09 08:00'],
  ])(
    'ignores an offset that the time already includes: %s',
    (text, expectedDateTime) => {
      expect(parseDateTime(text)).toEqual(expectedDateTime);
    },
  );

  it('rounds a delay up to a whole minute', () => {
    expect(parseDateTime('in 1 minute', '2027-06-08T15:10:45')).toBe(
      '2027-06-08 15:12',
    );
  });
});
