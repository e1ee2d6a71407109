import {
  compilePatterns,
  findMatchAt,
  type PatternSet,
} from '../tokens/patterns';
import {
  hasWord,
  isContentWord,
  type ParseContext,
  setRole,
  type Span,
  type Token,
} from '../tokens/token';
import {
  createWordSet,
  MINUTES_PER_DAY,
  TIME_SUFFIXES,
} from '../tokens/vocabulary';
import {
  type Amount,
  DELAY_PREPOSITIONS,
  findAmounts,
} from './durationAmounts';

export type Duration = Span & {
  minutes: number;
  /**
   * `delay` counts from now, `before` and `after` count from another time or
   * day, and `length` is the rest, as in "for 3 weeks" or "30 minute walk".
   */
  relation: 'delay' | 'before' | 'after' | 'length';
};

const HEDGES = createWordSet(
  'about around like exactly just another maybe say the next',
);

const RELATION_SUFFIXES: [Duration['relation'], PatternSet][] = [
  ['after', compilePatterns('later than usual|normal?')],
  [
    'delay',
    compilePatterns(
      'from|after right? now',
      'in|into the future',
      'from the? current|this time|moment',
      'later',
    ),
  ],
  [
    'before',
    compilePatterns(
      'earlier than usual|normal?',
      'before|earlier|early|beforehand|ago',
      'ahead|prior of|to? time?',
      'in advance',
    ),
  ],
  ['after', compilePatterns('after|past|from')],
];

function addRelation(tokens: Token[], amount: Amount & Span): Duration {
  let prefixIndex = amount.start - 1;
  while (hasWord(tokens[prefixIndex], HEDGES)) prefixIndex -= 1;
  const hasDelayPrefix = hasWord(tokens[prefixIndex], DELAY_PREPOSITIONS);
  const start = hasDelayPrefix ? prefixIndex : amount.start;

  for (const [relation, patterns] of RELATION_SUFFIXES) {
    const suffix = findMatchAt(tokens, amount.end, patterns);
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
  const durations = findAmounts(context).map((amount) =>
    applyCountCorrection(tokens, addRelation(tokens, amount)),
  );
  for (const duration of durations) setRole(tokens, duration, 'duration');
  return durations;
}

export function isWholeDays({ minutes }: Duration): boolean {
  return minutes > 0 && minutes % MINUTES_PER_DAY === 0;
}
