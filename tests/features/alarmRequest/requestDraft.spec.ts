import {
  appendTime,
  correctDraft,
  createDraftStore,
  type DraftStore,
  parseDraft,
  setDraftText,
} from '~/features/alarmRequest/requestDraft';
import { createFakeClock } from '~dev/fakes/fakeClock';

const now = createFakeClock().getNow();

function buildDraft(text: string) {
  const store = createDraftStore();
  setDraftText(store, text, now);
  return store;
}

function getSettings(store: DraftStore) {
  return parseDraft(store.getState(), now).settings;
}

describe('a request draft', () => {
  it('moves an implicit date and kind with a corrected time', () => {
    const store = buildDraft('7am');

    correctDraft(store, { hour: 19, minute: 0 });

    expect(getSettings(store)).toMatchObject({
      date: '2027-01-13',
      kind: 'headsup',
    });
  });

  it('keeps an explicit date and kind when the time is corrected', () => {
    const store = buildDraft('wake me tomorrow at 7');

    correctDraft(store, { hour: 19, minute: 0 });

    expect(getSettings(store)).toMatchObject({
      date: '2027-01-14',
      kind: 'wake',
    });
  });

  it('keeps a corrected time while the text changes only the day', () => {
    const store = buildDraft('7am');
    correctDraft(store, { hour: 7, minute: 20 });

    setDraftText(store, '7am on Mondays', now);

    expect(getSettings(store)).toMatchObject({ minute: 20, repeatDays: [1] });
  });

  it('drops a corrected time when the text changes the time', () => {
    const store = buildDraft('7am');
    correctDraft(store, { hour: 7, minute: 20, label: 'Swim' });

    setDraftText(store, '8am', now);

    expect(getSettings(store)).toMatchObject({
      hour: 8,
      minute: 0,
      label: 'Swim',
    });
  });

  it('drops every correction when the text is cleared', () => {
    const store = buildDraft('7am');
    correctDraft(store, { kind: 'leave', label: 'Swim' });

    setDraftText(store, '', now);

    expect(store.getState().corrections).toEqual({});
  });

  it('becomes a one-off when the last repeat day is removed', () => {
    const store = buildDraft('Mondays at 7am');

    correctDraft(store, { repeatDays: [] });

    expect(getSettings(store)).toMatchObject({
      date: '2027-01-14',
      repeatDays: [],
    });
  });
});

describe('appendTime', () => {
  it.each([true, false])(
    'yields the picked hour when is24Hour is %s',
    (is24Hour) => {
      const hours = Array.from({ length: 24 }, (_, hour) => hour);

      const parsedHours = hours.map(
        (hour) =>
          getSettings(
            buildDraft(
              appendTime(
                'wake me Friday evening at',
                { hour, minute: 5 },
                is24Hour,
              ),
            ),
          )?.hour,
      );

      expect(parsedHours).toEqual(hours);
    },
  );
});
