import type { Match } from './patterns';
import { compileRewrites } from './rewrites';
import { startsClause } from './token';
import { splitWords } from './vocabulary';

const CARDINALS = splitWords(`
  one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`);

const ORDINALS = splitWords(`
  first second third fourth fifth sixth seventh eighth ninth tenth eleventh
  twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth
  nineteenth twentieth`);

const TENS = splitWords(
  'twenty thirty forty fifty sixty seventy eighty ninety',
);

const VALUE_BY_WORD = new Map([
  ...CARDINALS.map((word, index) => [word, index + 1] as const),
  ...ORDINALS.map((word, index) => [word, index + 1] as const),
  ...TENS.map((word, index) => [word, 20 + 10 * index] as const),
]);

const TENS_SLOT = TENS.join('|');
const CARDINAL_DIGIT_SLOT = CARDINALS.slice(0, 9).join('|');
const ORDINAL_DIGIT_SLOT = ORDINALS.slice(0, 9).join('|');

/** Sums the matched words. Returns null for "twenty, five", which is two numbers. */
function formatSum({ tokens }: Match, prefix = '', suffix = ''): string | null {
  if (tokens.slice(1).some(startsClause)) return null;
  const sum = tokens.reduce(
    (total, { word, value }) => total + (VALUE_BY_WORD.get(word) ?? value),
    0,
  );
  return prefix + sum + suffix;
}

function formatHundreds({ tokens: [count] }: Match, remainder: string): string {
  return `${count?.word === 'a' ? 1 : count?.word}${remainder.padStart(2, '0')}`;
}

/** "forty-five" is "45", "oh five" is "05" and "twenty first" is "21th". */
export const NUMBER_WORD_REWRITES = compileRewrites({
  [`oh|o|zero ${CARDINAL_DIGIT_SLOT}|zero|0|1|2|3|4|5|6|7|8|9`]: (match) =>
    formatSum(match, '0'),
  [`${TENS_SLOT} ${CARDINAL_DIGIT_SLOT}`]: (match) => formatSum(match),
  [`${TENS_SLOT} ${ORDINAL_DIGIT_SLOT}`]: (match) => formatSum(match, '', 'th'),
  [`${CARDINALS.join('|')}|${TENS_SLOT}`]: (match) => formatSum(match),
  [ORDINALS.join('|')]: (match) => formatSum(match, '', 'th'),
  zero: '0',
  thirtieth: '30th',
});

/** "06 hundred" is "0600", "a hundred and 20" is "120" and "2 point 5" is "2.5". */
export const COMPOUND_NUMBER_REWRITES = compileRewrites({
  '<number>|a hundred and? <number>': (match) => {
    const remainder = match.tokens[match.tokens.length - 1]?.word ?? '';
    return remainder.length <= 2 ? formatHundreds(match, remainder) : null;
  },
  '<number>|a hundred': (match) => formatHundreds(match, ''),
  '<number> point|dot|colon <number>': ({ tokens: [whole, , fraction] }) =>
    `${whole?.word}.${fraction?.word}`,
});
