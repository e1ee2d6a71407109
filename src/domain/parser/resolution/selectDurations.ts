import type { ClockTime } from '../mentions/clockTime';
import { removeRetracted } from '../mentions/corrections';
import { type Duration, isWholeDays } from '../mentions/durations';
import type { Mentions } from '../mentions/findMentions';
import { areListed, setRole, type Span, type Token } from '../tokens/token';
import { MINUTES_PER_DAY } from '../tokens/vocabulary';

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

function selectDelay(
  durations: Duration[],
  time: ClockTime | null,
): Duration | undefined {
  const delays = durations.filter(({ relation }) => relation === 'delay');
  if (time) return delays.find((delay) => !isWholeDays(delay));
  return (
    delays[0] ??
    durations.find(
      ({ relation, minutes }) =>
        relation === 'length' && minutes <= 2 * MINUTES_PER_DAY,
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
  const delay = selectDelay(durations, time);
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
  const timeOffset = offsets.find((duration) => !isWholeDays(duration));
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
