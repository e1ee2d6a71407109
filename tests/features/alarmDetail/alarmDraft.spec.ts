import {
  buildDraft,
  getChangedFields,
} from '~/features/alarmDetail/alarmDraft';
import { buildAlarm, buildZonedTime } from '~tests/support/builders';

describe('getChangedFields', () => {
  it('omits edits that equal the stored values', () => {
    const alarm = buildAlarm({ repeatDays: [1, 2], label: 'Gym' });

    const changes = getChangedFields(alarm, {
      repeatDays: [1, 2],
      label: ' Gym ',
      enabled: true,
    });

    expect(changes).toEqual({});
  });

  it('returns the whole time when only the minute differs', () => {
    expect(getChangedFields(buildAlarm(), { hour: 6, minute: 45 })).toEqual({
      hour: 6,
      minute: 45,
    });
  });

  it('omits an edited date once the alarm repeats', () => {
    const changes = getChangedFields(buildAlarm(), {
      date: '2027-01-20',
      repeatDays: [1],
    });

    expect(changes).toEqual({ repeatDays: [1] });
  });
});

describe('buildDraft', () => {
  it('uses the next occurrence as the date after the last repeat day is removed', () => {
    const draft = buildDraft(
      buildAlarm({ repeatDays: [1] }),
      { repeatDays: [] },
      buildZonedTime(),
    );

    expect(draft.date).toBe('2027-01-14');
  });

  it('keeps the trailing space of a label that is being typed', () => {
    expect(
      buildDraft(buildAlarm(), { label: 'Gym ' }, buildZonedTime()).label,
    ).toBe('Gym ');
  });
});
