import {
  hasWord,
  isContentWord,
  type ParseContext,
  precedesContentWord,
  setRole,
  startsClause,
  type Token,
} from '../tokens/token';
import {
  ALARM_NOUNS,
  createWordSet,
  DETERMINERS,
  RANGE_PREPOSITIONS,
} from '../tokens/vocabulary';
import { type ClockTime, readClockTime } from './clockTime';

export const TIME_PREPOSITIONS = createWordSet(
  'at by around until before past than',
);
const HEDGES = createWordSet(
  'like about around exactly maybe say precisely oh you know early',
);

export const IDENTIFIER_NOUNS = createWordSet(`
  next room gate flight bus train route platform terminal chapter page number
  channel level floor line unit apartment apt suite building episode season
  step lesson grade year table ext extension dial version part zone pier seat`);

const ALARM_SYNONYMS = createWordSet('alarm wake clock phone');

const DECIMAL_PREFIXES = createWordSet(
  'version v section pay costs room page pages chapters',
);

const COUNTED_NOUNS = createWordSet(`
  degrees percent dollars bucks euros pounds people guests pills tablets mg ml
  kg km k miles mph laps reps steps words pages calories f c`);

const OVEN_WORDS = createWordSet('bake roast oven preheat');

const STREET_NOUNS = createWordSet(
  'street st avenue ave road rd lane boulevard blvd',
);

/** Nouns that a lone number follows as a time, as in "gym 6". */
const EVENT_NOUNS = createWordSet(`
  gym work school breakfast lunch dinner meeting standup dentist doctor yoga
  bed bedtime meds pickup leave workout appointment`);

function isQuantity(tokens: Token[], time: ClockTime): boolean {
  const next = tokens[time.end];
  if (startsClause(next)) return false;
  const isAddress =
    isContentWord(next) && hasWord(tokens[time.end + 1], STREET_NOUNS);
  return (
    isAddress ||
    hasWord(next, COUNTED_NOUNS) ||
    (next?.tag === 'unit' && next.role === null)
  );
}

/** True for "set one for 7", "set 1 alarm" and "a one time alarm". */
function isAlarmCount(tokens: Token[], time: ClockTime): boolean {
  const previous = tokens[time.start - 1];
  const next = tokens[time.end];
  if (
    time.format !== 'hour' ||
    previous?.word === 'for' ||
    previous?.role ||
    next?.role === 'period'
  )
    return false;
  return (
    tokens[time.start]?.text.toLowerCase() === 'one' ||
    (time.hour <= 3 && (next?.word === 'more' || hasWord(next, ALARM_NOUNS)))
  );
}

/** True for the 4 in "alarm 4 7am". */
function isTextingFor(tokens: Token[], time: ClockTime): boolean {
  return (
    time.format === 'hour' &&
    time.hour === 4 &&
    tokens[time.end]?.separator === ' ' &&
    readClockTime(tokens, time.end) !== null
  );
}

/** True for the 4 in "4-5pm", "4-5 tomorrow" and "from 4 to 5". */
function startsTimeRange(
  tokens: Token[],
  { start, end, hour }: ClockTime,
): boolean {
  const hasPreposition = hasWord(tokens[start - 1], RANGE_PREPOSITIONS);
  const isHyphenated = tokens[end]?.separator === '-';
  if (
    hour > 12 ||
    !(isHyphenated || hasPreposition || tokens[end]?.word === 'to')
  )
    return false;
  const endTime = readClockTime(tokens, isHyphenated ? end : end + 1);
  return (
    endTime !== null &&
    (hasPreposition ||
      endTime.format === 'explicit' ||
      tokens[endTime.end]?.role === 'day')
  );
}

/** True for "bake at 350". */
function isOvenTemperature(tokens: Token[], time: ClockTime): boolean {
  return (
    time.format === 'compact' &&
    time.hour <= 4 &&
    hasWord(tokens[time.start - 2], OVEN_WORDS)
  );
}

/** True if the words before `index` name the alarm, as "wake up call" and "alarm for work" do. */
function endsAlarmPhrase(tokens: Token[], index: number): boolean {
  const words = tokens
    .slice(Math.max(0, index - 4), index)
    .map(({ word }) => word);
  return (
    !words.includes('to') && words.some((word) => ALARM_SYNONYMS.has(word))
  );
}

/** True if the number after `index` identifies something, as in "room 412" and "flight UA 1230". */
function precedesIdentifier(tokens: Token[], index: number): boolean {
  const isCode =
    /^[A-Z]{2}$/.test(tokens[index]?.text ?? '') &&
    isContentWord(tokens[index]);
  return hasWord(tokens[isCode ? index - 1 : index], IDENTIFIER_NOUNS);
}

function isUnclaimedNumber(token: Token | undefined): boolean {
  return token?.tag === 'number' && token.role === null;
}

/** Decides from its neighbours whether a number without "am", "pm" or a colon is a time. */
function isTimeInContext(tokens: Token[], time: ClockTime): boolean {
  let previousIndex = time.start - 1;
  while (hasWord(tokens[previousIndex], HEDGES)) previousIndex -= 1;
  const previous = tokens[previousIndex];
  const next = tokens[time.end];

  if (isQuantity(tokens, time) || isOvenTemperature(tokens, time)) return false;
  if (
    hasWord(previous, TIME_PREPOSITIONS) ||
    tokens[time.start - 1]?.word === 'around'
  )
    return true;
  if (isAlarmCount(tokens, time) || isTextingFor(tokens, time)) return false;
  if (startsTimeRange(tokens, time) && !hasWord(previous, IDENTIFIER_NOUNS))
    return true;
  if (time.format === 'pair')
    return time.hour <= 24 && !hasWord(previous, DECIMAL_PREFIXES);
  if (precedesIdentifier(tokens, previousIndex)) return false;

  const isAlarmObject = hasWord(
    tokens[previous?.word === 'for' ? previousIndex - 1 : previousIndex],
    ALARM_NOUNS,
  );
  if (isAlarmObject) return true;
  if (time.hour > 23 || time.minute > 59) return false;
  if (time.hasLeadingZero || next?.role === 'period') return true;

  const isRoundCompact = time.format === 'compact' && time.minute % 5 === 0;
  if (precedesContentWord(tokens, time)) {
    const isAfterDay = previous?.role === 'day' || previous?.role === 'period';
    return (
      isAfterDay ||
      (isRoundCompact && time.minute > 0 && !isContentWord(previous))
    );
  }
  if (isContentWord(previous)) {
    return (
      isRoundCompact || next?.role === 'day' || hasWord(previous, EVENT_NOUNS)
    );
  }
  if (previous?.word === 'for' && endsAlarmPhrase(tokens, previousIndex))
    return true;
  // "Table for 2" and "oven to 200" attach the number to the label.
  const isLabelComplement =
    previous?.role === null &&
    (isContentWord(tokens[previousIndex - 1]) ||
      isUnclaimedNumber(tokens[previousIndex - 1]));
  return (
    !hasWord(previous, DETERMINERS) &&
    (!isLabelComplement || /^(up|me|off)$/.test(previous.word))
  );
}

export function findNumericTimes({ tokens }: ParseContext): ClockTime[] {
  const times: ClockTime[] = [];
  for (let index = 0; index < tokens.length; index += 1) {
    const time = readClockTime(tokens, index);
    if (time && (time.format === 'explicit' || isTimeInContext(tokens, time))) {
      setRole(tokens, time, 'time');
      times.push(time);
    }
  }
  return times;
}
