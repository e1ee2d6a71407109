import type { ClockTime } from '../mentions/clockTime';
import { isCorrectedBy, removeRetracted } from '../mentions/corrections';
import type { Mentions } from '../mentions/findMentions';
import { TIME_PREPOSITIONS } from '../mentions/numericTimes';
import {
  getTokensBetween,
  hasWord,
  isContentWord,
  precedesContentWord,
  setRole,
  type Token,
} from '../tokens/token';
import { ALARM_NOUNS, createWordSet, DETERMINERS } from '../tokens/vocabulary';

const COMMAND_WORDS = new Set([
  ...ALARM_NOUNS,
  ...createWordSet('wake remind up ring set ping buzz leave go out'),
]);
const LIST_WORDS = createWordSet('and or then also again another');
const RANGE_WORDS = createWordSet('to until through');

/** True for "my 3pm meeting", which names an event and not the ring time. */
export function isEventTime(tokens: Token[], time: ClockTime): boolean {
  const previous = tokens[time.start - 1];
  if (hasWord(previous, DETERMINERS))
    return !hasWord(tokens[time.end], COMMAND_WORDS);
  const isNamedTime = /^(noon|midnight)$/.test(tokens[time.start]?.word ?? '');
  const followsRingTime =
    previous?.word === 'for' && tokens[time.start - 2]?.role === 'time';
  return (
    (followsRingTime || (isNamedTime && previous?.word !== 'at')) &&
    precedesContentWord(tokens, time)
  );
}

/** True for "at Five Guys". */
function startsProperName(tokens: Token[], time: ClockTime): boolean {
  return (
    time.format === 'hour' &&
    precedesContentWord(tokens, time) &&
    /^[A-Z][a-z]/.test(tokens[time.end]?.text ?? '')
  );
}

function followsCommand(tokens: Token[], time: ClockTime): boolean {
  const nearestWord = tokens
    .slice(0, time.start)
    .reverse()
    .find(
      (token) =>
        token.role === 'time' ||
        isContentWord(token) ||
        COMMAND_WORDS.has(token.word),
    );
  return hasWord(nearestWord, COMMAND_WORDS);
}

function isCertainTime(tokens: Token[], time: ClockTime): boolean {
  return (
    time.format === 'explicit' ||
    hasWord(tokens[time.start - 1], TIME_PREPOSITIONS)
  );
}

/** Ranks how likely `time` is the ring time, as 6 is in "my flight is at 9, wake me at 6". */
function getTimeRank(tokens: Token[], time: ClockTime): number {
  if (startsProperName(tokens, time)) return 0;
  if (isEventTime(tokens, time)) return 1;
  // In "alarm 4 7am", the 4 stands for "for".
  if (followsCommand(tokens, time) && tokens[time.end]?.role !== 'time')
    return 3;
  return isCertainTime(tokens, time) ? 2 : 0;
}

function isSameTime(first: ClockTime, second: ClockTime): boolean {
  const hasSameMeridiem =
    !first.meridiem || !second.meridiem || first.meridiem === second.meridiem;
  return (
    first.hour === second.hour &&
    first.minute === second.minute &&
    hasSameMeridiem
  );
}

function isRange(
  tokens: Token[],
  first: ClockTime,
  second: ClockTime,
): boolean {
  if (first.end === second.start)
    return tokens[second.start]?.separator.trim() === '-';
  return (
    first.end + 1 === second.start && hasWord(tokens[first.end], RANGE_WORDS)
  );
}

/** "3-4pm" rings at 3 pm, and "11 to 1pm" at 11 am. */
function getRangeStart(first: ClockTime, second: ClockTime): ClockTime {
  const crossesNoon = first.hour % 12 > second.hour % 12;
  const sharedMeridiem =
    crossesNoon && second.meridiem === 'pm'
      ? 'am'
      : crossesNoon
        ? null
        : second.meridiem;
  return {
    ...first,
    end: second.end,
    format: 'explicit',
    meridiem: first.meridiem ?? sharedMeridiem,
  };
}

function mergeRanges(tokens: Token[], times: ClockTime[]): ClockTime[] {
  const mergedTimes: ClockTime[] = [];
  for (const time of times) {
    const previous = mergedTimes[mergedTimes.length - 1];
    if (previous && isRange(tokens, previous, time)) {
      mergedTimes[mergedTimes.length - 1] = getRangeStart(previous, time);
      setRole(tokens, { start: previous.start, end: time.end }, 'time');
    } else {
      mergedTimes.push(time);
    }
  }
  return mergedTimes;
}

/** Applies "6 pm, no, 7" and "7 am, I mean pm". */
function applyMeridiemCorrection(
  tokens: Token[],
  time: ClockTime,
  allTimes: ClockTime[],
): ClockTime {
  const correction = tokens
    .slice(time.end)
    .find(({ role }) => role !== 'correction' && role !== 'day');
  if (
    correction?.role === null &&
    (correction.word === 'am' || correction.word === 'pm')
  ) {
    correction.role = 'time';
    return { ...time, meridiem: correction.word };
  }
  if (time.meridiem || time.hasLeadingZero || time.hour >= 12) return time;
  const relatedTime = allTimes.find(
    (other) =>
      other.meridiem &&
      other.hour !== 12 &&
      (isCorrectedBy(tokens, other, time) || isSameTime(other, time)),
  );
  return { ...time, meridiem: relatedTime?.meridiem ?? null };
}

/** True for the first "seven" in the dictated "at seven, at seven thirty". */
function isFalseStart(
  tokens: Token[],
  time: ClockTime,
  next: ClockTime | undefined,
): boolean {
  return (
    time.format === 'hour' &&
    next?.hour === time.hour &&
    getTokensBetween(tokens, time, next).every(
      ({ word }) => word === 'at' || word === 'for',
    )
  );
}

function isSecondAlarm(
  tokens: Token[],
  time: ClockTime,
  other: ClockTime,
): boolean {
  const between = getTokensBetween(tokens, time, other);
  const isListed = between.some(
    ({ word, role }) => role === null && LIST_WORDS.has(word),
  );
  if (!isListed)
    return (
      (!isSameTime(time, other) &&
        getTimeRank(tokens, other) === getTimeRank(tokens, time)) ||
      (between.length === 0 && isCertainTime(tokens, other))
    );
  if (isEventTime(tokens, other)) return false;
  const hasOnlyConnectors = !between.some(
    (token) => isContentWord(token) || COMMAND_WORDS.has(token.word),
  );
  return (
    hasOnlyConnectors ||
    getTimeRank(tokens, other) === getTimeRank(tokens, time) ||
    (other.start > time.start && isCertainTime(tokens, other))
  );
}

/** Selects the ring time, and returns the other times to the label. */
export function selectTime(
  tokens: Token[],
  mentions: Mentions,
): ClockTime | 'multiple_alarms' | null {
  const replacements = [...mentions.times, ...mentions.durations];
  const times = mergeRanges(
    tokens,
    removeRetracted(tokens, mentions.times, replacements),
  ).filter(
    (time, index, allTimes) => !isFalseStart(tokens, time, allTimes[index + 1]),
  );
  const [time, ...otherTimes] = times.sort(
    (first, second) =>
      getTimeRank(tokens, second) - getTimeRank(tokens, first) ||
      first.start - second.start,
  );
  if (!time) return null;
  if (otherTimes.some((other) => isSecondAlarm(tokens, time, other)))
    return 'multiple_alarms';
  for (const other of otherTimes) {
    if (!isSameTime(time, other)) setRole(tokens, other, null);
  }
  return applyMeridiemCorrection(tokens, time, mentions.times);
}
