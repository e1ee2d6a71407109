import { toWallTime } from '~/domain/zonedTime';

const { DateTimeFormat } = Intl;

function forceHourCycle(hourCycle: 'h12' | 'h24') {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) =>
        new DateTimeFormat(locale, { ...options, hourCycle }),
    );
}

afterEach(() => {
  jest.restoreAllMocks();
});

// Each test has its own time zone, because formatters are memoized by zone.
describe('toWallTime on Hermes', () => {
  it('keeps the date when midnight is formatted as hour 24', () => {
    forceHourCycle('h24');

    const wallTime = toWallTime({
      instant: Date.parse('2027-01-14T00:30:00+01:00'),
      timeZone: 'Europe/Berlin',
    });

    expect(wallTime).toEqual({ date: '2027-01-14', hour: 0, minute: 30 });
  });

  it('reads an hour that is formatted with a day period', () => {
    forceHourCycle('h12');

    const wallTime = toWallTime({
      instant: Date.parse('2027-01-14T18:30:00+09:00'),
      timeZone: 'Asia/Tokyo',
    });

    expect(wallTime).toEqual({ date: '2027-01-14', hour: 18, minute: 30 });
  });
});
