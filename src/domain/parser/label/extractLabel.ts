import { MAX_LABEL_LENGTH, normalizeLabel } from '~/domain/alarm';

import { compilePatterns, findMatchAt } from '../tokens/patterns';
import {
  hasWord,
  isContentWord,
  joinText,
  type Role,
  type Token,
} from '../tokens/token';
import { ALARM_NOUNS, createWordSet } from '../tokens/vocabulary';
import { claimCommandPhrases } from './commandPhrases';
import { removeQuotes } from './quotedText';

/** The words that introduce a schedule phrase, as "at about" does in "at about 7". */
const PREPOSITIONS_BY_ROLE: Partial<Record<Role, Set<string>>> = {
  time: createWordSet(
    'at for by around about like exactly precisely maybe say from between until before to a an the my not is',
  ),
  day: createWordSet('for this next every by the not only'),
  duration: createWordSet('for about around like exactly a an'),
  period: createWordSet('for'),
};

/** Before these, "on" belongs to the label, as in "turn the oven on tomorrow". */
const WORDS_WITHOUT_ON = createWordSet('today tonight tomorrow on every daily');

/** Words that make no label on their own. */
const FILLER_WORDS = createWordSet(`
  get getting awake woken awakened make sure hey hi hello yo yeah yep well oh
  alright right gotta wanna gonna going lets let rings sound sounds ringing
  give dot period comma rather than possible later early once maybe much very ensure
  create add put setup schedule needs needed thats help mind`);

const LEADING_PHRASES = compilePatterns(
  'can|could|would|will you|i|we',
  'i|we really|just|will|would|may|might|am? need|want|like|have|got|gotta|wanna|must|should you? got? to?',
  'id|ill|ive|im like|need|have|got|going|gonna you? to?',
  'need|want|have|got|remember|time to',
  'dont let? me? forget',
  'do not forget',
  'make|be sure that? i|im|to?',
  'ensure|so|that|because i|im|we can|could|remember?',
  'its? time to|for',
  'go ahead',
  'on the dot',
  'instead of',
  'rather than',
  'to|for|from|about|that|of|and|so|then|because|as|at|but|also|just|with|saying|label|its',
  'hey|hi|hello|ok|yeah|yes|well|oh|alright|actually|gotta|sharp|ish|exactly',
  'a|an|the|my|our',
);

const TRAILING_WORDS = createWordSet(
  'and or but so then to for at that which is its the a an my of with ok i just',
);

function claimPrepositions(tokens: Token[]): void {
  for (let index = tokens.length - 2; index >= 0; index -= 1) {
    const token = tokens[index];
    const next = tokens[index + 1];
    if (token?.role !== null || !next?.role) continue;
    const isDayPreposition =
      token.word === 'on' &&
      next.role === 'day' &&
      !WORDS_WITHOUT_ON.has(next.word);
    if (isDayPreposition || PREPOSITIONS_BY_ROLE[next.role]?.has(token.word))
      token.role = next.role;
  }
}

function splitIntoSegments(tokens: Token[]): Token[][] {
  const segments: Token[][] = [];
  let segment: Token[] | null = null;
  for (const token of tokens) {
    if (token.role !== null && token.role !== 'label') {
      segment = null;
    } else if (segment) {
      segment.push(token);
    } else {
      token.separator = ' ';
      segment = [token];
      segments.push(segment);
    }
  }
  return segments;
}

function hasTopic(segment: Token[]): boolean {
  const namesAlarm =
    segment[0]?.word === 'to' &&
    segment.some(({ word }) => ALARM_NOUNS.has(word));
  return (
    namesAlarm ||
    segment.some(
      (token) =>
        token.role === 'label' ||
        token.tag === 'month' ||
        (isContentWord(token) && !FILLER_WORDS.has(token.word)),
    )
  );
}

function trimConnectors(tokens: Token[]): Token[] {
  const leadingPhrase = findMatchAt(tokens, 0, LEADING_PHRASES);
  if (leadingPhrase) return trimConnectors(tokens.slice(leadingPhrase.end));
  const last = tokens[tokens.length - 1];
  return last?.role === null &&
    hasWord(last, TRAILING_WORDS) &&
    last.text !== 'A'
    ? trimConnectors(tokens.slice(0, -1))
    : tokens;
}

function closeParenthesis(text: string): string {
  return text.lastIndexOf('(') > text.lastIndexOf(')') ? `${text})` : text;
}

/** A word such as "iPhone" keeps its case. */
function capitalizeLabel(text: string): string {
  return /^[a-z](?![A-Z])/.test(text)
    ? text.charAt(0).toUpperCase() + text.slice(1)
    : text;
}

/** Builds the label from the words that neither the schedule nor the command claimed. */
export function extractLabel(tokens: Token[]): string {
  claimCommandPhrases(tokens);
  claimPrepositions(tokens);
  const labelTokens: Token[] = [];
  for (const segment of splitIntoSegments(tokens)) {
    if (hasTopic(segment)) labelTokens.push(...segment);
  }
  if (labelTokens.length === 0) return '';
  const text = joinText(trimConnectors(labelTokens).slice(0, MAX_LABEL_LENGTH));
  // A code point is at most two code units.
  const truncatedText = text.slice(0, 2 * MAX_LABEL_LENGTH);
  return normalizeLabel(
    capitalizeLabel(closeParenthesis(removeQuotes(truncatedText))),
  );
}
