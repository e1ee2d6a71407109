import type { Token } from '../tokens/token';

const QUOTE_PATTERN = /["“”'‘’]/;

export function removeQuotes(text: string): string {
  return QUOTE_PATTERN.test(text)
    ? text.replace(/["“”]|(\s)['‘]|['’](\s)/g, '$1$2')
    : text;
}

/** Quoted words are the label, whatever they contain, unless they are only a time. */
export function claimQuotedTokens(tokens: Token[], text: string): void {
  if (!QUOTE_PATTERN.test(text)) return;
  const start = tokens.findIndex(({ separator }) => /["“'‘]$/.test(separator));
  if (start === -1) return;
  const closingIndex = tokens.findIndex(
    ({ separator }, index) => index > start && /["”'’]/.test(separator),
  );
  const isClosedAtEnd = start > 0 && /["”'’]\W*$/.test(text);
  if (closingIndex === -1 && !isClosedAtEnd) return;
  const quotedTokens = tokens.slice(
    start,
    closingIndex === -1 ? undefined : closingIndex,
  );
  if (quotedTokens.every(({ word }) => /^(\d|[ap]m$)/.test(word))) return;
  for (const token of quotedTokens) token.role = 'label';
}
