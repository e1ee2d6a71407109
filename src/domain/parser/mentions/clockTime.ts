import { compilePatterns, findMatchAt } from '../tokens/patterns';
import {
  hasWord,
  isContentWord,
  type Span,
  startsClause,
  type Token,
} from '../tokens/token';
import { TIME_SUFFIXES } from '../tokens/vocabulary';

type Meridiem = 'am' | 'pm';

export type ClockTime = Span & {
  /** As written: not yet combined with `meridiem`, and not validated. */
  hour: number;
  minute: number;
  meridiem: Meridiem | null;
  /** True for "07:00" and "700 hours". */
  is24HourNotation: boolean;
  hasMinutes: boolean;
  /**
   * `explicit` can only be a time ("7:30", "7pm", "noon"). The others depend on
   * their context: `pair` ("7 30", "7.30"), `compact` ("730") and `hour` ("7").
   */
  format: 'explicit' | 'pair' | 'compact' | 'hour';
};

type Digits = {
  hourText: string;
  minuteText: string;
  tokenCount: number;
  format: ClockTime['format'];
};

export const OPPOSITE_MERIDIEM = { am: 'pm', pm: 'am' } as const;

const MERIDIEM_BY_WORD = new Map<string | undefined, Meridiem>([
  ['am', 'am'],
  ['pm', 'pm'],
  ['midnight', 'am'],
  ['noon', 'pm'],
]);

const SUFFIXES = compilePatterns(
  'oclock|ish|sharp? am|pm oclock?',
  'oclock? in the am|pm',
  'oclock|ish|hour',
);
const NAMED_TIME_SUFFIXES = compilePatterns('oclock|am|pm? noon|midnight');

function isMinuteNumber(tokens: Token[], index: number): boolean {
  const token = tokens[index];
  if (token?.tag !== 'number' || token.role !== null || token.word.length !== 2)
    return false;
  // "9-11" is a range of hours.
  if (token.separator === '-' && /^1[0-2]$/.test(token.text)) return false;
  // Dictation writes "seven, thirty", but "at 7, 20 pushups" has a label.
  return (
    !startsClause(token) ||
    (token.value > 12 && !isContentWord(tokens[index + 1]))
  );
}

/** Dictation can spell the minutes digit by digit, as in "6 4 5 am". */
function readSpelledMinutes(tokens: Token[], index: number): string | null {
  const minuteText = `${tokens[index]?.word}${tokens[index + 1]?.word}`;
  return /^[0-5]\d$/.test(minuteText) && !startsClause(tokens[index])
    ? minuteText
    : null;
}

function readNumberDigits(
  tokens: Token[],
  index: number,
  word: string,
): Digits | null {
  if (word.length > 4) return null;
  if (word.length > 2) {
    return {
      hourText: word.slice(0, -2),
      minuteText: word.slice(-2),
      tokenCount: 1,
      format: 'compact',
    };
  }
  const hasHourSeparator = tokens[index + 1]?.word === 'hour';
  const minuteIndex = index + (hasHourSeparator ? 2 : 1);
  if (isMinuteNumber(tokens, minuteIndex)) {
    return {
      hourText: word,
      minuteText: tokens[minuteIndex]?.word ?? '',
      tokenCount: minuteIndex - index + 1,
      format: hasHourSeparator ? 'explicit' : 'pair',
    };
  }
  const minuteText = readSpelledMinutes(tokens, index + 1);
  return minuteText
    ? { hourText: word, minuteText, tokenCount: 3, format: 'pair' }
    : { hourText: word, minuteText: '00', tokenCount: 1, format: 'hour' };
}

function readDigits(tokens: Token[], index: number): Digits | null {
  const token = tokens[index];
  if (token?.tag === 'number')
    return readNumberDigits(tokens, index, token.word);
  if (token?.tag !== 'clock' && token?.tag !== 'decimal') return null;
  const [hourText = '', minuteText = ''] = token.word.split(/[:;.]/);
  // "1:1" and "2.5" are not times, but "7:5 am" is an invalid one.
  if (minuteText.length < 2 && !hasWord(tokens[index + 1], TIME_SUFFIXES))
    return null;
  return {
    hourText,
    minuteText,
    tokenCount: 1,
    format: token.tag === 'clock' ? 'explicit' : 'pair',
  };
}

/** Reads "noon", "midnight" and "noon thirty". */
function readNamedTime(tokens: Token[], start: number): ClockTime {
  const hasMinutes =
    isMinuteNumber(tokens, start + 1) && !isContentWord(tokens[start + 2]);
  return {
    start,
    end: start + (hasMinutes ? 2 : 1),
    hour: 12,
    minute: hasMinutes ? (tokens[start + 1]?.value ?? 0) : 0,
    meridiem: MERIDIEM_BY_WORD.get(tokens[start]?.word) ?? null,
    is24HourNotation: false,
    hasMinutes,
    format: 'explicit',
  };
}

/** Reads "7", "7:30 pm", "730", "7 30", "19h30" or "noon" from index `start`. */
export function readClockTime(
  tokens: Token[],
  start: number,
): ClockTime | null {
  const token = tokens[start];
  if (token?.role !== null) return null;
  if (token.word === 'noon' || token.word === 'midnight')
    return readNamedTime(tokens, start);
  const digits = readDigits(tokens, start);
  if (!digits) return null;

  const hour = Number(digits.hourText);
  const digitsEnd = start + digits.tokenCount;
  const namedTimeSuffix =
    hour === 12
      ? findMatchAt(tokens, digitsEnd, NAMED_TIME_SUFFIXES)
      : undefined;
  const suffix = namedTimeSuffix ?? findMatchAt(tokens, digitsEnd, SUFFIXES);
  const meridiemToken = suffix?.tokens
    .filter(({ word }) => MERIDIEM_BY_WORD.has(word))
    .pop();
  return {
    start,
    end: suffix?.end ?? digitsEnd,
    hour,
    minute: digits.minuteText.length === 2 ? Number(digits.minuteText) : NaN,
    meridiem: MERIDIEM_BY_WORD.get(meridiemToken?.word) ?? null,
    is24HourNotation:
      digits.hourText.startsWith('0') ||
      (digits.format === 'compact' && suffix?.tokens[0]?.word === 'hour'),
    hasMinutes: digits.format !== 'hour',
    format: suffix ? 'explicit' : digits.format,
  };
}

export function isValidClockTime({
  hour,
  minute,
  meridiem,
  hasMinutes,
}: ClockTime): boolean {
  if (!(minute < 60)) return false;
  if (hour === 24) return minute === 0 && meridiem === null;
  // "17:30 pm" is redundant, but "17:30 am", "13pm" and "0 pm" are mistakes.
  if (hour > 12)
    return hour < 24 && meridiem !== 'am' && (hasMinutes || !meridiem);
  return hour > 0 || meridiem !== 'pm';
}
