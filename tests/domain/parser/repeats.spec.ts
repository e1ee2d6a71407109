import { parseRequest } from '~tests/domain/parser/support';

describe('repeats', () => {
  it.each([
    ['each morning at 8', [0, 1, 2, 3, 4, 5, 6]],
    ['8am dialy', [0, 1, 2, 3, 4, 5, 6]],
    ['8am for the next 4 days', [0, 1, 2, 3, 4, 5, 6]],
    ['week days at 8', [1, 2, 3, 4, 5]],
    ['weekends at 8', [0, 6]],
    ['8am five days a week', [1, 2, 3, 4, 5]],
    ['school mornings at 8', [1, 2, 3, 4, 5]],
    ['8am on all days', [0, 1, 2, 3, 4, 5, 6]],
    ['Fridays at 8', [5]],
    ['ever Friday at 8', [5]],
    ['weekly on Thursday at 8', [4]],
    ['every week at 8am', [3]],
    ['Mon, Tue & Sat at 8', [1, 2, 6]],
    ['mon-wed-fri at 8', [1, 3, 5]],
    ['Tue–Thu at 8', [2, 3, 4]],
    ['Saturday through Monday at 8', [0, 1, 6]],
    ['MWF 8am', [1, 3, 5]],
    ['Mo-We 8am', [1, 2, 3]],
    ['book weekend hotel at 4', []],
    ['T/Th 8am', [2, 4]],
    ['every Friday night at 1', [6]],
    ['a non-repeating alarm at 8am', []],
    ['weekly report tomorrow at 4', []],
  ])('reads repeat days: %s', (text, expectedDays) => {
    expect(parseRequest(text)?.repeatDays).toEqual(expectedDays);
  });

  it.each([
    ['every day but Monday at 8', [0, 2, 3, 4, 5, 6]],
    ['weekdays except Tue and Wed at 8', [1, 4, 5]],
    ['daily at 8, not on weekends', [1, 2, 3, 4, 5]],
    ['8am except Saturdays', [0, 1, 2, 3, 4, 5]],
    ['8am weekdays save Friday', [1, 2, 3, 4]],
    ['8am weekdays, no Mondays', [2, 3, 4, 5]],
    ['daily at 8 w/o Sundays', [1, 2, 3, 4, 5, 6]],
  ])('subtracts exceptions: %s', (text, expectedDays) => {
    expect(parseRequest(text)?.repeatDays).toEqual(expectedDays);
  });

  it.each([
    ['Mondays at 8', []],
    ['Mondays at 8 for three weeks', ['end']],
    ['every day at 8 until July 4', ['end']],
    ['this weekend at 8', ['end']],
    ['every day at 8 starting Friday', ['start']],
  ])('reports the bounds that it ignores: %s', (text, expectedBounds) => {
    expect(parseRequest(text)?.ignoredRepeatBounds).toEqual(expectedBounds);
  });
});
