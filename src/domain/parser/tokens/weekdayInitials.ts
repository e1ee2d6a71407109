import { createToken } from './createToken';
import type { Token } from './token';
import { WEEKDAY_NAMES } from './vocabulary';

/** Sunday can start or end the week. */
const INITIALS_IN_WEEK_ORDER = [
  ['su'],
  ['m'],
  ['t', 'tu'],
  ['w'],
  ['t', 'th', 'r'],
  ['f'],
  ['s', 'sa'],
  ['s', 'su'],
];

/** Every word that lists days in week order, such as "mwf". */
const INITIALS_WORDS = new Set([
  'mo',
  'we',
  'fr',
  ...INITIALS_IN_WEEK_ORDER.reduce(
    (words, initials) =>
      words.flatMap((word) => [
        word,
        ...initials.map((initial) => word + initial),
      ]),
    [''],
  ),
]);

const INITIAL = /su|sa|tu|th|[mtwrfs]/g;
const WORDS_THAT_LOOK_LIKE_INITIALS =
  /^(sum|mr|mt|m|w|t|r|f|wt|wtf|rf|mrt|tsa|msa|rsa|fsa)s?$/;

/** Each initial's days in week order, with Sunday as 7 when it ends the week. */
const DAYS_BY_INITIAL = new Map(
  Object.entries({
    m: [1],
    mo: [1],
    t: [2, 4],
    tu: [2],
    w: [3],
    we: [3],
    th: [4],
    r: [4],
    f: [5],
    fr: [5],
    s: [6, 7],
    sa: [6],
    su: [0, 7],
  }),
);

function isInitial(token: Token | undefined): boolean {
  return token !== undefined && DAYS_BY_INITIAL.has(token.word);
}

/** A single initial is a weekday only in a list or range, as in "M-F" or "M, W and F". */
function hasAdjacentInitial(tokens: Token[], index: number): boolean {
  return [-1, 1].some((step) => {
    const isLinked = /^(and|to|through)$/.test(
      tokens[index + step]?.word ?? '',
    );
    return isInitial(tokens[index + (isLinked ? 2 * step : step)]);
  });
}

function readInitials(token: Token, index: number, tokens: Token[]): string[] {
  if (isInitial(token))
    return hasAdjacentInitial(tokens, index) ? [token.word] : [];
  return WORDS_THAT_LOOK_LIKE_INITIALS.test(token.word)
    ? []
    : (token.word.match(INITIAL) ?? []);
}

/** Expands "MWF", "TuTh" and "M-F" to weekday tokens. */
export function expandWeekdayInitials(tokens: Token[]): Token[] {
  if (!tokens.some(({ word }) => INITIALS_WORDS.has(word))) return tokens;
  const expandedTokens: Token[] = [];
  let previousDay = -1;
  tokens.forEach((token, index) => {
    const initials = INITIALS_WORDS.has(token.word)
      ? readInitials(token, index, tokens)
      : [];
    if (initials.length === 0) expandedTokens.push(token);
    initials.forEach((initial, initialIndex) => {
      const days = DAYS_BY_INITIAL.get(initial) ?? [];
      previousDay = days.find((day) => day > previousDay) ?? days[0] ?? 0;
      const separator = initialIndex === 0 ? token.separator : '';
      expandedTokens.push(
        createToken(
          initial.toUpperCase(),
          separator,
          WEEKDAY_NAMES[previousDay % 7] ?? '',
        ),
      );
    });
  });
  return expandedTokens;
}
