import { FUNCTION_WORDS } from './vocabulary';

export type Tag =
  | 'word'
  | 'number'
  | 'decimal'
  | 'ordinal'
  | 'clock'
  | 'numericDate'
  | 'weekday'
  | 'month'
  | 'unit';

export type Role =
  'time' | 'day' | 'duration' | 'period' | 'correction' | 'command' | 'label';

export type Token = {
  /** The characters as the user wrote them. */
  text: string;
  /** The whitespace and punctuation before `text`. */
  separator: string;
  /** The canonical lowercase spelling. */
  word: string;
  tag: Tag;
  /** The term ids of `word` and `<tag>`. */
  wordId: number;
  tagId: number;
  /** A number's value, a weekday or month index, or a unit's length in minutes. */
  value: number;
  /** Set by the rule that claims the token. Unclaimed tokens form the label. */
  role: Role | null;
};

/** A range of token indexes. `end` is exclusive. */
export type Span = { start: number; end: number };

export type ParseContext = { tokens: Token[]; now: Date };

export function setRole(tokens: Token[], span: Span, role: Role | null): void {
  for (const token of tokens.slice(span.start, span.end)) token.role = role;
}

export function hasWord(token: Token | undefined, words: Set<string>): boolean {
  return token !== undefined && words.has(token.word);
}

/** True for an unclaimed word that can only belong to the label. */
export function isContentWord(token: Token | undefined): boolean {
  return (
    token?.tag === 'word' &&
    token.role === null &&
    !FUNCTION_WORDS.has(token.word)
  );
}

export function startsClause(token: Token | undefined): boolean {
  return token === undefined || /[,.;:!?(\n]|\s-/.test(token.separator);
}

/** True if the span modifies the next word, as "morning" does in "morning run". */
export function precedesContentWord(tokens: Token[], span: Span): boolean {
  return isContentWord(tokens[span.end]) && !startsClause(tokens[span.end]);
}

export function precedesProperNoun(tokens: Token[], span: Span): boolean {
  return (
    precedesContentWord(tokens, span) &&
    /^[A-Z][a-z]/.test(tokens[span.end]?.text ?? '')
  );
}

export function startsWithin(span: Span, outerSpan: Span): boolean {
  return span.start >= outerSpan.start && span.start < outerSpan.end;
}

export function getTokensBetween(
  tokens: Token[],
  first: Span,
  second: Span,
): Token[] {
  return tokens.slice(
    Math.min(first.end, second.end),
    Math.max(first.start, second.start),
  );
}

/** True if "and" or "or" joins the spans, with no label word between them. */
export function areListed(tokens: Token[], first: Span, second: Span): boolean {
  const between = getTokensBetween(tokens, first, second);
  return (
    between.some(({ word }) => word === 'and' || word === 'or') &&
    !between.some(isContentWord)
  );
}

export function joinText(tokens: Token[]): string {
  return tokens.reduce(
    (joined, { separator, text }) =>
      joined ? joined + separator + text : text,
    '',
  );
}
