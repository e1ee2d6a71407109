import { createToken } from './createToken';
import {
  compilePatterns,
  findMatches,
  type Match,
  type PatternSet,
} from './patterns';
import { joinText, type Token } from './token';

/** Returns the word that replaces the match, or null to decline it. */
type GetWord = (match: Match, tokens: Token[]) => string | null;

export type RewriteSet = {
  patterns: PatternSet;
  replacements: (string | GetWord)[];
};

/** Each key is a pattern, and its value is the word that replaces a match. */
export function compileRewrites(
  replacementsByPattern: Record<string, string | GetWord>,
): RewriteSet {
  return {
    patterns: compilePatterns(...Object.keys(replacementsByPattern)),
    replacements: Object.values(replacementsByPattern),
  };
}

export function rewriteIf(
  predicate: (match: Match, tokens: Token[]) => boolean,
  word: string,
): GetWord {
  return (match, tokens) => (predicate(match, tokens) ? word : null);
}

/** Merges each match into one token, from left to right. The token keeps the user's text. */
export function applyRewrites(
  tokens: Token[],
  { patterns, replacements }: RewriteSet,
): Token[] {
  const rewrittenTokens: Token[] = [];
  let index = 0;
  for (const match of findMatches(tokens, patterns)) {
    if (match.start < index) continue;
    const replacement = replacements[match.patternIndex];
    const word =
      typeof replacement === 'function'
        ? replacement(match, tokens)
        : replacement;
    if (!word) continue;
    rewrittenTokens.push(
      ...tokens.slice(index, match.start),
      createToken(
        joinText(match.tokens),
        match.tokens[0]?.separator ?? '',
        word,
      ),
    );
    index = match.end;
  }
  return index === 0 ? tokens : rewrittenTokens.concat(tokens.slice(index));
}
