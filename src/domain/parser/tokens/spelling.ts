import {
  createWordSet,
  MONTH_NAMES,
  splitWords,
  WEEKDAY_NAMES,
} from './vocabulary';

const VARIANTS_BY_WORD = {
  at: '@',
  and: '& + n',
  around: '~ approx approximately roughly',
  half: '½',
  quarter: '¼ quarters qtr quater',
  past: 'passed',
  before: 'b4',
  until: 'till til untill',
  through: 'thru',
  every: 'each evry ea',
  except: 'excluding exept excl besides minus',
  next: 'nxt',
  oclock: 'oclk oclok oclck',
  noon: 'midday noontime',
  midnight: 'midnite',
  today: '2day tdy tday toady',
  tomorrow: `tmrw tmr tmw tmro tmrow tomo tomoz tomm tomrw tomoro tomorow tommorow
    tommorrow tommoro 2moro 2morrow 2mrw 2morow`,
  tonight: 'tonite 2nite 2night tnite tn',
  morning: 'morn mornin mrng',
  afternoon: 'arvo aft',
  evening: 'evenin evng',
  night: 'nite',
  daily: 'everyday',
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
  minute: 'min mins minutes mns minits',
  hour: 'hr hrs hours houres huors',
  day: 'days',
  week: 'weeks wk wks',
  month: 'months',
  year: 'years',
  forty: 'fourty',
  alarm: 'alarms alram alam alrm alarn allarm alaram larm',
  reminder: 'reminders',
  wake: 'wakeup awaken waken wke waek',
  labeled: 'labelled',
  recurring: 'reoccurring reoccuring recurrent repeated',
  repeat: 'repeats recur recurs',
  please: 'pls plz plse pleas kindly',
  thanks: 'thx ty thanx cheers',
  ok: 'okay',
  you: 'u ya',
  goes: 'goess gos',
};

const WORD_BY_VARIANT = new Map(
  Object.entries(VARIANTS_BY_WORD).flatMap(([word, variants]) =>
    splitWords(variants).map((variant) => [variant, word] as const),
  ),
);

/** Keywords long enough that a single typo still identifies them. */
const CORRECTABLE_WORDS = [
  ...WEEKDAY_NAMES,
  ...WEEKDAY_NAMES.map((name) => `${name}s`),
  ...MONTH_NAMES.filter((name) => name.length > 6),
  ...splitWords(`
    tomorrow tonight morning mornings afternoon afternoons evening evenings
    midnight weekday weekdays weekend weekends everyday minute minutes quarter
    thirty fifteen twenty twelve eleven except oclock remind reminder please`),
];

const CORRECTLY_SPELLED_WORDS = new Set([
  ...CORRECTABLE_WORDS,
  ...createWordSet(`
    sundae sundaes sundry moaning mourning mooning mooring eventing thirsty
    minuet expect excerpt rewind remand pleased eleventh fifteenth midday`),
]);

/** Matches the first word of "wakeme" or "7amtomorrow", which were typed without a space. */
export const JOINED_PREFIX =
  /wake(?=me)|me(?=up\b)|set(?=alarm)|(?:[ap]m|every|next|this)(?=tom|tmr|toni|morn|week|[a-z]{2,6}day)/;

const MIN_CORRECTABLE_LENGTH = 5;

/** True if one insertion, deletion, substitution or transposition turns `word` into `keyword`. */
function isSingleEdit(word: string, keyword: string): boolean {
  if (word[0] !== keyword[0] || Math.abs(word.length - keyword.length) > 1)
    return false;
  let index = 1;
  while (index < word.length && word[index] === keyword[index]) index += 1;
  const hasEqualSuffixes = (
    wordOffset: number,
    keywordOffset: number,
  ): boolean =>
    word.slice(index + wordOffset) === keyword.slice(index + keywordOffset);
  const isTransposed =
    word[index] === keyword[index + 1] && word[index + 1] === keyword[index];
  return (
    hasEqualSuffixes(1, 0) ||
    hasEqualSuffixes(0, 1) ||
    hasEqualSuffixes(1, 1) ||
    (isTransposed && hasEqualSuffixes(2, 2))
  );
}

function correctTypo(word: string): string {
  if (word.length < MIN_CORRECTABLE_LENGTH || CORRECTLY_SPELLED_WORDS.has(word))
    return word;
  return (
    CORRECTABLE_WORDS.find((keyword) => isSingleEdit(word, keyword)) ?? word
  );
}

/** Maps abbreviations, plurals and misspellings to the word that the rules use. */
export function getCanonicalWord(word: string): string {
  const correctedWord = WORD_BY_VARIANT.has(word) ? word : correctTypo(word);
  return WORD_BY_VARIANT.get(correctedWord) ?? correctedWord;
}
