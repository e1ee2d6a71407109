import { parseRequest } from '~tests/domain/parser/support';

describe('alternative readings', () => {
  it('offers the other half of the day with its own next occurrence', () => {
    expect(parseRequest('at 9')?.alternatives).toEqual([
      {
        field: 'meridiem',
        schedule: { hour: 9, minute: 0, date: '2027-06-09', repeatDays: [] },
      },
    ]);
  });

  it.each([
    ['next Friday 9am', '2027-06-08T15:10', '2027-06-11', '2027-06-18'],
    ['tomorrow 9am', '2027-06-09T00:30', '2027-06-09', '2027-06-10'],
    ['7/8 9am', '2027-06-08T15:10', '2027-07-08', '2027-08-07'],
  ])('offers the other date of "%s" at %s', (text, now, date, otherDate) => {
    expect(parseRequest(text, now)).toMatchObject({
      date,
      alternatives: [{ field: 'day', schedule: { date: otherDate } }],
    });
  });

  it.each(['9pm', 'tomorrow morning at 9', 'in 9 minutes'])(
    'offers none for an unambiguous request: %s',
    (text) => {
      expect(parseRequest(text)?.alternatives).toEqual([]);
    },
  );
});
