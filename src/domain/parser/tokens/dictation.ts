import type { Replacement } from './createToken';
import { hasWord, type Token } from './token';
import { createWordSet, TIME_SUFFIXES } from './vocabulary';

const HESITATIONS = createWordSet('um umm ummm uh uhh uhm er erm ah hmm hm eh');
const STUTTERED_WORDS = createWordSet(
  'at in on the a an my me set wake every to i',
);

const WORD_BY_SPLIT_FORM = new Map(
  Object.entries({
    'a m': 'am',
    'p m': 'pm',
    'o clock': 'oclock',
    '0 clock': 'oclock',
    'to morrow': 'tomorrow',
    'to night': 'tonight',
    'mid night': 'midnight',
    'mid day': 'noon',
    'week day': 'weekday',
    'work day': 'weekday',
    'working day': 'weekday',
    'business day': 'weekday',
    'school day': 'weekday',
    'week end': 'weekend',
    'week ends': 'weekend',
    'week night': 'weeknight',
    'week nights': 'weeknight',
    'school nights': 'weeknight',
    'bi weekly': 'biweekly',
    'thank you': 'thanks',
  }),
);
const SPLIT_FORM_PREFIXES = new Set(
  [...WORD_BY_SPLIT_FORM.keys()].map((form) => form.split(' ')[0]),
);

const NUMBER_BY_HOMOPHONE = new Map(
  Object.entries({
    won: '1',
    to: '2',
    too: '2',
    tree: '3',
    for: '4',
    fore: '4',
    ate: '8',
  }),
);
const NUMBER_PREPOSITIONS = createWordSet('at for in past');

export function removeDisfluencies(tokens: Token[]): Token[] {
  return tokens
    .map((token, index) =>
      hasWord(tokens[index - 1], HESITATIONS)
        ? { ...token, separator: ' ' }
        : token,
    )
    .filter((token) => !HESITATIONS.has(token.word) || token.text === 'ER')
    .filter(
      ({ word }, index, fluentTokens) =>
        !STUTTERED_WORDS.has(word) || word !== fluentTokens[index - 1]?.word,
    );
}

/** "p.m." is "pm", and "week days" is "weekday". */
export function readSplitWord(
  tokens: Token[],
  index: number,
): Replacement | null {
  const prefix = tokens[index]?.word;
  if (!SPLIT_FORM_PREFIXES.has(prefix)) return null;
  const word = WORD_BY_SPLIT_FORM.get(`${prefix} ${tokens[index + 1]?.word}`);
  return word ? { word, tokenCount: 2 } : null;
}

/** "at for thirty" is "at 4 30". A homophone counts only where a number must stand. */
export function readHomophone(
  tokens: Token[],
  index: number,
): Replacement | null {
  const homophone = tokens[index]?.word ?? '';
  const word = NUMBER_BY_HOMOPHONE.get(homophone);
  if (!word || !hasWord(tokens[index - 1], NUMBER_PREPOSITIONS)) return null;
  const next = tokens[index + 1];
  const isNumber =
    homophone === 'ate' ||
    hasWord(next, TIME_SUFFIXES) ||
    next?.tag === 'unit' ||
    (next?.tag === 'number' &&
      next.value > 12 &&
      next.value < 60 &&
      tokens[index + 2]?.tag !== 'unit');
  return isNumber ? { word, tokenCount: 1 } : null;
}
