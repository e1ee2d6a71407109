import { registerTerm } from './termIds';
import type { Span, Token } from './token';
import { splitWords } from './vocabulary';

type Slot = { termIds: number[]; isOptional: boolean };

type Pattern = { index: number; slots: Slot[] };

/** Indexed by term id: the patterns whose match can start with that term. */
export type PatternSet = (Pattern[] | undefined)[];

export type Match = Span & {
  patternIndex: number;
  tokens: Token[];
  /** The values of the tokens that matched a `<tag>`, in order. */
  values: number[];
};

function compileSlot(source: string): Slot {
  return {
    termIds: source.replace('?', '').split('|').map(registerTerm),
    isOptional: source.endsWith('?'),
  };
}

/**
 * Each source is a sequence of slots, such as `a? quarter past|after <number>`.
 * `|` separates alternatives, `?` makes a slot optional and `<tag>` matches a token's tag.
 */
export function compilePatterns(...sources: string[]): PatternSet {
  const patternSet: PatternSet = [];
  sources.forEach((source, index) => {
    const slots = splitWords(source).map(compileSlot);
    const firstSlots = slots.slice(
      0,
      slots.findIndex((slot) => !slot.isOptional) + 1,
    );
    for (const termId of new Set(firstSlots.flatMap((slot) => slot.termIds))) {
      (patternSet[termId] ??= []).push({ index, slots });
    }
  });
  return patternSet;
}

/** Matches unclaimed tokens only. Optional slots are greedy. */
function matchPattern(
  tokens: Token[],
  start: number,
  { index, slots }: Pattern,
): Match | null {
  const values: number[] = [];
  let end = start;
  for (const { termIds, isOptional } of slots) {
    const token = tokens[end];
    if (token?.role === null && termIds.includes(token.wordId)) {
      end += 1;
    } else if (token?.role === null && termIds.includes(token.tagId)) {
      values.push(token.value);
      end += 1;
    } else if (!isOptional) {
      return null;
    }
  }
  return {
    start,
    end,
    patternIndex: index,
    values,
    tokens: tokens.slice(start, end),
  };
}

function collectMatches(
  tokens: Token[],
  start: number,
  patterns: Pattern[],
  matches: Match[],
): void {
  for (const pattern of patterns) {
    const match = matchPattern(tokens, start, pattern);
    if (match) matches.push(match);
  }
}

/** Returns every match that starts from `firstIndex` to `lastIndex`, in text order, and claims nothing. */
export function findMatches(
  tokens: Token[],
  patternSet: PatternSet,
  firstIndex = 0,
  lastIndex = tokens.length - 1,
): Match[] {
  const matches: Match[] = [];
  for (let start = firstIndex; start <= lastIndex; start += 1) {
    const token = tokens[start];
    if (token?.role !== null) continue;
    const wordPatterns = patternSet[token.wordId];
    const tagPatterns = patternSet[token.tagId];
    if (wordPatterns) collectMatches(tokens, start, wordPatterns, matches);
    if (tagPatterns) collectMatches(tokens, start, tagPatterns, matches);
  }
  return matches;
}

export function findMatchAt(
  tokens: Token[],
  start: number,
  patternSet: PatternSet,
): Match | undefined {
  return findMatches(tokens, patternSet, start, start)[0];
}
