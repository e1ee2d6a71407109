import type { ClockTime } from '../mentions/clockTime';
import { removeRetracted } from '../mentions/corrections';
import { type Duration, isWholeDays } from '../mentions/durations';
import type { Mentions } from '../mentions/findMentions';
import {
  areListed,
  getTokensBetween,
  hasWord,
  isContentWord,
  setRole,
  type Span,
  type Token,
} from '../tokens/token';
import {
  createWordSet,
  DETERMINERS,
  MINUTES_PER_DAY,
} from '../tokens/vocabulary';
import { COMMAND_WORDS, followsAlarmCommand } from './commandWords';

export type DurationSelection = {
  /** The time from now, if the request is relative. */
  delay: Duration | null;
  /** Added to the clock time, as in "20 minutes before 3pm". */
  offsetMinutes: number;
  /** Added to the day, as in "in 3 days" or "a week from Friday". */
  offsetDays: number;
  /** True for "for 3 weeks". */
  hasRepeatLength: boolean;
};

const COMPARISON_WORDS = createWordSet('early earlier later usual normal');

function getSignedMinutes(duration: Duration | undefined): number {
  if (!duration) return 0;
  return (
    Math.ceil(duration.minutes) * (duration.relation === 'before' ? -1 : 1)
  );
}

/** True for "a week on Friday" and "two weeks tomorrow", which have no relation word. */
function precedesSingleDay(tokens: Token[], { end }: Duration): boolean {
  const day = tokens[tokens[end]?.word === 'on' ? end + 1 : end];
  const isSingleDay =
    day?.tag === 'weekday'
      ? !day.word.endsWith('s')
      : day?.word === 'today' || day?.word === 'tomorrow';
  return isSingleDay && tokens[end - 1]?.word === 'week';
}

/** True for "at 8, an hour before my exam" and "wake me an hour early at 5", where `time` already includes the offset. */
function isExplanation(
  tokens: Token[],
  offset: Duration,
  time: ClockTime,
): boolean {
  if (offset.start < time.start)
    return (
      hasWord(tokens[offset.end - 1], COMPARISON_WORDS) &&
      followsAlarmCommand(tokens, time)
    );
  const next = tokens[offset.end];
  const hasObject =
    tokens[offset.end - 2]?.word === 'than' ||
    isContentWord(next) ||
    hasWord(next, DETERMINERS) ||
    next?.word === 'i';
  return (
    hasObject &&
    !getTokensBetween(tokens, time, offset).some(({ word }) =>
      COMMAND_WORDS.has(word),
    )
  );
}

/** "Later" and "ahead" count from now only if there is no clock time. */
function selectDelay(
  tokens: Token[],
  durations: Duration[],
  time: ClockTime | null,
): Duration | undefined {
  const delays = durations.filter(({ relation }) => relation === 'delay');
  if (time)
    return delays.find(
      (delay) => !isWholeDays(delay) && tokens[delay.end - 1]?.word !== 'later',
    );
  return (
    delays[0] ??
    durations.find(
      ({ relation, minutes, end }) =>
        (relation === 'length' || tokens[end - 1]?.word === 'ahead') &&
        minutes <= 2 * MINUTES_PER_DAY,
    )
  );
}

/** Assigns each duration its meaning, and returns the others to the label. */
export function selectDurations(
  tokens: Token[],
  mentions: Mentions,
  time: ClockTime | null,
): DurationSelection | 'multiple_alarms' {
  const durations = removeRetracted(tokens, mentions.durations, [
    ...mentions.times,
    ...mentions.durations,
  ]);
  const delay = selectDelay(tokens, durations, time);
  if (delay) {
    const others: Span[] = [
      ...durations.filter((duration) => duration !== delay),
      ...(time ? [time] : []),
    ];
    if (others.some((other) => areListed(tokens, delay, other)))
      return 'multiple_alarms';
    for (const other of others) setRole(tokens, other, null);
    return { delay, offsetMinutes: 0, offsetDays: 0, hasRepeatLength: false };
  }

  const offsets = durations.filter(
    (duration) =>
      duration.relation !== 'length' || precedesSingleDay(tokens, duration),
  );
  const dayOffset = offsets.find(isWholeDays);
  const timeOffset = offsets.find(
    (offset) =>
      !isWholeDays(offset) &&
      time !== null &&
      !isExplanation(tokens, offset, time),
  );
  const repeatLength = durations.find(
    (duration) =>
      !offsets.includes(duration) &&
      isWholeDays(duration) &&
      tokens[duration.start - 1]?.word === 'for',
  );
  for (const duration of durations) {
    if (![dayOffset, timeOffset, repeatLength].includes(duration))
      setRole(tokens, duration, null);
  }
  return {
    delay: null,
    offsetMinutes: getSignedMinutes(timeOffset),
    offsetDays: getSignedMinutes(dayOffset) / MINUTES_PER_DAY,
    hasRepeatLength: repeatLength !== undefined,
  };
}
