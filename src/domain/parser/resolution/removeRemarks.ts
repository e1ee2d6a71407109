import { isWholeDays } from '../mentions/durations';
import type { Mentions } from '../mentions/findMentions';
import { setRole, type Span, startsWithin, type Token } from '../tokens/token';
import { createWordSet } from '../tokens/vocabulary';
import { followsAlarmCommand } from './commandWords';
import { isCertainTime } from './timeRank';

const DAY_QUALIFIERS = createWordSet(
  'starting beginning from until through except not skip',
);

const PAST_TENSE_WORDS = createWordSet('didnt overslept missed yesterday');

function isInRemark(mention: Span, remarks: Span[]): boolean {
  return remarks.some((remark) => startsWithin(mention, remark));
}

/** Returns the mentions outside `remarks`, and moves the others to the label. */
function removeWithin<T extends Span>(
  tokens: Token[],
  mentions: T[],
  remarks: Span[],
): T[] {
  return mentions.filter((mention) => {
    if (!isInRemark(mention, remarks)) return true;
    setRole(tokens, mention, 'label');
    return false;
  });
}

/** True for the day in "starting tomorrow" or "except on Friday". */
function isQualifiedDay(tokens: Token[], { start }: Span): boolean {
  return tokens
    .slice(Math.max(0, start - 2), start)
    .some(({ word }) => DAY_QUALIFIERS.has(word));
}

/** True for a remark about the past, and for the message in "remind me at 5 that I fly tomorrow". */
function isUnrelatedRemark(tokens: Token[], { start, end }: Span): boolean {
  return (
    tokens[start - 1]?.word === 'that' ||
    tokens.slice(start, end).some(({ word }) => PAST_TENSE_WORDS.has(word))
  );
}

/** Removes the 7 in "I leave at 7, so wake me at 6". A remark's time applies only if the request has none. */
export function removeRemarkTimes(
  tokens: Token[],
  mentions: Mentions,
): Mentions {
  const { times, durations, remarks } = mentions;
  if (remarks.length === 0) return mentions;
  const hasRequestedTime = [
    ...times.filter(
      (time) =>
        isCertainTime(tokens, time) || followsAlarmCommand(tokens, time),
    ),
    ...durations.filter(
      (duration) =>
        duration.relation === 'delay' ||
        (duration.relation === 'length' &&
          !isWholeDays(duration) &&
          followsAlarmCommand(tokens, duration)),
    ),
  ].some((mention) => !isInRemark(mention, remarks));
  if (!hasRequestedTime) return mentions;
  return {
    ...mentions,
    times: removeWithin(tokens, times, remarks),
    durations: removeWithin(tokens, durations, remarks),
  };
}

/** Removes "Mondays" in "I hate Mondays, wake me at 7 tomorrow". A remark's day applies only if the request has none. */
export function removeRemarkDays(
  tokens: Token[],
  mentions: Mentions,
  time: Span,
): Mentions {
  if (mentions.remarks.length === 0) return mentions;
  const { days, weekdayLists, repeatPhrases, periods } = mentions;
  const remarks = mentions.remarks.filter(
    (remark) => !startsWithin(time, remark),
  );
  const hasRequestedDay = [...days, ...weekdayLists].some(
    (day) => !isInRemark(day, remarks) && !isQualifiedDay(tokens, day),
  );

  const ignoredRemarks = remarks.filter(
    (remark) => hasRequestedDay || isUnrelatedRemark(tokens, remark),
  );
  return {
    ...mentions,
    days: removeWithin(tokens, days, ignoredRemarks),
    weekdayLists: removeWithin(tokens, weekdayLists, ignoredRemarks),
    repeatPhrases: removeWithin(tokens, repeatPhrases, ignoredRemarks),
    periods: periods.map((period) =>
      isInRemark(period, remarks) ? { ...period, isInLabel: true } : period,
    ),
  };
}
