import type { Replacement } from './createToken';
import { hasWord, type Token } from './token';
import { createWordSet, TIME_SUFFIXES } from './vocabulary';

const HESITATIONS = createWordSet('um umm ummm uh uhh uhm er erm ah hmm hm eh');
const STUTTERED_WORDS = createWordSet('at the a an my me set wake every to i');

const WORD_BY_SPLIT_FORM = new Map(
  Object.entries({
    'a m': 'am',
    'p m': 'pm',
    'o clock': 'oclock',
    'oh clock': 'oclock',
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
const REPEATED_NOUNS = createWordSet(
  'day morning evening night weekday weekend week',
);
const NUMBER_PREPOSITIONS = createWordSet('at for in past');

export function removeDisfluencies(tokens: Token[]): Token[] {
  const fluentTokens: Token[] = [];
  let followsHesitation = false;
  let previousWord = '';
  for (const token of tokens) {
    const isHesitation = HESITATIONS.has(token.word) && token.text !== 'ER';
    const isStutter =
      token.word === previousWord && STUTTERED_WORDS.has(token.word);
    if (!isHesitation && !isStutter) {
      // The commas in "seven, uh, fifteen" belong to the hesitation.
      fluentTokens.push(
        followsHesitation ? { ...token, separator: ' ' } : token,
      );
      previousWord = token.word;
    }
    followsHesitation = isHesitation;
  }
  return fluentTokens;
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

/** "ever Monday" is "every Monday". */
function readMisheardEvery(next: Token | undefined): Replacement | null {
  return next?.tag === 'weekday' || hasWord(next, REPEATED_NOUNS)
    ? { word: 'every', tokenCount: 1 }
    : null;
}

/** "at for thirty" is "at 4 30". A homophone counts only where a number must stand. */
export function readHomophone(
  tokens: Token[],
  index: number,
): Replacement | null {
  const homophone = tokens[index]?.word ?? '';
  if (homophone === 'ever' || homophone === 'very')
    return readMisheardEvery(tokens[index + 1]);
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
