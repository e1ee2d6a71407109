import { MAX_REQUEST_LENGTH } from '~/domain/parser/parseAlarmRequest';
import { getReason, parseRequest } from '~tests/domain/parser/support';

describe('rejections', () => {
  it.each([
    'set an alarm',
    'tomorrow morning',
    'every Friday for 2 weeks',
    'buy 6 lemons',
    'flight BA 1145',
    'scan pages 14-30',
    '10 minutes ago',
    'read page 12 tomorrow',
    'ring 555-0142',
    'tomorrow for 30 minutes',
  ])('returns no_time: %s', (text) => {
    expect(getReason(text)).toBe('no_time');
  });

  it.each(['26:00', '8:61 am', '14pm'])('returns invalid_time: %s', (text) => {
    expect(getReason(text)).toBe('invalid_time');
  });

  it.each(['September 31 at 9', '13/13 at 9', 'next month at 9'])(
    'returns invalid_date: %s',
    (text) => {
      expect(getReason(text)).toBe('invalid_date');
    },
  );

  it.each(['yesterday at 9', '2020-01-01 at 9'])(
    'returns past_date: %s',
    (text) => {
      expect(getReason(text)).toBe('past_date');
    },
  );

  it.each([
    'at 6 and 6:15',
    '5am, 5:10, 5:20',
    'today and tomorrow at 6pm',
    'at 8 morning and evening',
    'weekdays at 6 and weekends at 9',
  ])('returns multiple_alarms: %s', (text) => {
    expect(getReason(text)).toBe('multiple_alarms');
  });

  it.each([
    'every other Monday at 7',
    'every 2 hours',
    '7am three days a week',
    'monthly at 9am',
    'first Friday of the month at 9',
  ])('returns unsupported_repeat: %s', (text) => {
    expect(getReason(text)).toBe('unsupported_repeat');
  });

  it.each(['7am London time', '9pm PST'])(
    'returns other_time_zone: %s',
    (text) => {
      expect(getReason(text)).toBe('other_time_zone');
    },
  );

  it.each([
    'cancel my 7am alarm',
    'please move my alarm to 8',
    'do I have an alarm at 7',
    "don't wake me at 7",
  ])('returns existing_alarm: %s', (text) => {
    expect(getReason(text)).toBe('existing_alarm');
  });

  it.each([
    'cancel the newspaper at 4pm',
    'send the monthly invoice at 4pm',
    '7pm story time',
  ])('accepts a label that resembles an unsupported request: %s', (text) => {
    expect(getReason(text)).toBeNull();
  });

  it('returns too_long above MAX_REQUEST_LENGTH', () => {
    expect(getReason('7am'.padEnd(MAX_REQUEST_LENGTH))).toBeNull();
    expect(getReason('7am'.padEnd(MAX_REQUEST_LENGTH + 1))).toBe('too_long');
  });

  it('returns too_long above 32 numbers and day names', () => {
    expect(getReason('7am '.repeat(32))).toBeNull();
    expect(getReason('7am '.repeat(33))).toBe('too_long');
  });

  it('proposes nothing for a rejected request', () => {
    expect(parseRequest('every other Monday at 7')).toBeNull();
  });
});
