import { ALL_DAYS } from '~/domain/schedule';

import type { Mentions } from '../mentions/findMentions';
import type { RepeatPhrase } from '../mentions/repeatPhrases';
import type { WeekdayList } from '../mentions/weekdayLists';
import { compilePatterns } from '../tokens/patterns';
import {
  isContentWord,
  precedesContentWord,
  setRole,
  type Token,
} from '../tokens/token';
import type { RepeatBound } from '../types';
import {
  claimPrefixes,
  findRepeatParts,
  type RepeatParts,
} from './repeatParts';

export type Repeat = {
  /** Null for "weekly" without a weekday, which repeats on the day of the first ring. */
  days: number[] | null;
  ignoredBounds: RepeatBound[];
};

const EVERY_PREFIXES = compilePatterns('every|all single? on?');
const SINGLE_WEEK_PREFIXES = compilePatterns(
  'this|next coming?',
  'the? next <number>',
);

function hasPhrase(
  { phraseTypes }: RepeatParts,
  ...types: RepeatPhrase['type'][]
): boolean {
  return types.some((type) => phraseTypes.includes(type));
}

/** Returns the weekdays to ring on. "Sunday" in "plan Sunday lunch every Friday" goes to the label. */
function selectNamedDays(
  tokens: Token[],
  lists: WeekdayList[],
  repeatingLists: WeekdayList[],
): number[] {
  return lists.flatMap((list) => {
    const isInLabel =
      repeatingLists.length > 0 &&
      !repeatingLists.includes(list) &&
      (precedesContentWord(tokens, list) ||
        isContentWord(tokens[list.start - 1]));
    if (isInLabel) setRole(tokens, list, 'label');
    return isInLabel ? [] : list.days;
  });
}

function getIgnoredBounds(
  tokens: Token[],
  parts: RepeatParts,
  hasEnd: boolean,
): RepeatBound[] {
  const isSingleWeek =
    claimPrefixes(tokens, SINGLE_WEEK_PREFIXES, parts.lists).length > 0 ||
    hasPhrase(parts, 'thisWeek', 'nextWeek');
  const bounds: RepeatBound[] = [];
  if (parts.hasStartDay || hasPhrase(parts, 'nextWeek', 'month'))
    bounds.push('start');
  if (hasEnd || isSingleWeek || hasPhrase(parts, 'end', 'month'))
    bounds.push('end');
  return bounds;
}

/** Returns null for a one-off request. */
export function selectRepeat(
  tokens: Token[],
  mentions: Mentions,
  hasRepeatLength: boolean,
): Repeat | null {
  const { days, weekdayLists, repeatPhrases } = mentions;
  const dayMentionCount =
    days.length + weekdayLists.length + repeatPhrases.length;
  if (dayMentionCount === 0 && !hasRepeatLength) return null;

  const parts = findRepeatParts(tokens, mentions);
  const { lists, exceptions, hasSingleDay } = parts;
  const everyLists = claimPrefixes(tokens, EVERY_PREFIXES, lists);
  const repeatingLists = lists.filter(
    (list) => list.isPlural || everyLists.includes(list),
  );
  const hasEnd =
    hasRepeatLength || parts.hasEndDay || hasPhrase(parts, 'dailyWithEnd');

  const isStated =
    repeatingLists.length > 0 ||
    hasPhrase(parts, 'daily', 'weekly', 'recurring');
  // "At 7 for 5 days", "at 7 except Sunday" and "at 7 this week".
  const isImplied =
    hasEnd ||
    (lists.length === 0 &&
      (exceptions.length > 0 || hasPhrase(parts, 'thisWeek')));
  if (!isStated && (hasSingleDay || !isImplied)) return null;

  const namedDays = selectNamedDays(tokens, lists, repeatingLists);
  const includedDays = namedDays.length > 0 ? namedDays : ALL_DAYS;
  const excludedDays = exceptions.flatMap(({ days }) => days);
  const isWeekly =
    namedDays.length === 0 &&
    hasPhrase(parts, 'weekly') &&
    !hasPhrase(parts, 'daily');
  return {
    days: isWeekly
      ? null
      : ALL_DAYS.filter(
          (day) => includedDays.includes(day) && !excludedDays.includes(day),
        ),
    ignoredBounds: getIgnoredBounds(tokens, parts, hasEnd),
  };
}
