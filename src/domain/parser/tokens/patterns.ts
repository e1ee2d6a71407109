import { sortBy } from '../sortBy';
import { registerTerm } from './termIds';
import type { Span, Token } from './token';
import { splitWords } from './vocabulary';

type Slot = { termIds: number[]; isOptional: boolean; minTermLength: number };

type Pattern = {
  index: number;
  slots: Slot[];
  /** The required slot that `findMatches` scans for. */
  anchorIndex: number;
};

export type PatternSet = {
  patterns: Pattern[];
  /** Indexed by term id. */
  patternsByAnchor: (Pattern[] | undefined)[];
};

export type Match = Span & {
  patternIndex: number;
  tokens: Token[];
  /** The values of the tokens that matched a `<tag>`, in order. */
  values: number[];
};

function compileSlot(source: string): Slot {
  const terms = source.replace('?', '').split('|');
  return {
    termIds: terms.map(registerTerm),
    isOptional: source.endsWith('?'),
    minTermLength: Math.min(...terms.map(({ length }) => length)),
  };
}

function compilePattern(source: string, index: number): Pattern {
  const slots = splitWords(source).map(compileSlot);
  // Long words are rare, so they cause the fewest match attempts.
  const lengths = slots.map((slot) =>
    slot.isOptional ? 0 : slot.minTermLength,
  );
  return { index, slots, anchorIndex: lengths.indexOf(Math.max(...lengths)) };
}

/**
 * Each source is a sequence of slots, such as `a? quarter past|after <number>`.
 * `|` separates alternatives, `?` makes a slot optional and `<tag>` matches a token's tag.
 */
export function compilePatterns(...sources: string[]): PatternSet {
  const patterns = sources.map(compilePattern);
  const patternsByAnchor: PatternSet['patternsByAnchor'] = [];
  for (const pattern of patterns) {
    for (const termId of pattern.slots[pattern.anchorIndex]?.termIds ?? [])
      (patternsByAnchor[termId] ??= []).push(pattern);
  }
  return { patterns, patternsByAnchor };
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

/** Adds the matches of `patterns` that can have their anchor at `tokenIndex`. */
function collectMatches(
  tokens: Token[],
  tokenIndex: number,
  patterns: Pattern[],
  matches: Match[],
): void {
  for (const pattern of patterns) {
    const firstStart = Math.max(0, tokenIndex - pattern.anchorIndex);
    for (let start = firstStart; start <= tokenIndex; start += 1) {
      const match = matchPattern(tokens, start, pattern);
      if (match) matches.push(match);
    }
  }
}

/** Returns the matches in text order, and claims nothing. They can overlap or repeat. */
export function findMatches(
  tokens: Token[],
  { patternsByAnchor }: PatternSet,
): Match[] {
  const matches: Match[] = [];
  for (let index = 0; index < tokens.length; index += 1) {
    const token = tokens[index];
    if (token?.role !== null) continue;
    const wordPatterns = token.wordId && patternsByAnchor[token.wordId];
    const tagPatterns = token.tagId && patternsByAnchor[token.tagId];
    if (wordPatterns) collectMatches(tokens, index, wordPatterns, matches);
    if (tagPatterns) collectMatches(tokens, index, tagPatterns, matches);
  }
  return sortBy(matches, ({ start, patternIndex }) => [start, patternIndex]);
}

/** Returns the match of the first pattern that matches at `start`. */
export function findMatchAt(
  tokens: Token[],
  start: number,
  { patterns }: PatternSet,
): Match | undefined {
  for (const pattern of patterns) {
    const match = matchPattern(tokens, start, pattern);
    if (match) return match;
  }
  return undefined;
}
