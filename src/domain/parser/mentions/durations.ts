import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import {
  applyRules,
  compilePatterns,
  createRule,
  type Match,
  matchAnyPatternAt,
  type Pattern,
  type Rule,
} from '../tokens/patterns';
import {
  hasWord,
  isContentWord,
  type ParseContext,
  precedesContentWord,
  setRole,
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

export type Duration = Span & {
  minutes: number;
  /**
   * `delay` counts from now, `before` and `after` count from another time or
   * day, and `length` is the rest, as in "for 3 weeks" or "30 minute walk".
   */
  relation: 'delay' | 'before' | 'after' | 'length';
};

type Amount = { minutes: number };

const HEDGES = createWordSet(
  'about around like exactly just another maybe say the next',
);
const DELAY_PREPOSITIONS = createWordSet('in after within');

const RELATION_SUFFIXES: [Duration['relation'], Pattern[]][] = [
  [
    'delay',
    compilePatterns(
      'from right? now',
      'from the? current|this time|moment',
      'later',
    ),
  ],
  [
    'before',
    compilePatterns(
      'before|earlier|early|beforehand',
      'ahead|prior of|to? time?',
      'in advance',
    ),
  ],
  ['after', compilePatterns('after|past|from')],
];

/** True for "0700 hours", "at 19h" and "7h30", which are times of day. */
function isClockNotation(
  { start, tokens: [count, unit] }: Match,
  tokens: Token[],
): boolean {
  if (count === undefined || unit?.word !== 'hour') return false;
  if (
    /^(\d{3,4}|0\d|\d\d\.\d\d)$/.test(count.word) ||
    tokens[start - 1]?.word === 'at'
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
    (match.start > 0 && precedesContentWord(tokens, match));
  return isOtherNumber || minutes > 120
    ? null
    : { minutes, start: match.end - 1, end: match.end };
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

const AMOUNT_RULES: Rule<Amount>[] = [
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
  createAmountRule('3 quarter of? an? hour', () => 45),
  createAmountRule('3/4 of? an? hour', () => 45),
  createAmountRule('a|1? quarter|1/4 of? an? hour', () => 15),
  createAmountRule('a|1? half|1/2 of? a|an? hour', () => 30),
  createAmountRule('a? couple of? <unit>', (unit) => 2 * unit),
  createRule('<number>|an hour and? <number>', readHoursWithBareMinutes),
  createRule('<number>|<decimal>|a|an|another more? <unit>', readCountedUnits),
  createRule('in <number>', readBareDelay),
  createRule('nap|timer|snooze for? <number>', (match, context) =>
    (match.values[0] ?? 0) > 12 ? readBareDelay(match, context) : null,
  ),
  createRule('in <clock>', readClockDelay),
];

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

function addRelation(tokens: Token[], amount: Amount & Span): Duration {
  let prefixIndex = amount.start - 1;
  while (hasWord(tokens[prefixIndex], HEDGES)) prefixIndex -= 1;
  const hasDelayPrefix = hasWord(tokens[prefixIndex], DELAY_PREPOSITIONS);
  const start = hasDelayPrefix ? prefixIndex : amount.start;

  for (const [relation, patterns] of RELATION_SUFFIXES) {
    const suffix = matchAnyPatternAt(tokens, amount.end, patterns);
    // "Check in 2 hours before" is an offset, but "in 2 hours before I go" is a delay.
    const isOverridden =
      hasDelayPrefix &&
      relation !== 'delay' &&
      !isContentWord(tokens[prefixIndex - 1]);
    if (suffix && !isOverridden) {
      return {
        ...amount,
        start: relation === 'delay' ? start : amount.start,
        end: suffix.end,
        relation,
      };
    }
  }
  return { ...amount, start, relation: hasDelayPrefix ? 'delay' : 'length' };
}

/** "In 10 minutes, no, 15" keeps the unit. */
function applyCountCorrection(tokens: Token[], duration: Duration): Duration {
  let index = duration.end;
  while (tokens[index]?.role === 'correction') index += 1;
  const count = tokens[index];
  const next = tokens[index + 1];
  const unit = tokens
    .slice(duration.start, duration.end)
    .find(({ tag }) => tag === 'unit');
  const isBareCount =
    count?.tag === 'number' &&
    count.role === null &&
    next?.tag !== 'number' &&
    !hasWord(next, TIME_SUFFIXES);
  return unit && isBareCount && index > duration.end
    ? { ...duration, end: index + 1, minutes: count.value * unit.value }
    : duration;
}

export function findDurations(context: ParseContext): Duration[] {
  const { tokens } = context;
  const amounts = mergeAmounts(
    tokens,
    applyRules(context, 'duration', AMOUNT_RULES),
  );
  const durations = amounts.map((amount) =>
    applyCountCorrection(tokens, addRelation(tokens, amount)),
  );
  for (const duration of durations) setRole(tokens, duration, 'duration');
  return durations;
}

export function isWholeDays({ minutes }: Duration): boolean {
  return minutes > 0 && minutes % MINUTES_PER_DAY === 0;
}
