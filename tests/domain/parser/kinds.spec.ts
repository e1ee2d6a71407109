import { parseRequest } from '~tests/domain/parser/support';

describe('kinds', () => {
  it.each([
    ['10:59 am', 'wake'],
    ['11 am', 'headsup'],
    ['wake me at 1pm', 'wake'],
    ['40 minute nap', 'wake'],
    ['wake me at 6 to go running', 'wake'],
    ['leave at 7am', 'leave'],
    ['go to the bank at 4', 'leave'],
    ['heading out in 20', 'leave'],
    ['alarm to go off at 4pm', 'headsup'],
    ['book sick leave at 4pm', 'headsup'],
  ])('infers the kind: %s', (text, expectedKind) => {
    expect(parseRequest(text)?.kind).toEqual(expectedKind);
  });
});
