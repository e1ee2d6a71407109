// Recognizes the numbers that resemble a time, but belong to the label or the command.
import {
  hasWord,
  isContentWord,
  startsClause,
  type Token,
} from '../tokens/token';
import { ALARM_NOUNS, createWordSet } from '../tokens/vocabulary';
import { type ClockTime, readClockTime } from './clockTime';

export const IDENTIFIER_NOUNS = createWordSet(`
  next room gate flight bus train route platform terminal chapter page number
  channel level floor line unit apartment apt suite building episode season
  step lesson grade year table ext extension dial version part zone pier seat`);

const COUNTED_NOUNS = createWordSet(`
  degrees percent dollars bucks euros pounds people guests pills tablets mg ml
  kg km k miles mph laps reps steps words pages calories f c`);

const OVEN_WORDS = createWordSet('bake roast oven preheat');

const STREET_NOUNS = createWordSet(
  'street st avenue ave road rd lane boulevard blvd',
);

/** True for "20 laps" and "12 Elm Street". */
export function isQuantity(tokens: Token[], time: ClockTime): boolean {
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
export function isAlarmCount(tokens: Token[], time: ClockTime): boolean {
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
export function isTextingFor(tokens: Token[], time: ClockTime): boolean {
  return (
    time.format === 'hour' &&
    time.hour === 4 &&
    tokens[time.end]?.separator === ' ' &&
    readClockTime(tokens, time.end) !== null
  );
}

/** True for "bake at 350". */
export function isOvenTemperature(tokens: Token[], time: ClockTime): boolean {
  return (
    time.format === 'compact' &&
    time.hour <= 4 &&
    hasWord(tokens[time.start - 2], OVEN_WORDS)
  );
}

/** True if the number after `index` identifies something, as in "room 412" and "flight UA 1230". */
export function precedesIdentifier(tokens: Token[], index: number): boolean {
  const isCode =
    /^[A-Z]{2}$/.test(tokens[index]?.text ?? '') &&
    isContentWord(tokens[index]);
  return hasWord(tokens[isCode ? index - 1 : index], IDENTIFIER_NOUNS);
}
