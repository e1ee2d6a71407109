import { compilePatterns, findMatches } from '../tokens/patterns';
import {
  hasWord,
  type ParseContext,
  setRole,
  type Span,
  type Token,
} from '../tokens/token';
import { createWordSet } from '../tokens/vocabulary';

const CORRECTION_MARKERS = compilePatterns(
  'oh? no|nope|wait|sorry|oops|actually|correction',
  'or? rather|better',
  'i mean|meant|said',
  'no|wait|actually i want|need it?',
  'make|change that|it to?',
  'scratch|strike|forget|cancel that',
  'lets say|do',
  'hold|hang on',
  'never mind',
  'on 2th thought|thoughts',
);

const PREPOSITIONS = createWordSet(
  'at on in for the a an this next every just maybe',
);
const SCHEDULE_WORDS = createWordSet(`
  am pm noon midnight half quarter today tomorrow tonight morning afternoon
  evening night weekday weekend daily`);

function startsScheduleTerm(tokens: Token[], start: number): boolean {
  const token = tokens.slice(start).find(({ word }) => !PREPOSITIONS.has(word));
  if (token === undefined) return false;
  return (
    token.role === 'correction' ||
    token.tag !== 'word' ||
    SCHEDULE_WORDS.has(token.word)
  );
}

/** True for the "no" in "weekdays, no Fridays". */
function startsException(tokens: Token[], { start }: Span): boolean {
  const next = tokens[start + 1];
  return (
    tokens[start]?.word === 'no' &&
    next?.separator === ' ' &&
    /days$|^weekend$/.test(next.word) &&
    tokens
      .slice(0, start)
      .some(({ word }) => /^(day|daily|weekday)$/.test(word))
  );
}

/** Claims "no wait" and "I mean" where a new time or day follows. */
export function claimCorrectionMarkers({ tokens }: ParseContext): void {
  // Right to left, so that each marker in "no wait, sorry, 8" sees the next one.
  for (const match of findMatches(tokens, CORRECTION_MARKERS).reverse()) {
    if (
      startsScheduleTerm(tokens, match.end) &&
      !startsException(tokens, match)
    )
      setRole(tokens, match, 'correction');
  }
}

export function isCorrectedBy(
  tokens: Token[],
  mention: Span,
  laterMention: Span,
): boolean {
  return tokens
    .slice(mention.end, laterMention.start)
    .some(({ role }) => role === 'correction');
}

/** True after "not", "instead of" and "rather than". */
function isNegated(tokens: Token[], mention: Span): boolean {
  let index = mention.start - 1;
  while (hasWord(tokens[index], PREPOSITIONS)) index -= 1;
  const word = tokens[index]?.word;
  const previousWord = tokens[index - 1]?.word;
  return (
    word === 'not' ||
    (previousWord === 'instead' && word === 'of') ||
    (previousWord === 'rather' && word === 'than')
  );
}

/** Removes the mentions that the user negated or replaced with a later one. */
export function removeRetracted<T extends Span>(
  tokens: Token[],
  mentions: T[],
  replacements: Span[] = mentions,
): T[] {
  if (mentions.length === 0) return mentions;
  const lastReplacementStart = Math.max(
    0,
    ...replacements.map(({ start }) => start),
  );
  let markerIndex = lastReplacementStart - 1;
  while (markerIndex >= 0 && tokens[markerIndex]?.role !== 'correction')
    markerIndex -= 1;
  return mentions.filter(
    (mention) => mention.end > markerIndex && !isNegated(tokens, mention),
  );
}
