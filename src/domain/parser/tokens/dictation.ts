import type { Match } from './patterns';
import { compileRewrites, rewriteIf } from './rewrites';
import { hasWord, type Token } from './token';
import { createWordSet, TIME_SUFFIXES } from './vocabulary';

const HESITATIONS = createWordSet('um umm ummm uh uhh uhm er erm ah hmm hm eh');
const STUTTERED_WORDS = createWordSet('at the a an my me set wake every to i');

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
      if (followsHesitation) token.separator = ' ';
      fluentTokens.push(token);
      previousWord = token.word;
    }
    followsHesitation = isHesitation;
  }
  return fluentTokens;
}

/** True for "2 after noon", and false for "ten after noon". */
function isSplitAfternoon({ start }: Match, tokens: Token[]): boolean {
  return !/^(minute|quarter|half|ten|twenty|[1-5][05])$/.test(
    tokens[start - 1]?.word ?? '',
  );
}

/** "p.m." is "pm", and "week days" is "weekday". */
export const SPLIT_WORD_REWRITES = compileRewrites({
  'a m': 'am',
  'p m': 'pm',
  'o|oh|0 clock': 'oclock',
  'to morrow': 'tomorrow',
  'to night': 'tonight',
  'mid night': 'midnight',
  'mid day': 'noon',
  'week|work|working|business|school day': 'weekday',
  'week end|ends': 'weekend',
  'week night|nights': 'weeknight',
  'school nights': 'weeknight',
  'after noon': rewriteIf(isSplitAfternoon, 'afternoon'),
  'double oh|o|zero': '00',
  'w o': 'without',
  'we r': 'were',
  'one|1 on one|1': 'one-on-one',

  'bi weekly': 'biweekly',
  'thank you': 'thanks',
});

function precedesRepeatedDay({ end }: Match, tokens: Token[]): boolean {
  return tokens[end]?.tag === 'weekday' || hasWord(tokens[end], REPEATED_NOUNS);
}

function followsPreposition({ start }: Match, tokens: Token[]): boolean {
  return hasWord(tokens[start - 1], NUMBER_PREPOSITIONS);
}

/** True if only a number fits, as in "at _ pm", "in _ hours" and "at _ thirty". */
function isNumberPosition(match: Match, tokens: Token[]): boolean {
  if (!followsPreposition(match, tokens)) return false;
  const next = tokens[match.end];
  const precedesMinutes =
    next?.tag === 'number' &&
    next.value > 12 &&
    next.value < 60 &&
    tokens[match.end + 1]?.tag !== 'unit';
  return (
    precedesMinutes || next?.tag === 'unit' || hasWord(next, TIME_SUFFIXES)
  );
}

/** "at for thirty" is "at 4 30", and "ever Monday" is "every Monday". */
export const HOMOPHONE_REWRITES = compileRewrites({
  won: rewriteIf(isNumberPosition, '1'),
  'to|too': rewriteIf(isNumberPosition, '2'),
  tree: rewriteIf(isNumberPosition, '3'),
  'for|fore': rewriteIf(isNumberPosition, '4'),
  ate: rewriteIf(followsPreposition, '8'),
  'ever|very': rewriteIf(precedesRepeatedDay, 'every'),
});
