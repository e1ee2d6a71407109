import * as fc from 'fast-check';

import { normalizeLabel } from '~/domain/alarm';
import { parseAlarmRequest } from '~/domain/parser/parseAlarmRequest';
import { splitWords } from '~/domain/parser/tokens/vocabulary';
import { ALL_DAYS } from '~/domain/schedule';
import { formatTime } from '~/domain/timeFormat';

fc.configureGlobal({ seed: 20270608, numRuns: 1500 });

const WORDS = splitWords(`
  at in on for to past before after from until every except not no and or next
  this the a half quarter am pm oclock noon midnight today tonight tomorrow
  yesterday morning night monday fridays sun weekdays weekend weekly daily feb
  may 29th 31st minutes hours seconds days week month years twenty oh hundred
  wake leave nap alarm gym 7:30 12:00 24:00 0:00 2.5 1/2 2/29 9999-12-31 MWF
  999999999999 constructor - , " 🎺`);

const nowArbitrary = fc.date({
  min: new Date(2024, 0),
  max: new Date(2040, 0),
  noInvalidDate: true,
});
const timeArbitrary = fc.record({ hour: fc.nat(23), minute: fc.nat(59) });
const requestArbitrary = fc
  .array(
    fc.oneof(
      { arbitrary: fc.constantFrom(...WORDS), weight: 4 },
      { arbitrary: fc.nat(32).map(String), weight: 1 },
    ),
    { maxLength: 9 },
  )
  .map((words) => words.join(' '));

describe('parseAlarmRequest', () => {
  it('never throws', () => {
    const textArbitrary = fc.oneof(
      requestArbitrary,
      fc.string({ unit: 'binary' }),
      fc.string({ maxLength: 600, size: 'max' }),
    );
    fc.assert(
      fc.property(textArbitrary, nowArbitrary, (text, now) => {
        expect(() => parseAlarmRequest(text, now)).not.toThrow();
      }),
    );
  });

  it('proposes only valid settings', () => {
    fc.assert(
      fc.property(requestArbitrary, nowArbitrary, (text, now) => {
        const proposal = parseAlarmRequest(text, now);
        fc.pre(proposal !== null);
        const { date, repeatDays, label } = proposal;

        expect(formatTime(proposal, true)).toMatch(/^([01]\d|2[0-3]):[0-5]\d$/);
        expect(repeatDays).toEqual(
          ALL_DAYS.filter((day) => repeatDays.includes(day)),
        );
        expect(date === null).toBe(repeatDays.length > 0);
        expect(label).toBe(normalizeLabel(label));
      }),
    );
  });

  it('never proposes a past time', () => {
    fc.assert(
      fc.property(requestArbitrary, nowArbitrary, (text, now) => {
        const proposal = parseAlarmRequest(text, now);
        fc.pre(proposal !== null && proposal.date !== null);

        const ringTime = new Date(
          `${proposal.date}T${formatTime(proposal, true)}`,
        );
        expect(ringTime.getTime()).toBeGreaterThan(now.getTime());
      }),
    );
  });

  it('reads back every 12-hour time that the app displays', () => {
    fc.assert(
      fc.property(timeArbitrary, nowArbitrary, (time, now) => {
        expect(parseAlarmRequest(formatTime(time, false), now)).toMatchObject(
          time,
        );
      }),
    );
  });
});
