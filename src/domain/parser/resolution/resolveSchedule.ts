import { type ClockTime, isValidClockTime } from '../mentions/clockTime';
import {
  getDateAfter,
  MAX_YEARS_AHEAD,
  type SingleDay,
} from '../mentions/dayMention';
import type { Duration } from '../mentions/durations';
import { findMentions, type Mentions } from '../mentions/findMentions';
import { type ParseContext, setRole } from '../tokens/token';
import { MINUTES_PER_DAY } from '../tokens/vocabulary';
import type { RejectionReason, RepeatBound } from '../types';
import {
  buildClockReadings,
  buildDelayReadings,
  type Readings,
} from './buildSchedule';
import { removeLabelDays } from './labelDays';
import { removeRemarkDays, removeRemarkTimes } from './removeRemarks';
import { selectDay } from './selectDay';
import { type DurationSelection, selectDurations } from './selectDurations';
import { selectPeriod } from './selectPeriod';
import { selectRepeat } from './selectRepeat';
import { selectTime } from './selectTime';

type ResolvedSchedule = Readings & {
  isDayExplicit: boolean;
  ignoredRepeatBounds: RepeatBound[];
};

type Resolution = ResolvedSchedule | RejectionReason;

type TimeSelection = {
  time: ClockTime;
  durations: DurationSelection;
  suggestsMorning: boolean;
};

const MAX_DURATION_MINUTES = MAX_YEARS_AHEAD * 366 * MINUTES_PER_DAY;

/** An offset before a time after midnight can put the next occurrence two days ahead. */
function getImplicitDay(now: Date): SingleDay {
  return {
    type: 'today',
    candidateDates: [0, 1, 2].map((offset) => getDateAfter(now, offset)),
  };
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

function resolveDelay(
  context: ParseContext,
  allMentions: Mentions,
  delay: Duration,
): Resolution {
  const { tokens, now } = context;
  const mentions = removeLabelDays(
    tokens,
    removeRemarkDays(tokens, allMentions, delay),
    delay,
  );
  const futureDays = [
    ...mentions.days.filter(({ type }) => type !== 'today'),
    ...mentions.weekdayLists,
    ...mentions.repeatPhrases,
  ];
  // "Tomorrow for 30 minutes" has a length, but no time.
  const isLengthOnly = delay.relation === 'length' && futureDays.length > 0;
  if (isLengthOnly || selectRepeat(tokens, mentions, false)) return 'no_time';

  for (const day of futureDays) setRole(tokens, day, 'label');
  const readings = buildDelayReadings(delay.minutes, now);
  if (!readings) return 'past_date';
  return { ...readings, isDayExplicit: false, ignoredRepeatBounds: [] };
}

function resolveClockTime(
  context: ParseContext,
  allMentions: Mentions,
  { time, durations, suggestsMorning }: TimeSelection,
): Resolution {
  const { tokens, now } = context;
  const { offsetDays, offsetMinutes, hasRepeatLength } = durations;
  const mentions = removeLabelDays(
    tokens,
    removeRemarkDays(tokens, allMentions, time),
    time,
  );
  const repeat = selectRepeat(tokens, mentions, hasRepeatLength);
  const namedDay = repeat?.days ? null : selectDay(context, mentions, time);
  if (namedDay === 'multiple_alarms') return namedDay;
  if (repeat?.days?.length === 0 || namedDay?.candidateDates.length === 0)
    return 'invalid_date';
  const hasMonthOnly =
    !repeat &&
    !namedDay &&
    mentions.repeatPhrases.some(({ type }) => type === 'month');
  if (hasMonthOnly) return 'invalid_date';

  // "Friday at midnight" is the end of Friday.
  const isMidnight = !repeat && tokens[time.end - 1]?.word === 'midnight';
  const period =
    selectPeriod(tokens, mentions.periods, time, suggestsMorning) ??
    (isMidnight ? 'night' : null);
  const day = addDayOffset(namedDay ?? getImplicitDay(now), offsetDays);
  const readings = buildClockReadings(
    { time, period, suggestsMorning, offsetMinutes, day, repeat },
    now,
  );
  if (!readings) return 'past_date';
  return {
    ...readings,
    isDayExplicit: namedDay !== null || offsetDays !== 0,
    ignoredRepeatBounds: repeat?.ignoredBounds ?? [],
  };
}

/** Claims the tokens that describe the schedule, and returns it or the reason there is none. */
export function resolveSchedule(
  context: ParseContext,
  suggestsMorning: boolean,
): Resolution {
  const mentions = removeRemarkTimes(context.tokens, findMentions(context));
  if (
    !mentions.durations.every(({ minutes }) => minutes <= MAX_DURATION_MINUTES)
  )
    return 'invalid_time';

  const time = selectTime(context.tokens, mentions);
  if (time === 'multiple_alarms') return time;
  const durations = selectDurations(context.tokens, mentions, time);
  if (durations === 'multiple_alarms') return durations;

  if (durations.delay) return resolveDelay(context, mentions, durations.delay);
  if (!time) return 'no_time';
  if (!isValidClockTime(time)) return 'invalid_time';
  return resolveClockTime(context, mentions, {
    time,
    durations,
    suggestsMorning,
  });
}
