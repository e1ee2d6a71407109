import type { Match } from './patterns';
import { compileRewrites, rewriteIf } from './rewrites';
import { isContentWord, type Token } from './token';

function followsNumber({ start }: Match, tokens: Token[]): boolean {
  return /\d$/.test(tokens[start - 1]?.word ?? '');
}

/** True for "7a" and "7 a", but not for the article in "at 7 a meeting". */
function isAmSuffix(match: Match, tokens: Token[]): boolean {
  const next = tokens[match.end];
  const isArticle =
    match.tokens[0]?.separator !== '' &&
    (isContentWord(next) || next?.tag === 'unit' || next?.word === 'alarm');
  return followsNumber(match, tokens) && !isArticle;
}

/** Expands the letters after a number: "7a" is "7 am", and "15m" is "15 minute". */
export const LETTER_SUFFIX_REWRITES = compileRewrites({
  'a? clock': rewriteIf(followsNumber, 'oclock'),
  'a|an': rewriteIf(isAmSuffix, 'am'),
  'amm|sm': rewriteIf(followsNumber, 'am'),
  'p|pn|pmm|om': rewriteIf(followsNumber, 'pm'),
  h: rewriteIf(followsNumber, 'hour'),
  m: rewriteIf(followsNumber, 'minute'),
  s: rewriteIf(followsNumber, 'sec'),
  d: rewriteIf(followsNumber, 'day'),
});
