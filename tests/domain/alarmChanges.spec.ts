import { applyChanges } from '~/domain/alarmChanges';
import { buildSettings, buildZonedTime } from '~tests/support/builders';

const now = buildZonedTime('2027-01-13T14:20:00-05:00');
const pastOneOff = buildSettings({ date: '2027-01-10' });
const repeating = buildSettings({ repeatDays: [1] });

it('clears the date when repeat days are added', () => {
  expect(
    applyChanges(buildSettings(), { repeatDays: [1] }, now).date,
  ).toBeNull();
});

it('sorts repeat days and removes duplicates', () => {
  expect(
    applyChanges(repeating, { repeatDays: [5, 0, 5] }, now).repeatDays,
  ).toEqual([0, 5]);
});

it('clears the repeat days when a date is given', () => {
  expect(applyChanges(repeating, { date: '2027-02-01' }, now)).toMatchObject({
    date: '2027-02-01',
    repeatDays: [],
  });
});

it('uses the next occurrence when the last repeat day is removed', () => {
  expect(applyChanges(repeating, { repeatDays: [] }, now).date).toBe(
    '2027-01-14',
  );
});

it('keeps a future date when only the time changes', () => {
  const settings = buildSettings({ date: '2027-01-20' });

  expect(applyChanges(settings, { hour: 20 }, now).date).toBe('2027-01-20');
});

it('moves a past one-off to its next occurrence when it is turned on', () => {
  expect(applyChanges(pastOneOff, { enabled: true }, now).date).toBe(
    '2027-01-14',
  );
});

it('does not move a past one-off when only its label changes', () => {
  expect(applyChanges(pastOneOff, { label: 'Gym' }, now).date).toBe(
    '2027-01-10',
  );
});

it('does not move an explicit past date', () => {
  expect(
    applyChanges(buildSettings(), { date: '2027-01-01', hour: 7 }, now).date,
  ).toBe('2027-01-01');
});
