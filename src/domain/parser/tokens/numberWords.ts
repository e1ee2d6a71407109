import type { Replacement } from './createToken';
import { hasWord, startsClause, type Token } from './token';
import { createWordSet, splitWords } from './vocabulary';

function mapWordsToValues(
  words: string,
  firstValue: number,
  step = 1,
): Map<string, number> {
  return new Map(
    splitWords(words).map((word, index) => [word, firstValue + index * step]),
  );
}

const TENS = mapWordsToValues(
  'twenty thirty forty fifty sixty seventy eighty ninety',
  20,
  10,
);

const CARDINALS = new Map([
  ...mapWordsToValues(
    `zero one two three four five six seven eight nine ten eleven twelve
    thirteen fourteen fifteen sixteen seventeen eighteen nineteen`,
    0,
  ),
  ...TENS,
]);

const ORDINALS = mapWordsToValues(
  `first second third fourth fifth sixth seventh eighth ninth tenth eleventh
  twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth
  nineteenth twentieth`,
  1,
).set('thirtieth', 30);

const DECIMAL_SEPARATORS = createWordSet('point dot colon');
const ZERO_WORDS = createWordSet('oh o zero');
const NUMBER_WORDS = new Set([
  ...CARDINALS.keys(),
  ...ORDINALS.keys(),
  ...ZERO_WORDS,
]);

function readDigit(
  token: Token | undefined,
  values: Map<string, number>,
): number | null {
  if (token === undefined || startsClause(token)) return null;
  const value = values.get(token.word);
  return value !== undefined && value < 10 ? value : null;
}

/** "oh five" is "05". */
function readLeadingZero(next: Token | undefined): Replacement | null {
  const isNumeral =
    next?.tag === 'number' && next.word.length === 1 && !startsClause(next);
  const digit = isNumeral ? next.value : readDigit(next, CARDINALS);
  return digit === null ? null : { word: `0${digit}`, tokenCount: 2 };
}

/** "forty-five" is "45", and "twenty first" is the ordinal 21. */
function readCompound(
  tens: number,
  next: Token | undefined,
): Replacement | null {
  const cardinalDigit = readDigit(next, CARDINALS);
  if (cardinalDigit) return { word: `${tens + cardinalDigit}`, tokenCount: 2 };
  const ordinalDigit = readDigit(next, ORDINALS);
  return ordinalDigit
    ? { word: `${tens + ordinalDigit}th`, tokenCount: 2 }
    : null;
}

export function readNumberWord(
  tokens: Token[],
  index: number,
): Replacement | null {
  const word = tokens[index]?.word ?? '';
  if (!NUMBER_WORDS.has(word)) return null;
  const tens = TENS.get(word);
  const twoWordNumber = tens
    ? readCompound(tens, tokens[index + 1])
    : ZERO_WORDS.has(word) && readLeadingZero(tokens[index + 1]);
  if (twoWordNumber) return twoWordNumber;
  if (CARDINALS.has(word))
    return { word: `${CARDINALS.get(word)}`, tokenCount: 1 };
  return ORDINALS.has(word)
    ? { word: `${ORDINALS.get(word)}th`, tokenCount: 1 }
    : null;
}

/** "oh six hundred" is "0600", and "a hundred and twenty" is "120". */
export function readHundreds(
  tokens: Token[],
  index: number,
): Replacement | null {
  const token = tokens[index];
  if (
    tokens[index + 1]?.word !== 'hundred' ||
    (token?.tag !== 'number' && token?.word !== 'a')
  )
    return null;
  const hundreds = token.word === 'a' ? '1' : token.word;
  const remainderOffset = tokens[index + 2]?.word === 'and' ? 3 : 2;
  const remainder = tokens[index + remainderOffset];
  return remainder?.tag === 'number' && remainder.word.length <= 2
    ? {
        word: hundreds + remainder.word.padStart(2, '0'),
        tokenCount: remainderOffset + 1,
      }
    : { word: `${hundreds}00`, tokenCount: 2 };
}

/** "two point five" is "2.5". */
export function readSpokenDecimal(
  tokens: Token[],
  index: number,
): Replacement | null {
  const whole = tokens[index];
  const fraction = tokens[index + 2];
  return whole?.tag === 'number' &&
    fraction?.tag === 'number' &&
    hasWord(tokens[index + 1], DECIMAL_SEPARATORS)
    ? { word: `${whole.word}.${fraction.word}`, tokenCount: 3 }
    : null;
}
