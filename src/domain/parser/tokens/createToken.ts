import { getTermId, UNKNOWN_TERM_ID } from './termIds';
import type { Tag, Token } from './token';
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

const NUMERIC_FORMATS: { tag: Tag; pattern: RegExp }[] = [
  { tag: 'number', pattern: /^\d+$/ },
  { tag: 'clock', pattern: /^\d+[:;]/ },
  { tag: 'decimal', pattern: /^\d*\.\d+$/ },
  { tag: 'ordinal', pattern: /^\d+(st|nd|rd|th)$/ },
  { tag: 'numericDate', pattern: /^\d+[-/.]\d\d?\b/ },
];

const ORDINARY_WORD: Classification = { tag: 'word', value: 0 };

function classifyWord(word: string): Classification {
  const startsWithLetter = word >= 'a';
  if (startsWithLetter) return KEYWORDS.get(word) ?? ORDINARY_WORD;
  const format = NUMERIC_FORMATS.find(({ pattern }) => pattern.test(word));
  return format ? { tag: format.tag, value: parseFloat(word) } : ORDINARY_WORD;
}

export function createToken(
  text: string,
  separator: string,
  word: string,
): Token {
  const { tag, value } = classifyWord(word);
  const tagId = tag === 'word' ? UNKNOWN_TERM_ID : getTermId(`<${tag}>`);
  return {
    text,
    separator,
    word,
    tag,
    wordId: getTermId(word),
    tagId,
    value,
    role: null,
  };
}
