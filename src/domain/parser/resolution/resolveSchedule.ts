import { type ClockTime, isValidClockTime } from '../mentions/clockTime';
import { removeRetracted } from '../mentions/corrections';
import { getDateAfter, type SingleDay } from '../mentions/dayMention';
import type { DayPeriod } from '../mentions/dayPeriods';
import { findMentions, type Mentions } from '../mentions/findMentions';
import { type ParseContext, setRole, type Token } from '../tokens/token';
import { MINUTES_PER_DAY } from '../tokens/vocabulary';
import type { RejectionReason, RepeatBound } from '../types';
import {
  buildClockReadings,
  buildDelayReadings,
  type Readings,
} from './buildSchedule';
import { countContentWordsBetween, removeLabelDays } from './labelDays';
import { selectDay } from './selectDay';
import { selectDurations } from './selectDurations';
import { selectRepeat } from './selectRepeat';
import { selectTime } from './selectTime';

export type ResolvedSchedule = Readings & {
  isDayExplicit: boolean;
  ignoredRepeatBounds: RepeatBound[];
};

const MAX_DURATION_MINUTES = 10 * 366 * MINUTES_PER_DAY;

/** Prefers a phrase of its own ("in the morning") to a word of the label ("night shift"). */
function selectPeriod(
  tokens: Token[],
  { periods }: Mentions,
  time: ClockTime,
): DayPeriod | null {
  const [mention] = removeRetracted(tokens, periods).sort(
    (first, second) =>
      Number(first.isInLabel) - Number(second.isInLabel) ||
      countContentWordsBetween(tokens, first, time) -
        countContentWordsBetween(tokens, second, time),
  );
  return mention?.period ?? null;
}

function addDayOffset(day: SingleDay, offsetDays: number): SingleDay {
  if (offsetDays === 0) return day;
  return {
    type: 'date',
    candidateDates: day.candidateDates.map((date) =>
      getDateAfter(date, offsetDays),
    ),
  };
}

/** Claims the tokens that describe the schedule, and returns it or the reason there is none. */
export function resolveSchedule(
  context: ParseContext,
  suggestsMorning: boolean,
): ResolvedSchedule | RejectionReason {
  const { tokens, now } = context;
  const allMentions = findMentions(context);
  if (
    !allMentions.durations.every(
      ({ minutes }) => minutes <= MAX_DURATION_MINUTES,
    )
  )
    return 'invalid_time';
  const time = selectTime(tokens, allMentions);
  if (time === 'multiple_alarms') return time;
  const durations = selectDurations(tokens, allMentions, time);
  if (durations === 'multiple_alarms') return durations;

  if (durations.delay) {
    const { delay } = durations;
    const mentions = removeLabelDays(tokens, allMentions, delay);
    const futureDays = [
      ...mentions.days.filter(({ type }) => type !== 'today'),
      ...mentions.weekdayLists,
      ...mentions.repeatPhrases,
    ];
    // "Tomorrow for 30 minutes" has a length, but no time.
    if (
      selectRepeat(context, mentions, false) ||
      (delay.relation === 'length' && futureDays.length > 0)
    )
      return 'no_time';
    for (const day of futureDays) setRole(tokens, day, null);
    const readings = buildDelayReadings(delay.minutes, now);
    return readings
      ? { ...readings, isDayExplicit: false, ignoredRepeatBounds: [] }
      : 'past_date';
  }

  if (!time) return 'no_time';
  if (!isValidClockTime(time)) return 'invalid_time';
  const mentions = removeLabelDays(tokens, allMentions, time);
  const repeat = selectRepeat(context, mentions, durations.hasRepeatLength);
  if (repeat?.days?.length === 0) return 'invalid_date';
  const namedDay = repeat?.days ? null : selectDay(context, mentions, time);
  if (namedDay === 'multiple_alarms') return namedDay;
  if (namedDay?.candidateDates.length === 0) return 'invalid_date';

  const today: SingleDay = {
    type: 'today',
    candidateDates: [0, 1, 2].map((offset) => getDateAfter(now, offset)),
  };
  // "Friday at midnight" is the end of Friday.
  const isMidnight = !repeat && tokens[time.end - 1]?.word === 'midnight';
  const readings = buildClockReadings(
    {
      time,
      period:
        selectPeriod(tokens, mentions, time) ?? (isMidnight ? 'night' : null),
      suggestsMorning,
      offsetMinutes: durations.offsetMinutes,
      day: addDayOffset(namedDay ?? today, durations.offsetDays),
      repeat,
    },
    now,
  );
  return readings
    ? {
        ...readings,
        isDayExplicit: namedDay !== null || durations.offsetDays !== 0,
        ignoredRepeatBounds: repeat?.ignoredBounds ?? [],
      }
    : 'past_date';
}
