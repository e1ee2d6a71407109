import { ALL_DAYS } from '~/domain/schedule';

import { removeRetracted } from '../mentions/corrections';
import type { Mentions } from '../mentions/findMentions';
import type { RepeatPhrase } from '../mentions/repeatPhrases';
import type { WeekdayList } from '../mentions/weekdayLists';
import { compilePatterns, findMatches, type Pattern } from '../tokens/patterns';
import {
  isContentWord,
  type ParseContext,
  precedesContentWord,
  setRole,
  type Span,
  type Token,
} from '../tokens/token';
import { createWordSet } from '../tokens/vocabulary';
import type { RepeatBound } from '../types';

export type Repeat = {
  /** Null for "weekly" without a weekday, which repeats on the day of the first ring. */
  days: number[] | null;
  ignoredBounds: RepeatBound[];
};

const EXCEPTION_PREFIXES = compilePatterns(
  'but? except|not|never|without|skip|skipping for|on|including? the?',
  'but|bar|accept|expect for|on?',
  'other than on?',
  'apart|aside from on?',
);
const START_PREFIXES = compilePatterns(
  'starting|beginning|start|starts|from|effective on|from? this|next?',
);
const END_PREFIXES = compilePatterns(
  'until|through|ending|ends on? this|next?',
);
const EVERY_PREFIXES = compilePatterns('every|all single? week? on?');
const SINGLE_WEEK_PREFIXES = compilePatterns(
  'this|next coming?',
  'the? next <number>',
);

const DAILY_ADJECTIVES = createWordSet('daily nightly repeat');
const REPEAT_ADJECTIVES = new Set([
  ...DAILY_ADJECTIVES,
  'weekly',
  'weekday',
  'weekend',
]);

/** Returns the spans that follow one of `prefixes`, and claims those prefixes. */
function claimPrefixes<T extends Span>(
  context: ParseContext,
  prefixes: Pattern[],
  spans: T[],
): T[] {
  if (spans.length === 0) return [];
  const matches = findMatches(context, prefixes);
  return spans.filter((span) => {
    const prefix = matches.find(({ end }) => end === span.start);
    if (prefix) setRole(context.tokens, prefix, 'day');
    return prefix !== undefined;
  });
}

/** "Daily standup" keeps its adjective when other words give the days. */
function releaseAdjectives<T extends Span>(
  tokens: Token[],
  spans: T[],
  adjectives: Set<string>,
): T[] {
  return spans.filter((span) => {
    const isAdjective =
      adjectives.has(tokens[span.start]?.text.toLowerCase() ?? '') &&
      precedesContentWord(tokens, span);
    if (isAdjective) setRole(tokens, span, 'label');
    return !isAdjective;
  });
}

function getDays(lists: WeekdayList[]): number[] {
  return lists.flatMap(({ days }) => days);
}

/** Returns null for a one-off request. */
export function selectRepeat(
  context: ParseContext,
  mentions: Mentions,
  hasRepeatLength: boolean,
): Repeat | null {
  const { tokens } = context;
  const allSpans = [
    ...mentions.days,
    ...mentions.weekdayLists,
    ...mentions.repeatPhrases,
  ];
  const exceptions = claimPrefixes(
    context,
    EXCEPTION_PREFIXES,
    mentions.weekdayLists,
  );
  const starts: Span[] = claimPrefixes(context, START_PREFIXES, allSpans);
  const ends: Span[] = claimPrefixes(context, END_PREFIXES, allSpans);
  const qualifiers = [...exceptions, ...starts, ...ends];
  const selectUnqualified = <T extends Span>(spans: T[]): T[] =>
    removeRetracted(tokens, spans, allSpans).filter(
      (span) => !qualifiers.includes(span),
    );

  const hasSingleDay = selectUnqualified(mentions.days).length > 0;
  const allLists = selectUnqualified(mentions.weekdayLists);
  const lists =
    hasSingleDay || allLists.length > 1
      ? releaseAdjectives(tokens, allLists, REPEAT_ADJECTIVES)
      : allLists;
  const namesDays = hasSingleDay || lists.length > 0;
  const allPhrases = selectUnqualified(mentions.repeatPhrases);
  const phrases = namesDays
    ? releaseAdjectives(
        tokens,
        allPhrases,
        hasSingleDay ? REPEAT_ADJECTIVES : DAILY_ADJECTIVES,
      )
    : allPhrases;
  const hasPhrase = (...types: RepeatPhrase['type'][]): boolean =>
    phrases.some(({ type }) => types.includes(type));

  const everyLists = claimPrefixes(context, EVERY_PREFIXES, lists);
  const repeatingLists = lists.filter(
    (list) => list.isPlural || everyLists.includes(list),
  );
  const hasEnd =
    hasRepeatLength || hasPhrase('dailyWithEnd') || ends.length > 0;
  const isRepeating =
    repeatingLists.length > 0 ||
    hasPhrase('daily', 'weekly', 'recurring') ||
    (hasEnd && !hasSingleDay) ||
    (exceptions.length > 0 && !namesDays);
  if (!isRepeating) return null;

  // "Sunday" in "plan Sunday lunch every Friday" is part of the label.
  const labelLists = lists.filter(
    (list) =>
      repeatingLists.length > 0 &&
      !repeatingLists.includes(list) &&
      (precedesContentWord(tokens, list) ||
        isContentWord(tokens[list.start - 1])),
  );
  for (const list of labelLists) setRole(tokens, list, 'label');
  const namedDays = getDays(lists.filter((list) => !labelLists.includes(list)));
  const excludedDays = getDays(exceptions);
  const days = ALL_DAYS.filter(
    (day) =>
      (namedDays.length === 0 || namedDays.includes(day)) &&
      !excludedDays.includes(day),
  );

  const isSingleWeek =
    claimPrefixes(context, SINGLE_WEEK_PREFIXES, lists).length > 0;
  const ignoredBounds: RepeatBound[] = [];
  if (starts.length > 0 || hasPhrase('nextWeek')) ignoredBounds.push('start');
  if (hasEnd || isSingleWeek || hasPhrase('end', 'thisWeek', 'nextWeek'))
    ignoredBounds.push('end');
  const isWeekly =
    namedDays.length === 0 && hasPhrase('weekly') && !hasPhrase('daily');
  return { days: isWeekly ? null : days, ignoredBounds };
}
