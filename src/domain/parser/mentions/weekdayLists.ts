import { WEEKDAYS, WEEKEND_DAYS } from '~/domain/schedule';

import { type Match } from '../tokens/patterns';
import { applyRules, compileRules, createRule } from '../tokens/rules';
import {
  hasWord,
  isContentWord,
  type ParseContext,
  precedesContentWord,
  precedesProperNoun,
  setRole,
  type Span,
  type Token,
} from '../tokens/token';
import { ALARM_NOUNS, createWordSet } from '../tokens/vocabulary';

type WeekdayItem = { days: number[]; isPlural: boolean };

/** One weekday or several, as in "Friday", "Mon-Wed and Sat" or "weekends". */
export type WeekdayList = WeekdayItem & Span;

const LIST_CONNECTORS = createWordSet('and or on every also plus the');

/** The words around "sun", "sat" and "wed" when they are ordinary words. */
const HOMONYM_PREFIXES = createWordSet('the some my i get of');
const HOMONYM_SUFFIXES = createWordSet(`
  cream screen block lotion salutation salutations hat glasses rise rises sets
  tan lamp nav prep test exam practice tutor tutoring study scores down an`);
const EVENT_NAME_PREFIXES = createWordSet('black cyber good ash palm easter');

function getDayRange(firstDay: number, lastDay: number): WeekdayItem {
  const dayCount = ((lastDay - firstDay + 7) % 7) + 1;
  return {
    days: Array.from(
      { length: dayCount },
      (_, index) => (firstDay + index) % 7,
    ),
    isPlural: true,
  };
}

function hasApostrophe(token: Token | undefined): boolean {
  return token !== undefined && /['’]s$/i.test(token.text);
}

export function isPossessive(tokens: Token[], span: Span): boolean {
  return (
    hasApostrophe(tokens[span.end - 1]) && precedesContentWord(tokens, span)
  );
}

/** True for "Friday Night Lights". */
function startsTitle(tokens: Token[], { end }: Span): boolean {
  return (
    tokens[end]?.text === 'Night' &&
    precedesProperNoun(tokens, { start: end, end: end + 1 })
  );
}

/** True for "buy sun dried tomatoes", "SAT prep" and "we'd". */
function isHomonym(tokens: Token[], span: Span): boolean {
  const text = tokens[span.start]?.text ?? '';
  if (!/^(sun|sat|wed)$/i.test(text)) return /^we['’]d$/i.test(text);
  const previous = tokens[span.start - 1];
  const isInsideLabel =
    text === 'sun' &&
    isContentWord(previous) &&
    precedesContentWord(tokens, span);
  return (
    isInsideLabel ||
    hasWord(previous, HOMONYM_PREFIXES) ||
    hasWord(tokens[span.end], HOMONYM_SUFFIXES)
  );
}

function readWeekday(
  match: Match,
  { tokens }: ParseContext,
): WeekdayItem | null {
  const [token] = match.tokens;
  const previous = tokens[match.start - 1];
  if (
    !token ||
    hasWord(previous, EVENT_NAME_PREFIXES) ||
    startsTitle(tokens, match)
  )
    return null;
  if (isHomonym(tokens, match)) return null;
  const namesAlarm =
    hasApostrophe(token) && hasWord(tokens[match.end], ALARM_NOUNS);
  return {
    days: [token.value],
    isPlural:
      token.word.endsWith('s') && !namesAlarm && !isPossessive(tokens, match),
  };
}

const ITEM_RULES = compileRules<WeekdayItem>([
  createRule(
    'from? <weekday> to|through|until <weekday>',
    ({ values: [first = 0, last = 0] }) => getDayRange(first, last),
  ),
  createRule(
    'between <weekday> and <weekday>',
    ({ values: [first = 0, last = 0] }) => getDayRange(first, last),
  ),
  createRule(
    'from? <weekday> <weekday>',
    ({ start, end, values: [first = 0, last = 0] }, { tokens }) => {
      const isHyphenated = (index: number): boolean =>
        tokens[index - 1]?.tag === 'weekday' &&
        tokens[index]?.tag === 'weekday' &&
        tokens[index].separator.includes('-');
      // "Mon-Wed-Fri" is a list.
      return isHyphenated(end - 1) && !isHyphenated(start) && !isHyphenated(end)
        ? getDayRange(first, last)
        : null;
    },
  ),
  ...['<weekday> of? this weekend', 'this weekend on <weekday>'].map((source) =>
    createRule(source, ({ values }) => ({ days: values, isPlural: false })),
  ),
  createRule('<weekday>', readWeekday),
  ...[
    'weekday|weeknight',
    'during|throughout the work|working? week',
    'the? work|working week',
    'workweek',
    'school|work mornings',
  ].map((source) =>
    createRule(source, () => ({ days: WEEKDAYS, isPlural: true })),
  ),
  createRule('5 day a|per week', (_match, { tokens }) =>
    tokens.some(({ tag }) => tag === 'weekday')
      ? null
      : { days: WEEKDAYS, isPlural: true },
  ),
  createRule('the? weekend day?', () => ({
    days: WEEKEND_DAYS,
    isPlural: true,
  })),
]);

export function findWeekdayLists(context: ParseContext): WeekdayList[] {
  const { tokens } = context;
  const lists: WeekdayList[] = [];
  for (const item of applyRules(context, 'day', ITEM_RULES)) {
    const list = lists[lists.length - 1];
    if (
      list &&
      tokens
        .slice(list.end, item.start)
        .every(({ word }) => LIST_CONNECTORS.has(word))
    ) {
      list.days = [...list.days, ...item.days];
      list.isPlural = true;
      list.end = item.end;
      setRole(tokens, list, 'day');
    } else {
      lists.push(item);
    }
  }
  return lists;
}
