import {
  hasWord,
  isContentWord,
  type ParseContext,
  precedesContentWord,
  setRole,
  type Span,
  type Token,
} from '../tokens/token';
import { createWordSet } from '../tokens/vocabulary';

export type DayPeriod = 'morning' | 'afternoon' | 'night';

export type PeriodMention = Span & {
  period: DayPeriod;
  /** True for "morning run" and "movie night". */
  isInLabel: boolean;
};

const PERIOD_BY_WORD = new Map<string, DayPeriod>([
  ['morning', 'morning'],
  ['mornings', 'morning'],
  ['afternoon', 'afternoon'],
  ['afternoons', 'afternoon'],
  ['evening', 'afternoon'],
  ['evenings', 'afternoon'],
  ['night', 'night'],
  ['nights', 'night'],
  ['nightly', 'night'],
  ['tonight', 'night'],
  ['weeknight', 'night'],
]);

/** Periods only in context, as in "tomorrow am", "Friday eve" and "a pm alarm". */
const PERIOD_BY_AMBIGUOUS_WORD = new Map<string, DayPeriod>([
  ['am', 'morning'],
  ['pm', 'afternoon'],
  ['eve', 'afternoon'],
]);

/** "Good night" and "last night" say nothing about the ring time. */
const UNRELATED_PERIOD_PREFIXES = createWordSet(
  'good last rough long bad all yesterday night nighty',
);
const MODIFIERS = createWordSet('the early late next coming');
const PREPOSITIONS = createWordSet('in at');

function readPeriod(
  tokens: Token[],
  index: number,
  period: DayPeriod,
): PeriodMention {
  const word = { start: index, end: index + 1 };
  const role = tokens[index]?.role;
  if (role !== null) return { ...word, period, isInLabel: role === 'label' };

  let start = index;
  while (hasWord(tokens[start - 1], MODIFIERS)) start -= 1;
  const previous = tokens[start - 1];
  const hasPreposition = hasWord(previous, PREPOSITIONS);
  const isInLabel =
    !hasPreposition &&
    previous?.role !== 'day' &&
    ((isContentWord(tokens[index - 1]) && start === index) ||
      precedesContentWord(tokens, word));
  if (isInLabel) return { ...word, period, isInLabel };

  const mention = {
    start: hasPreposition ? start - 1 : start,
    end: word.end,
    period,
    isInLabel,
  };
  setRole(tokens, mention, 'period');
  return mention;
}

/** True for "early tomorrow", but not for "early tomorrow evening". */
function isEarlyInDay(tokens: Token[], index: number): boolean {
  return (
    tokens[index]?.word === 'early' &&
    tokens[index].role === null &&
    !tokens.some(({ word }) => PERIOD_BY_WORD.has(word)) &&
    tokens[index + 1]?.role === 'day' &&
    !isContentWord(tokens[index - 1])
  );
}

/** False for "I am" and "call the PM". */
function isPeriodInContext(tokens: Token[], index: number): boolean {
  if (tokens[index]?.role !== null) return false;
  const previous = tokens[index - 1];
  const next = tokens[index + 1];
  const precedesTime =
    previous === undefined && (next?.tag === 'clock' || next?.tag === 'number');
  return previous?.role === 'day' || next?.word === 'alarm' || precedesTime;
}

function getPeriodAt(tokens: Token[], index: number): DayPeriod | undefined {
  const word = tokens[index]?.word ?? '';
  const period = PERIOD_BY_WORD.get(word);
  if (period) {
    const isUnrelated =
      tokens[index]?.role === null &&
      (hasWord(tokens[index - 1], UNRELATED_PERIOD_PREFIXES) ||
        tokens[index + 1]?.word === 'night');
    return isUnrelated ? undefined : period;
  }
  if (isEarlyInDay(tokens, index)) return 'morning';
  const ambiguousPeriod = PERIOD_BY_AMBIGUOUS_WORD.get(word);
  return ambiguousPeriod && isPeriodInContext(tokens, index)
    ? ambiguousPeriod
    : undefined;
}

export function findDayPeriods({ tokens }: ParseContext): PeriodMention[] {
  const mentions: PeriodMention[] = [];
  for (let index = 0; index < tokens.length; index += 1) {
    const period = getPeriodAt(tokens, index);
    if (period) mentions.push(readPeriod(tokens, index, period));
  }
  return mentions;
}
