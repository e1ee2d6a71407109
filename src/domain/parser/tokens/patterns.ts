import {
  type ParseContext,
  type Role,
  setRole,
  sortByStart,
  type Span,
  type Token,
} from './token';
import { splitWords } from './vocabulary';

type Slot = { words: string[]; tags: string[]; isOptional: boolean };

export type Pattern = {
  slots: Slot[];
  /** The words and tags of each required slot. */
  requiredTerms: string[][];
};

export type Match = Span & {
  tokens: Token[];
  /** The values of the tokens that matched a `<tag>`, in order. */
  values: number[];
};

export type Rule<T> = {
  pattern: Pattern;
  /** Returns null to decline the match. */
  read: (match: Match, context: ParseContext) => T | null;
};

/**
 * Compiles a sequence of slots, such as `a? quarter past|after <number>`.
 * `|` separates alternatives, `?` makes a slot optional and `<tag>` matches a token's tag.
 */
export function compilePattern(source: string): Pattern {
  const slots = splitWords(source).map((slot) => {
    const terms = slot.replace('?', '').split('|');
    return {
      words: terms.filter((term) => !term.startsWith('<')),
      tags: terms
        .filter((term) => term.startsWith('<'))
        .map((term) => term.slice(1, -1)),
      isOptional: slot.endsWith('?'),
    };
  });
  const requiredTerms = slots
    .filter((slot) => !slot.isOptional)
    .map(({ words, tags }) => [...words, ...tags]);
  return { slots, requiredTerms };
}

export function compilePatterns(...sources: string[]): Pattern[] {
  return sources.map(compilePattern);
}

export function createRule<T>(source: string, read: Rule<T>['read']): Rule<T> {
  return { pattern: compilePattern(source), read };
}

function matchesSlot(token: Token | undefined, slot: Slot): token is Token {
  return (
    token?.role === null &&
    (slot.words.includes(token.word) || slot.tags.includes(token.tag))
  );
}

/** Matches unclaimed tokens from index `start`. Optional slots are greedy. */
export function matchPatternAt(
  tokens: Token[],
  start: number,
  pattern: Pattern,
): Match | null {
  const values: number[] = [];
  let end = start;
  for (const slot of pattern.slots) {
    const token = tokens[end];
    if (matchesSlot(token, slot)) {
      if (slot.tags.includes(token.tag)) values.push(token.value);
      end += 1;
    } else if (!slot.isOptional) {
      return null;
    }
  }
  return { start, end, values, tokens: tokens.slice(start, end) };
}

export function matchAnyPatternAt(
  tokens: Token[],
  start: number,
  patterns: Pattern[],
): Match | null {
  for (const pattern of patterns) {
    const match = matchPatternAt(tokens, start, pattern);
    if (match) return match;
  }
  return null;
}

function canMatch({ terms }: ParseContext, pattern: Pattern): boolean {
  return pattern.requiredTerms.every((slotTerms) =>
    slotTerms.some((term) => terms.has(term)),
  );
}

/** Returns every match in text order, and claims nothing. */
export function findMatches(
  context: ParseContext,
  patterns: Pattern[],
): Match[] {
  const matches: Match[] = [];
  for (const pattern of patterns) {
    if (!canMatch(context, pattern)) continue;
    for (let index = 0; index < context.tokens.length; index += 1) {
      const match = matchPatternAt(context.tokens, index, pattern);
      if (match) matches.push(match);
    }
  }
  return sortByStart(matches);
}

/** Applies `rules` in order, and claims each accepted match for `role`. */
export function applyRules<T extends object>(
  context: ParseContext,
  role: Role,
  rules: Rule<T>[],
): (T & Span)[] {
  const mentions: (T & Span)[] = [];
  for (const { pattern, read } of rules) {
    if (!canMatch(context, pattern)) continue;
    for (let index = 0; index < context.tokens.length; index += 1) {
      const match = matchPatternAt(context.tokens, index, pattern);
      const value = match && read(match, context);
      if (!match || !value) continue;
      const mention = { start: match.start, end: match.end, ...value };
      setRole(context.tokens, mention, role);
      mentions.push(mention);
    }
  }
  return sortByStart(mentions);
}

/** Creates rules that accept every match. */
export function createClaimRules(...sources: string[]): Rule<object>[] {
  return sources.map((source) => createRule(source, () => ({})));
}
