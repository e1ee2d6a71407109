import { createToken } from './createToken';
import {
  HOMOPHONE_REWRITES,
  removeDisfluencies,
  SPLIT_WORD_REWRITES,
} from './dictation';
import { LETTER_SUFFIX_REWRITES } from './letterSuffixes';
import { COMPOUND_NUMBER_REWRITES, NUMBER_WORD_REWRITES } from './numberWords';
import { applyRewrites } from './rewrites';
import { getCanonicalWord, JOINED_PREFIXES } from './spelling';
import type { Token } from './token';
import { expandWeekdayInitials } from './weekdayInitials';

/** In order of precedence, after `JOINED_PREFIXES`. */
const TOKEN_FORMATS = {
  word: /[a-zÀ-\u1fff]+(?:['’‘`´][a-z]+)*/,
  amount: /[$£€#]\d+(?:[.,]\d+)*|\d+(?:\.\d+)?[%°]/,
  phoneNumber: /(?:1-)?(?:\d{3}-)+\d{4}/,
  yearFirstDate: /\d{4}[-/.]\d\d?[-/.]\d\d?/,
  yearLastDate: /\d\d?[-/.]\d\d?[-/.]\d{4}/,
  shortDate: /\d\d?\/\d\d?(?:\/\d\d)?/,
  hyphenatedDate: /\d\d?-\d\d?(?:-\d\d|(?= (?:at|@) ?\d))/,
  clock: /\d+(?::\d+)+|\d\d? ?[:;] ?\d\d(?![\d:])/,
  decimal: /\d+\.\d+|\B\.\d+(?= ?h)|\d+,\d(?= ?h)/,
  ordinal: /\d+(?:st|nd|rd|th)\b/,
  textingWord: /\b(?:2(?:day|mor+ow?|mrw|nite|night)|b4)\b/,
  number: /\d+/,
  symbol:
    /[@&+~½¼¾]|[\u2100-\u2fff\u3040-\ufe0f][\u200d\u2100-\u2fff\u3040-\ufe0f]*/,
};

const TOKEN_PATTERN = new RegExp(
  [...JOINED_PREFIXES, ...Object.values(TOKEN_FORMATS)]
    .map((format) => format.source)
    .join('|'),
  'gi',
);

const FULLWIDTH_OFFSET = 0xfee0;

/** Maps fullwidth characters and dashes to ASCII. */
function normalizeCharacters(text: string): string {
  if (!/[\u2010-\uff5e]/.test(text)) return text;
  return text
    .replace(/[\uff01-\uff5e]/g, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULLWIDTH_OFFSET),
    )
    .replace(/[\u2010-\u2015\u2212]/g, '-');
}

/** In order: each set sees the output of the previous ones. */
const WORD_REWRITES = [
  SPLIT_WORD_REWRITES,
  NUMBER_WORD_REWRITES,
  COMPOUND_NUMBER_REWRITES,
  HOMOPHONE_REWRITES,
];

/** The characters inside a token that its word omits, as in "o'clock" and "7 : 30". */
const IGNORED_CHARACTERS = /['’‘`´ ]/g;

function normalizeWord(text: string): string {
  const word = text.toLowerCase();
  return getCanonicalWord(
    /\W/.test(word)
      ? word.replace(IGNORED_CHARACTERS, '').replace(',', '.')
      : word,
  );
}

function splitIntoTokens(text: string): Token[] {
  let previousEnd = 0;
  return (text.match(TOKEN_PATTERN) ?? []).map((tokenText) => {
    const start = text.indexOf(tokenText, previousEnd);
    const separator = text.slice(previousEnd, start);
    previousEnd = start + tokenText.length;
    return createToken(tokenText, separator, normalizeWord(tokenText));
  });
}

export function tokenizeRequest(text: string): Token[] {
  const rawTokens = splitIntoTokens(normalizeCharacters(text));
  const wordTokens = WORD_REWRITES.reduce(
    applyRewrites,
    removeDisfluencies(rawTokens),
  );
  // Initials first, so that the "M" in "7 M-F" is not read as minutes.
  return applyRewrites(
    expandWeekdayInitials(wordTokens),
    LETTER_SUFFIX_REWRITES,
  );
}
