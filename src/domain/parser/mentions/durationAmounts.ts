import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { type Match } from '../tokens/patterns';
import {
  applyRules,
  compileRules,
  createRule,
  type Rule,
} from '../tokens/rules';
import {
  hasWord,
  isContentWord,
  type ParseContext,
  precedesContentWord,
  type Span,
  startsClause,
  type Token,
} from '../tokens/token';
import {
  createWordSet,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  TIME_SUFFIXES,
} from '../tokens/vocabulary';
import { readClockTime } from './clockTime';

export type Amount = { minutes: number };

export const DELAY_PREPOSITIONS = createWordSet('in after within');

/** True for "0700 hours", "at 19h" and "7h30", which are times of day. */
function isClockNotation(
  { start, tokens: [count, unit] }: Match,
  tokens: Token[],
): boolean {
  if (count === undefined || unit?.word !== 'hour') return false;
  if (
    /^(\d{3,4}|0\d|\d\d\.\d\d|\d\.00)$/.test(count.word) ||
    tokens[start - 1]?.word === 'at' ||
    (unit.text === 'h' && tokens[start + 2]?.role === 'day')
  )
    return true;
  return (
    unit.text.toLowerCase() === 'h' &&
    count.value > (tokens[start + 2]?.tag === 'number' ? 4 : 12) &&
    tokens[start + 3]?.word !== 'minute' &&
    !hasWord(tokens[start - 1], DELAY_PREPOSITIONS)
  );
}

function readCountedUnits(
  match: Match,
  { tokens, now }: ParseContext,
): Amount | null {
  if (isClockNotation(match, tokens)) return null;
  const [unitMinutes = 0, count = 1] = [...match.values].reverse();
  if (tokens[match.end - 1]?.word !== 'month')
    return { minutes: count * unitMinutes };
  return {
    minutes:
      differenceInCalendarDays(addMonths(now, count), now) * MINUTES_PER_DAY,
  };
}

/** Reads "1h30" and "an hour fifteen". */
function readHoursWithBareMinutes(
  match: Match,
  { tokens }: ParseContext,
): Amount | null {
  const [minutes = 0, hours = 1] = [...match.values].reverse();
  const next = tokens[match.end];
  const isOtherNumber =
    next?.tag === 'unit' ||
    hasWord(next, TIME_SUFFIXES) ||
    startsClause(tokens[match.end - 1]);
  if (
    isOtherNumber ||
    minutes >= MINUTES_PER_HOUR ||
    isClockNotation(match, tokens)
  )
    return null;
  return { minutes: hours * MINUTES_PER_HOUR + minutes };
}

/** Reads "in 20" as minutes. */
function readBareDelay(
  match: Match,
  { tokens }: ParseContext,
): (Amount & Span) | null {
  const [minutes = 0] = match.values;
  const next = tokens[match.end];
  const isOtherNumber =
    hasWord(next, TIME_SUFFIXES) ||
    next?.tag === 'number' ||
    next?.role === 'day' ||
    (match.start > 0 && precedesContentWord(tokens, match));
  return isOtherNumber || minutes > 120
    ? null
    : { minutes, start: match.end - 1, end: match.end };
}

/** Reads "in 10-15 minutes" as its lower bound. */
function readDelayRange({
  start,
  tokens,
  values: [lowerCount = 0, , unitMinutes = 0],
}: Match): (Amount & Partial<Span>) | null {
  const isRange =
    tokens[2]?.word === 'to' || tokens[2]?.separator.includes('-');
  return isRange
    ? { minutes: lowerCount * unitMinutes, start: start + 1 }
    : null;
}

/** Reads "in 1:30" as hours and minutes. */
function readClockDelay(
  match: Match,
  { tokens }: ParseContext,
): (Amount & Span) | null {
  const time = readClockTime(tokens, match.start + 1);
  if (!time || time.meridiem || isContentWord(tokens[match.start - 1]))
    return null;
  return {
    minutes: time.hour * MINUTES_PER_HOUR + time.minute,
    start: time.start,
    end: time.end,
  };
}

function createAmountRule(
  source: string,
  getMinutes: (...values: number[]) => number,
): Rule<Amount> {
  return createRule(source, ({ values }) => ({
    minutes: getMinutes(...values),
  }));
}

const AMOUNT_RULES = compileRules<Amount>([
  createAmountRule(
    '<number> and? a|1? half|1/2 <unit>',
    (count, unit) => (count + 0.5) * unit,
  ),
  createAmountRule(
    '<number> and a? quarter hour',
    (count) => count * MINUTES_PER_HOUR + 15,
  ),
  createAmountRule(
    '<number> <unit> and a? half',
    (count, unit) => (count + 0.5) * unit,
  ),
  createAmountRule('a|an? <unit> and a? half', (unit) => 1.5 * unit),
  createAmountRule('a|an|1? hour and a? quarter', () => 75),
  createAmountRule(
    '<number> and? 1/4 hour',
    (count) => count * MINUTES_PER_HOUR + 15,
  ),
  createAmountRule(
    '<number> and? 3/4 hour',
    (count) => count * MINUTES_PER_HOUR + 45,
  ),
  createAmountRule('3 quarter of? an? hour', () => 45),
  createAmountRule('3/4 of? an? hour', () => 45),
  createAmountRule('a|1? quarter|1/4 of? an? hour', () => 15),
  createAmountRule('a|1? half|1/2 of? a|an? hour', () => 30),
  createAmountRule('a? couple of? <unit>', (unit) => 2 * unit),
  createRule('in <number> to? <number> <unit>', readDelayRange),
  createRule('<number>|an hour and? <number>', readHoursWithBareMinutes),
  createRule('<number>|<decimal>|a|an|another more? <unit>', readCountedUnits),
  createRule('in about|around|like? <number>', readBareDelay),
  createRule('in hour', ({ start }) => ({
    minutes: MINUTES_PER_HOUR,
    start: start + 1,
  })),
  createRule('nap|timer|snooze for? <number>', (match, context) =>
    (match.values[0] ?? 0) > 12 ? readBareDelay(match, context) : null,
  ),
  createRule('in <clock>', readClockDelay),
]);

/** Sums "1 hour and 15 minutes", whose parts are adjacent and in descending order. */
function mergeAmounts(
  tokens: Token[],
  amounts: (Amount & Span)[],
): (Amount & Span)[] {
  const sums: (Amount & Span)[] = [];
  for (const amount of amounts) {
    const sum = sums[sums.length - 1];
    const continuesSum =
      sum !== undefined &&
      tokens.slice(sum.end, amount.start).every(({ word }) => word === 'and') &&
      amount.minutes < (tokens[sum.end - 1]?.value ?? 0);
    if (continuesSum) {
      sum.minutes += amount.minutes;
      sum.end = amount.end;
    } else {
      sums.push(amount);
    }
  }
  return sums;
}

export function findAmounts(context: ParseContext): (Amount & Span)[] {
  return mergeAmounts(
    context.tokens,
    applyRules(context, 'duration', AMOUNT_RULES),
  );
}
