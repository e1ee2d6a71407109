import { parseDateTime } from '~tests/domain/parser/support';

describe('remarks beside the request', () => {
  it.each([
    ['I must leave at 8 so wake me at 6:40', '2027-06-09 06:40'],
    ['the show is in 3 hours, alarm at 5pm', '2027-06-08 17:00'],
    ['I drove 5 hours, set an alarm for 40 minutes', '2027-06-08 15:50'],
  ])('prefers the time of the request: %s', (text, expectedDateTime) => {
    expect(parseDateTime(text)).toBe(expectedDateTime);
  });

  it.each([
    ['I dread Fridays, wake me at 8 tomorrow', '2027-06-09 08:00'],
    ['quiz tomorrow, remind me at 9 tonight', '2027-06-08 21:00'],
    ['alarm at 5am, I overslept yesterday', '2027-06-09 05:00'],
    ['remind me at 6pm that I travel on Friday', '2027-06-08 18:00'],
  ])('prefers the day of the request: %s', (text, expectedDateTime) => {
    expect(parseDateTime(text)).toBe(expectedDateTime);
  });

  it.each([
    ['I fly on Friday so wake me at 5', '2027-06-11 05:00'],
    ['we sail in the morning, set an alarm for 4', '2027-06-09 04:00'],
    ['my class is at 7pm, set an alarm', '2027-06-08 19:00'],
    ['I must get up tonight, alarm at 10', '2027-06-08 22:00'],
  ])(
    'supplies the part that the request omits: %s',
    (text, expectedDateTime) => {
      expect(parseDateTime(text)).toBe(expectedDateTime);
    },
  );

  it.each([
    ['good evening, set an alarm for 8 tomorrow', '2027-06-09 08:00'],
    ["we're out tonight so wake me at 9", '2027-06-09 09:00'],
    ['wake me at 6 for the afternoon ferry', '2027-06-09 06:00'],
    ['at 4 buy crisps for games night', '2027-06-08 16:00'],
    ['at 9 tomorrow book seats for Friday night', '2027-06-09 09:00'],
  ])(
    'ignores a period that describes something else: %s',
    (text, expectedDateTime) => {
      expect(parseDateTime(text)).toBe(expectedDateTime);
    },
  );
});
