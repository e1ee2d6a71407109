import { formatShelfCaption } from '~/features/room/shelf/shelfCaption';
import { buildSettings, buildZonedTime } from '~tests/support/builders';

it('returns repeatDays that fit a slot', () => {
  expect(
    formatShelfCaption(
      buildSettings({ repeatDays: [1, 3, 5] }),
      buildZonedTime(),
    ),
  ).toBe('Mon, Wed, Fri');
});

it('returns the next ring day when repeatDays do not fit a slot', () => {
  expect(
    formatShelfCaption(
      buildSettings({ repeatDays: [1, 2, 4, 6] }),
      buildZonedTime(),
    ),
  ).toBe('Tomorrow');
});
