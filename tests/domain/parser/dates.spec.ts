import { parseDateTime, parseRequest } from '~tests/domain/parser/support';

describe('one-off dates', () => {
  it.each([
    ['4pm', '2027-06-08'],
    ['4pm like yesterday', '2027-06-08'],
    ['3:10pm', '2027-06-09'],
    ['today at 9am', '2027-06-09'],
    ['tommorow 4pm', '2027-06-09'],
    ['4pmtomorrow', '2027-06-09'],
    ['this time tomorrow', '2027-06-09'],
    ['the day after tomorrow at 4', '2027-06-10'],
    ['in 4 days at 9am', '2027-06-12'],
    ['tomorrow week at 9', '2027-06-16'],
    ['a week from Thursday at 9', '2027-06-17'],
  ])('reads a relative day: %s', (text, expectedDate) => {
    expect(parseRequest(text)?.date).toEqual(expectedDate);
  });

  it.each([
    ['Tuesday 6pm', '2027-06-08'],
    ['Tuesday 6am', '2027-06-15'],
    ["set Thursday's alarm for 9", '2027-06-10'],
    ['Sunday this weekend at 9', '2027-06-13'],
    ['thrusday at 9', '2027-06-10'],
    ['Friday next week at 9', '2027-06-18'],
    ['Thursday, no, Saturday at 9', '2027-06-12'],
    ['Friday night at 1', '2027-06-12'],
    ['Friday at midnight', '2027-06-12'],
    ['the offer ends Sunday 9pm', '2027-06-13'],
    ["alarm for Friday's exam at 8am", '2027-06-11'],
  ])('reads a weekday: %s', (text, expectedDate) => {
    expect(parseRequest(text)?.date).toEqual(expectedDate);
  });

  it.each([
    ['July 2nd at 9', '2027-07-02'],
    ['the twenty third of August at 9', '2027-08-23'],
    ['14 Sept 9am', '2027-09-14'],
    ['Mar 3, 2029 at 9', '2029-03-03'],
    ['2027-11-05 09:00', '2027-11-05'],
    ['7/19 at 9', '2027-07-19'],
    ['19/7 at 9', '2027-07-19'],
    ['19.07.2027 at 9', '2027-07-19'],
    ['on the 3rd at 9', '2027-07-03'],
    ['the 31st at 9', '2027-07-31'],
    ['May 1 at 9', '2028-05-01'],
    ['July 1 next year at 9', '2028-07-01'],
    ['9am at the end of the month', '2027-06-30'],
    ['Feb 29 at 9', '2028-02-29'],
    ['Christmas morning at 7', '2027-12-25'],
  ])('reads a calendar date: %s', (text, expectedDate) => {
    expect(parseRequest(text)?.date).toEqual(expectedDate);
  });

  it.each([
    ['2027-06-09T00:30', 'tomorrow at 7', '2027-06-09 07:00'],
    ['2027-06-09T00:30', 'tomorrow at 2pm', '2027-06-10 14:00'],
    ['2027-06-09T03:00', 'tomorrow at 2am', '2027-06-10 02:00'],
    ['2027-06-09T04:00', 'tomorrow at 7', '2027-06-10 07:00'],
  ])('at %s reads "%s" as %s', (now, text, expectedDateTime) => {
    expect(parseDateTime(text, now)).toBe(expectedDateTime);
  });
});
