import { compilePatterns, findMatches } from '../tokens/patterns';
import {
  type Span,
  startsClause,
  startsWithin,
  type Token,
} from '../tokens/token';

const SUBJECTS = 'i|im|ive|ill|we|she|he|they';

const STATEMENT_WORDS = compilePatterns(
  SUBJECTS,
  'is|are|was|were|its|thats|has|had|didnt|starts|opens|closes',
);

/** Dictation has no punctuation, so these words start a clause too. */
const CLAUSE_OPENERS = compilePatterns(
  SUBJECTS,
  'so|but|because|since|please|set|remind',
  'wake|get me|us',
  'can|could|would you',
);

const REQUEST_PHRASES = compilePatterns(
  'set|remind|repeat|reminder|timer',
  'wake|get|alert|notify|ping|buzz|tell|let me|us',
  'a|an|another|new alarm',
  'alarm at|for|in|on|to|every|<number>|<clock>',
  'need|want|like it|that|this|another|<number>|<clock>',
);

function splitIntoClauses(tokens: Token[]): Span[] {
  const openerIndexes = findMatches(tokens, CLAUSE_OPENERS).map(
    ({ start }) => start,
  );
  const clauses: Span[] = [];
  let start = 0;
  for (let end = 1; end <= tokens.length; end += 1) {
    if (startsClause(tokens[end]) || openerIndexes.includes(end)) {
      clauses.push({ start, end });
      start = end;
    }
  }
  return clauses;
}

/** Finds the clauses that state a fact and request nothing, such as "I work late tonight". */
export function findRemarks(tokens: Token[]): Span[] {
  const statementWords = findMatches(tokens, STATEMENT_WORDS);
  if (statementWords.length === 0) return [];
  const requestPhrases = findMatches(tokens, REQUEST_PHRASES);
  return splitIntoClauses(tokens).filter(
    (clause) =>
      statementWords.some((word) => startsWithin(word, clause)) &&
      !requestPhrases.some((phrase) => startsWithin(phrase, clause)),
  );
}
