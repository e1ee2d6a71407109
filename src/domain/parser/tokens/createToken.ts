import { joinText, type Tag, type Token } from './token';
import { MONTH_NAMES, UNIT_MINUTES, WEEKDAY_NAMES } from './vocabulary';

type Classification = Pick<Token, 'tag' | 'value'>;

const KEYWORDS = new Map<string, Classification>();
WEEKDAY_NAMES.forEach((name, value) => {
  KEYWORDS.set(name, { tag: 'weekday', value });
  KEYWORDS.set(`${name}s`, { tag: 'weekday', value });
});
MONTH_NAMES.forEach((name, value) =>
  KEYWORDS.set(name, { tag: 'month', value }),
);
UNIT_MINUTES.forEach((value, name) =>
  KEYWORDS.set(name, { tag: 'unit', value }),
);

const NUMERIC_FORMATS: [Tag, RegExp][] = [
  ['number', /^\d+$/],
  ['clock', /^\d+[:;]/],
  ['decimal', /^\d*\.\d+$/],
  ['ordinal', /^\d+(st|nd|rd|th)$/],
  ['numericDate', /^\d+[-/.]/],
];

function classifyWord(word: string): Classification {
  const format = /^[\d.]/.test(word)
    ? NUMERIC_FORMATS.find(([, pattern]) => pattern.test(word))
    : undefined;
  if (format) return { tag: format[0], value: parseFloat(word) };
  return KEYWORDS.get(word) ?? { tag: 'word', value: 0 };
}

export function createToken(
  text: string,
  separator: string,
  word: string,
): Token {
  const { tag, value } = classifyWord(word);
  return { text, separator, word, tag, value, role: null };
}

/** Replaces `tokenCount` tokens with one token that reads as `word`. */
export type Replacement = { word: string; tokenCount: number };

export function replaceTokens(
  tokens: Token[],
  readReplacement: (tokens: Token[], index: number) => Replacement | null,
): Token[] {
  const result: Token[] = [];
  let nextIndex = 0;
  tokens.forEach((token, index) => {
    if (index < nextIndex) return;
    const replacement = readReplacement(tokens, index);
    nextIndex = index + (replacement?.tokenCount ?? 1);
    result.push(
      replacement
        ? createToken(
            joinText(tokens.slice(index, nextIndex)),
            token.separator,
            replacement.word,
          )
        : token,
    );
  });
  return result;
}
