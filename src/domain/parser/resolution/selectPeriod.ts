import { removeRetracted } from '../mentions/corrections';
import type { DayPeriod, PeriodMention } from '../mentions/dayPeriods';
import { sortBy } from '../sortBy';
import {
  getTokensBetween,
  isContentWord,
  precedesContentWord,
  type Span,
  type Token,
} from '../tokens/token';
import { isTaskTopic } from './labelDays';

/** True for the "night" in "at 10 book a table for Friday night". */
function describesOtherDay(
  tokens: Token[],
  mention: PeriodMention,
  time: Span,
): boolean {
  const lastToken = tokens[mention.end - 1];
  const dayToken =
    lastToken?.word === 'tonight' ? lastToken : tokens[mention.end - 2];
  return dayToken?.role === 'label' || isTaskTopic(tokens, mention, time);
}

/** A period in the label describes the event, so it only hints at the ring time. */
function getPeriodHint(
  tokens: Token[],
  mention: PeriodMention,
  suggestsMorning: boolean,
): DayPeriod | null {
  const isWakeTime =
    tokens[mention.start - 1]?.word === 'up' ||
    tokens[mention.start - 2]?.word === 'up';
  if (mention.period === 'morning' || isWakeTime) return mention.period;
  if (tokens[mention.end]?.word === 'shift') return 'afternoon';
  // "Wake me at 7 for my evening flight" is in the morning.
  if (suggestsMorning) return null;
  // "Night feed at 3" is after midnight, but "movie night at 4" is not.
  return precedesContentWord(tokens, mention) ? mention.period : 'afternoon';
}

/** Prefers a phrase of its own ("in the morning") to a word of the label ("morning run"). */
export function selectPeriod(
  tokens: Token[],
  periods: PeriodMention[],
  time: Span,
  suggestsMorning: boolean,
): DayPeriod | null {
  const candidates = removeRetracted(tokens, periods).filter(
    (period) => !describesOtherDay(tokens, period, time),
  );
  const [mention] = sortBy(candidates, (period) => [
    Number(period.isInLabel),
    getTokensBetween(tokens, period, time).filter(isContentWord).length,
  ]);
  if (!mention) return null;
  return mention.isInLabel
    ? getPeriodHint(tokens, mention, suggestsMorning)
    : mention.period;
}
