export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export function splitWords(words: string): string[] {
  return words.trim().split(/\s+/);
}

export function createWordSet(words: string): Set<string> {
  return new Set(splitWords(words));
}

export const WEEKDAY_NAMES = splitWords(
  'sunday monday tuesday wednesday thursday friday saturday',
);

export const MONTH_NAMES = splitWords(`
  january february march april may june july august september october
  november december`);

export const UNIT_MINUTES = new Map([
  ['sec', 1 / 60],
  ['minute', 1],
  ['hour', MINUTES_PER_HOUR],
  ['day', MINUTES_PER_DAY],
  ['week', 7 * MINUTES_PER_DAY],
  ['fortnight', 14 * MINUTES_PER_DAY],
  ['month', 30 * MINUTES_PER_DAY],
  ['year', 365 * MINUTES_PER_DAY],
]);

export const TIME_SUFFIXES = createWordSet('am pm oclock');
export const RANGE_PREPOSITIONS = createWordSet('from between');
export const RANGE_WORDS = createWordSet('to until through');
export const DETERMINERS = createWordSet('a an the my our your his her their');
export const ALARM_NOUNS = createWordSet(
  'alarm reminder timer alert notification buzzer countdown',
);

/** Words that carry no topic: grammar, commands and schedule terms. */
export const FUNCTION_WORDS = new Set([
  ...TIME_SUFFIXES,
  ...DETERMINERS,
  ...ALARM_NOUNS,
  ...splitWords(`
    at on in for to of by from until through about around before after with as
    past up off and or but so then also too just only again that which this
    these next last coming every both all except not no because if when now
    i im id ill ive me we us you it its there is are be will would can could
    should must do have has got need want like please thanks ok yes
    set wake remind ring repeat repeating recurring new another time
    today tomorrow tonight morning afternoon evening night mornings afternoons
    evenings nights noon midnight weekday weekend daily nightly weekly sharp
    exactly ish called named labeled titled starting actually instead`),
]);
