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

/** As in "tomorrow am" and "Friday eve". */
const PERIOD_BY_DAY_SUFFIX = new Map<string, DayPeriod>([
  ['am', 'morning'],
  ['pm', 'afternoon'],
  ['eve', 'afternoon'],
]);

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

export function findDayPeriods({ tokens }: ParseContext): PeriodMention[] {
  const mentions: PeriodMention[] = [];
  tokens.forEach(({ word, role }, index) => {
    const followsDay = role === null && tokens[index - 1]?.role === 'day';
    const period =
      PERIOD_BY_WORD.get(isEarlyInDay(tokens, index) ? 'morning' : word) ??
      (followsDay ? PERIOD_BY_DAY_SUFFIX.get(word) : undefined);
    if (period) mentions.push(readPeriod(tokens, index, period));
  });
  return mentions;
}
