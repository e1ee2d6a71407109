import type { ClockTime } from '../mentions/clockTime';
import { isCorrectedBy, removeRetracted } from '../mentions/corrections';
import type { Mentions } from '../mentions/findMentions';
import { sortBy } from '../sortBy';
import {
  areListed,
  getTokensBetween,
  isContentWord,
  setRole,
  startsClause,
  type Token,
} from '../tokens/token';
import { createWordSet } from '../tokens/vocabulary';
import { COMMAND_WORDS } from './commandWords';
import { mergeRanges } from './timeRanges';
import { getTimeRank, isCertainTime, isEventTime } from './timeRank';

const LIST_WORDS = createWordSet('and or then also again another');

function isSameTime(first: ClockTime, second: ClockTime): boolean {
  const hasSameMeridiem =
    !first.meridiem || !second.meridiem || first.meridiem === second.meridiem;
  return (
    first.hour === second.hour &&
    first.minute === second.minute &&
    hasSameMeridiem
  );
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
  if (time.meridiem || time.is24HourNotation || time.hour >= 12) return time;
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
  if (isSameTime(time, other) || isEventTime(tokens, other)) return false;
  const between = getTokensBetween(tokens, time, other);
  const hasListWord = between.some(
    ({ word, role }) => role === null && LIST_WORDS.has(word),
  );
  // As in "at 2:45 to pick them up at 3".
  const isPurpose =
    other.start > time.start &&
    between.find(({ role }) => role === null)?.word === 'to';
  if (isPurpose && !hasListWord) return false;
  if (getTimeRank(tokens, other) === getTimeRank(tokens, time)) return true;

  if (between.length === 0) {
    return (
      isCertainTime(tokens, other) ||
      startsClause(tokens[Math.max(time.start, other.start)])
    );
  }
  if (!hasListWord) return false;
  const hasOnlyConnectors = !between.some(
    (token) => isContentWord(token) || COMMAND_WORDS.has(token.word),
  );
  return (
    hasOnlyConnectors ||
    (other.start > time.start && isCertainTime(tokens, other))
  );
}

/** True for "at 8 morning and evening". */
function hasListedPeriods(tokens: Token[], { periods }: Mentions): boolean {
  const [first, second] = periods.filter(({ isInLabel }) => !isInLabel);
  return (
    first !== undefined &&
    second !== undefined &&
    (first.period === 'morning') !== (second.period === 'morning') &&
    areListed(tokens, first, second)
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
  const [time, ...otherTimes] = sortBy(times, (mention) => [
    -getTimeRank(tokens, mention),
    mention.start,
  ]);
  if (!time) return null;
  if (
    hasListedPeriods(tokens, mentions) ||
    otherTimes.some((other) => isSecondAlarm(tokens, time, other))
  )
    return 'multiple_alarms';
  for (const other of otherTimes) {
    if (!isSameTime(time, other)) setRole(tokens, other, null);
  }
  return applyMeridiemCorrection(tokens, time, mentions.times);
}
