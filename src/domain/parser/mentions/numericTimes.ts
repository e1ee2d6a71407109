import {
  hasWord,
  isContentWord,
  type ParseContext,
  precedesContentWord,
  setRole,
  type Token,
} from '../tokens/token';
import {
  ALARM_NOUNS,
  createWordSet,
  DETERMINERS,
  RANGE_PREPOSITIONS,
} from '../tokens/vocabulary';
import { type ClockTime, readClockTime } from './clockTime';
import {
  IDENTIFIER_NOUNS,
  isAlarmCount,
  isOvenTemperature,
  isQuantity,
  isTextingFor,
  precedesIdentifier,
} from './labelNumbers';

export const TIME_PREPOSITIONS = createWordSet(
  'at by around until before past than',
);
const HEDGES = createWordSet(
  'like about around exactly maybe say precisely oh you know early',
);

const ALARM_SYNONYMS = createWordSet('alarm wake clock phone');

const DECIMAL_PREFIXES = createWordSet(
  'version v section pay costs room page pages chapters',
);

/** Nouns that a lone number follows as a time, as in "gym 6". */
const EVENT_NOUNS = createWordSet(`
  gym work school breakfast lunch dinner meeting standup dentist doctor yoga
  bed bedtime meds pickup leave workout appointment`);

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

/** True if the words before `index` name the alarm, as "wake up call" and "alarm for work" do. */
function endsAlarmPhrase(tokens: Token[], index: number): boolean {
  const words = tokens
    .slice(Math.max(0, index - 4), index)
    .map(({ word }) => word);
  return (
    !words.includes('to') && words.some((word) => ALARM_SYNONYMS.has(word))
  );
}

function isUnclaimedNumber(token: Token | undefined): boolean {
  return token?.tag === 'number' && token.role === null;
}

/** Decides for a number that no preposition or alarm noun introduces, as in "gym 630" and "table for 2". */
function isTimeBesideLabel(
  tokens: Token[],
  time: ClockTime,
  previousIndex: number,
): boolean {
  const previous = tokens[previousIndex];
  const next = tokens[time.end];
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

/** Decides from its neighbors whether a number without "am", "pm" or a colon is a time. */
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
  if (time.is24HourNotation || next?.role === 'period') return true;

  return isTimeBesideLabel(tokens, time, previousIndex);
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
