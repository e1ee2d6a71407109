import {
  createWordSet,
  MONTH_NAMES,
  splitWords,
  WEEKDAY_NAMES,
} from './vocabulary';

const VARIANTS_BY_WORD = {
  at: '@',
  for: 'fro fir foe fpr fot ofr',
  up: 'upp',
  because: 'cause cuz coz cos bc',
  and: '& + n',
  around: '~ approx approximately roughly',
  half: '½',
  '1/4': '¼',
  '3/4': '¾',
  quarter: 'quarters qtr quater',
  past: 'passed',
  before: 'b4',
  until: 'till til untill',
  through: 'thru',
  every: 'each evry evey ea',
  except: 'excluding exept excl besides minus',
  next: 'nxt',
  oclock: 'oclk oclok oclck',
  noon: 'midday noontime',
  midnight: 'midnite',
  today: '2day tdy tday',
  tomorrow: `tmrw tmr tmw tmro tmrow tmoro tomo tomoz tomm tomrw tomoro tomorow
    tommorow tommoro tommorro tomarow tommarow tommarrow tamorow tomoroww 2moro
    2morrow 2mrw 2morow`,
  tonight: 'tonite 2nite 2night tnite tn',
  morning: 'morn mornin mrng',
  afternoon: 'arvo aft',
  evening: 'evenin evng',
  night: 'nite',
  daily: 'everyday daly dayly',
  nightly: 'everynight',
  weekday: 'weekdays wkday wkdays wkdys workday workdays schooldays',
  weekend: 'weekends wknd wknds wkend wkends',
  weeknight: 'weeknights',
  sunday: 'sun',
  monday: 'mon',
  tuesday: 'tue tues',
  wednesday: 'wed weds wensday wendsday wedensday',
  thursday: 'thu thur thurs thrs',
  friday: 'fri',
  saturday: 'sat',
  sundays: 'suns',
  mondays: 'mons',
  fridays: 'fris',
  saturdays: 'sats',
  january: 'jan',
  february: 'feb',
  march: 'mar',
  april: 'apr',
  june: 'jun',
  july: 'jul',
  august: 'aug',
  september: 'sep sept',
  october: 'oct',
  november: 'nov',
  december: 'dec',
  sec: 'secs seconds',
  minute: 'min mins minutes mns minits mints minuts',
  hour: 'hr hrs hours houres hous huors hors horus',
  day: 'days',
  week: 'weeks wk wks',
  month: 'months',
  year: 'years',
  seven: 'sevn sevan',
  eight: 'eigt eght',
  forty: 'fourty',
  alarm: 'alarms alam alrm alarn alaram larm',
  reminder: 'reminders',
  wake: 'wakeup awaken waken wke wak',
  labeled: 'labelled',
  recurring: 'reoccurring reoccuring recurrent repeated',
  repeat: 'repeats recur recurs',
  please: 'pls plz plse pleas kindly',
  thanks: 'thx ty thanx cheers',
  ok: 'okay',
  you: 'u ya',
  goes: 'goess gos',
};

/** Too short for `isSingleEdit`, which would turn "dairy" into "daily". */
const SHORT_KEYWORDS = splitWords(
  'alarm wake every daily today night hour half four five seven eight nine forty fifty',
);

/** Returns `word` with each letter doubled, and with each pair of letters swapped. */
function listTypos(word: string): string[] {
  return [...word].flatMap((letter, index) => [
    word.slice(0, index) + letter + word.slice(index),
    word.slice(0, index) +
      word.charAt(index + 1) +
      letter +
      word.slice(index + 2),
  ]);
}

const WORD_BY_VARIANT = new Map<string, string>();
for (const word of SHORT_KEYWORDS) {
  for (const typo of listTypos(word)) WORD_BY_VARIANT.set(typo, word);
}
for (const [word, variants] of Object.entries(VARIANTS_BY_WORD)) {
  for (const variant of splitWords(variants))
    WORD_BY_VARIANT.set(variant, word);
}

/** Keywords long enough that a single typo still identifies them. */
const CORRECTABLE_WORDS = [
  ...WEEKDAY_NAMES,
  ...WEEKDAY_NAMES.map((name) => `${name}s`),
  ...MONTH_NAMES.filter((name) => name.length > 6),
  ...splitWords(`
    tomorrow tonight morning mornings afternoon afternoons evening evenings
    midnight weekday weekdays weekend weekends everyday minute minutes quarter
    thirty fifteen twenty twelve eleven except oclock remind reminder please alarm`),
];

const CORRECTLY_SPELLED_WORDS = new Set([
  ...CORRECTABLE_WORDS,
  ...createWordSet(`
    sundae sundaes sundry moaning mooning mooring eventing thirsty
    minuet expect excerpt rewind remand pleased eleventh fifteenth midday`),
]);

/** Matches the first word of "wakeme", "7amtomorrow" or "sixthirty", which lack a space. */
export const JOINED_PREFIXES = [
  /wake(?=me)|me(?=up\b)|set(?=alarm)|o(?=['’]five)/,
  /(?:[ap]m|every|next|this)(?=tom|tmr|toni|morn|week|[a-z]{2,6}day)/,
  /(?:twen|thir|fou?r|fif)ty(?=five)/,
  /(?:four|five|six|seven|eight|nine|ten)(?=thirty|fifteen|ish\b|[ap]m\b)/,
];

/** The keywords that a word can be a typo of, by its length and then its first letter. */
const CANDIDATE_INDEX: (Map<string, string[]> | undefined)[] = [];
for (const keyword of CORRECTABLE_WORDS) {
  const initial = keyword.charAt(0);
  for (const length of [
    keyword.length - 1,
    keyword.length,
    keyword.length + 1,
  ]) {
    const candidates = (CANDIDATE_INDEX[length] ??= new Map<
      string,
      string[]
    >());
    candidates.set(initial, [...(candidates.get(initial) ?? []), keyword]);
  }
}

/** True if one insertion, deletion, substitution or transposition turns `word` into `keyword`. */
function isSingleEdit(word: string, keyword: string): boolean {
  let start = 0;
  while (start < word.length && word[start] === keyword[start]) start += 1;
  let wordEnd = word.length;
  let keywordEnd = keyword.length;
  while (
    Math.min(wordEnd, keywordEnd) > start &&
    word[wordEnd - 1] === keyword[keywordEnd - 1]
  ) {
    wordEnd -= 1;
    keywordEnd -= 1;
  }
  const differenceLength = Math.max(wordEnd, keywordEnd) - start;
  if (differenceLength !== 2 || wordEnd !== keywordEnd)
    return differenceLength === 1;
  return (
    word[start] === keyword[start + 1] && word[start + 1] === keyword[start]
  );
}

function findIntendedKeyword(word: string): string | undefined {
  const candidates = CANDIDATE_INDEX[word.length]?.get(word.charAt(0));
  if (!candidates || CORRECTLY_SPELLED_WORDS.has(word)) return undefined;
  return candidates.find((keyword) => isSingleEdit(word, keyword));
}

/** Maps abbreviations, plurals and misspellings to the word that the rules use. */
export function getCanonicalWord(word: string): string {
  const knownWord = WORD_BY_VARIANT.get(word) ?? findIntendedKeyword(word);
  return knownWord ? (WORD_BY_VARIANT.get(knownWord) ?? knownWord) : word;
}
