import {
  applyRules,
  compileRules,
  createRule,
  type Rule,
} from '../tokens/rules';
import { hasWord, type ParseContext } from '../tokens/token';
import { createWordSet } from '../tokens/vocabulary';
import { type DayMention, getDateAfter, type SingleDay } from './dayMention';

const COMPARISON_PREPOSITIONS = createWordSet('as like than');

function createDayRule(
  source: string,
  type: SingleDay['type'],
  dayOffsets: number[],
): Rule<SingleDay> {
  return createRule(source, (_match, { now }) => ({
    type,
    candidateDates: dayOffsets.map((offset) => getDateAfter(now, offset)),
  }));
}

const RELATIVE_DAY_RULES = compileRules<SingleDay>([
  createDayRule('the? day after tomorrow|next', 'date', [2]),
  createDayRule('overmorrow', 'date', [2]),
  createDayRule('tomorrow week', 'date', [8]),
  createDayRule('tomorrow', 'tomorrow', [1]),
  createDayRule('the? next|following day', 'tomorrow', [1]),
  // A time that is already past today rolls to the next day.
  createDayRule('later? today|todays|tonight', 'today', [0, 1]),
  createDayRule('later? this morning|afternoon|evening|night', 'today', [0, 1]),
  // "At 6, like yesterday" names no day.
  createRule('yesterday', ({ start }, { tokens, now }) =>
    hasWord(tokens[start - 1], COMPARISON_PREPOSITIONS)
      ? null
      : { type: 'date', candidateDates: [getDateAfter(now, -1)] },
  ),
]);

export function findRelativeDays(context: ParseContext): DayMention[] {
  return applyRules(context, 'day', RELATIVE_DAY_RULES);
}
