import type { Replacement } from './createToken';
import { isContentWord, type Token } from './token';

const WORD_BY_SUFFIX = new Map(
  Object.entries({
    a: 'am',
    an: 'am',
    amm: 'am',
    p: 'pm',
    pn: 'pm',
    pmm: 'pm',
    clock: 'oclock',
    h: 'hour',
    m: 'minute',
    s: 'sec',
    d: 'day',
  }),
);

/** Expands the letters after a number: "7a" is "7 am", and "15m" is "15 minute". */
export function readLetterSuffix(
  tokens: Token[],
  index: number,
): Replacement | null {
  const token = tokens[index];
  const word = token && WORD_BY_SUFFIX.get(token.word);
  if (!word || !/\d$/.test(tokens[index - 1]?.word ?? '')) return null;
  const next = tokens[index + 1];
  if (next?.word === 'clock') return { word: 'oclock', tokenCount: 2 };
  const isArticle =
    (token.word === 'a' || token.word === 'an') &&
    token.separator !== '' &&
    (isContentWord(next) || next?.tag === 'unit' || next?.word === 'alarm');
  return isArticle ? null : { word, tokenCount: 1 };
}
