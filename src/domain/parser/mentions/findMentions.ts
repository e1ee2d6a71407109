import { sortByStart } from '../sortBy';
import type { ParseContext, Span } from '../tokens/token';
import { findCalendarDates } from './calendarDates';
import type { ClockTime } from './clockTime';
import { claimCorrectionMarkers } from './corrections';
import type { DayMention } from './dayMention';
import { findDayPeriods, type PeriodMention } from './dayPeriods';
import { type Duration, findDurations } from './durations';
import { findNumericTimes } from './numericTimes';
import { findRelativeDays } from './relativeDays';
import { findRemarks } from './remarks';
import { findRepeatPhrases, type RepeatPhrase } from './repeatPhrases';
import { findSpokenTimes } from './spokenTimes';
import { findWeekdayLists, type WeekdayList } from './weekdayLists';

/** Every phrase that may be part of the schedule. Resolution returns unused ones to the label. */
export type Mentions = {
  times: ClockTime[];
  durations: Duration[];
  days: DayMention[];
  weekdayLists: WeekdayList[];
  repeatPhrases: RepeatPhrase[];
  periods: PeriodMention[];
  remarks: Span[];
};

/** Runs the most specific rules first, because each token is claimed once. */
export function findMentions(context: ParseContext): Mentions {
  claimCorrectionMarkers(context);
  const remarks = findRemarks(context.tokens);
  const days = sortByStart([
    ...findCalendarDates(context),
    ...findRelativeDays(context),
  ]);
  const spokenTimes = findSpokenTimes(context);
  const weekdayLists = findWeekdayLists(context);
  const repeatPhrases = findRepeatPhrases(context);
  const durations = findDurations(context);
  const periods = findDayPeriods(context);
  const times = sortByStart([...spokenTimes, ...findNumericTimes(context)]);
  return {
    times,
    durations,
    days,
    weekdayLists,
    repeatPhrases,
    periods,
    remarks,
  };
}
