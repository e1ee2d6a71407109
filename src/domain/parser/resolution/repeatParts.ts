import { removeRetracted } from '../mentions/corrections';
import type { Mentions } from '../mentions/findMentions';
import type { RepeatPhrase } from '../mentions/repeatPhrases';
import type { WeekdayList } from '../mentions/weekdayLists';
import {
  compilePatterns,
  findMatches,
  type PatternSet,
} from '../tokens/patterns';
import {
  precedesContentWord,
  setRole,
  type Span,
  type Token,
} from '../tokens/token';
import { createWordSet } from '../tokens/vocabulary';

/** The day mentions, grouped by what they say about a repeat. */
export type RepeatParts = {
  lists: WeekdayList[];
  exceptions: WeekdayList[];
  phraseTypes: RepeatPhrase['type'][];
  hasSingleDay: boolean;
  hasStartDay: boolean;
  hasEndDay: boolean;
};

const EXCEPTION_PREFIXES = compilePatterns(
  'but? except|no|not|never|without|skip|skipping for|on|including? the?',
  'but|bar|save|accept|expect for|on?',
  'other than on?',
  'apart|aside from on?',
);
const START_PREFIXES = compilePatterns(
  'starting|beginning|start|starts|from|effective on|from? this|next?',
);
const END_PREFIXES = compilePatterns(
  'until|through|ending|ends on? this|next?',
);

const DAILY_ADJECTIVES = createWordSet('daily nightly repeat');
const REPEAT_ADJECTIVES = new Set([
  ...DAILY_ADJECTIVES,
  ...createWordSet('weekly weekday weekend'),
]);

/** Returns the spans that follow one of `prefixes`, and claims those prefixes. */
export function claimPrefixes<T extends Span>(
  tokens: Token[],
  prefixes: PatternSet,
  spans: T[],
): T[] {
  if (spans.length === 0) return [];
  const matches = findMatches(tokens, prefixes);
  return spans.filter((span) => {
    const prefix = matches.find(({ end }) => end === span.start);
    if (prefix) setRole(tokens, prefix, 'day');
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

function getIntroducer(tokens: Token[], { start }: Span): string {
  return tokens[start - (tokens[start - 1]?.word === 'on' ? 2 : 1)]?.word ?? '';
}

export function findRepeatParts(
  tokens: Token[],
  { days, weekdayLists, repeatPhrases }: Mentions,
): RepeatParts {
  const allSpans: Span[] = [...days, ...weekdayLists, ...repeatPhrases];
  // The only day in "the sale ends Friday" is the alarm's day, and not a bound.
  const possibleBounds = allSpans.filter(
    (span) =>
      allSpans.length > 1 ||
      !/^(starts|ends)$/.test(getIntroducer(tokens, span)),
  );
  const exceptions = claimPrefixes(tokens, EXCEPTION_PREFIXES, weekdayLists);
  const starts = claimPrefixes(tokens, START_PREFIXES, possibleBounds);
  const ends = claimPrefixes(tokens, END_PREFIXES, possibleBounds);
  const qualifiers = [...exceptions, ...starts, ...ends];
  const mainSpans = removeRetracted(tokens, allSpans).filter(
    (span) => !qualifiers.includes(span),
  );

  const hasSingleDay = days.some((day) => mainSpans.includes(day));
  let lists = weekdayLists.filter((list) => mainSpans.includes(list));
  let phrases = repeatPhrases.filter((phrase) => mainSpans.includes(phrase));
  if (hasSingleDay || lists.length > 1)
    lists = releaseAdjectives(tokens, lists, REPEAT_ADJECTIVES);
  if (hasSingleDay || lists.length > 0) {
    phrases = releaseAdjectives(
      tokens,
      phrases,
      hasSingleDay ? REPEAT_ADJECTIVES : DAILY_ADJECTIVES,
    );
  }
  return {
    lists,
    exceptions,
    phraseTypes: phrases.map(({ type }) => type),
    hasSingleDay,
    hasStartDay: starts.length > 0,
    hasEndDay: ends.length > 0,
  };
}
