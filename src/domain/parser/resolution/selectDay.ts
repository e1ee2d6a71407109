import { removeRetracted } from '../mentions/corrections';
import {
  type DayMention,
  getDateAfter,
  type SingleDay,
} from '../mentions/dayMention';
import type { Mentions } from '../mentions/findMentions';
import type { WeekdayList } from '../mentions/weekdayLists';
import { sortBy } from '../sortBy';
import { compilePatterns, findMatchAt } from '../tokens/patterns';
import {
  areListed,
  getTokensBetween,
  hasWord,
  isContentWord,
  type ParseContext,
  setRole,
  type Span,
  type Token,
} from '../tokens/token';
import { createWordSet, RANGE_WORDS } from '../tokens/vocabulary';
import { ALARM_COMMANDS } from './commandWords';

const WEEKDAY_MODIFIERS = createWordSet(
  'this next coming upcoming following last the',
);
const FOLLOWING_WEEK_SUFFIXES = compilePatterns('after next', 'week');

/** In "Friday, July 20" the date decides. */
const PRECEDENCE: SingleDay['type'][] = [
  'date',
  'tomorrow',
  'today',
  'weekday',
];

/** Monday is 0 and Sunday is 6. */
function getIndexInWeek(weekday: number): number {
  return (weekday + 6) % 7;
}

function readWeekday(
  { tokens, now }: ParseContext,
  list: WeekdayList,
  isInNextWeek: boolean,
): DayMention {
  let start = list.start;
  while (
    tokens[start - 1]?.role !== 'label' &&
    hasWord(tokens[start - 1], WEEKDAY_MODIFIERS)
  )
    start -= 1;
  const modifiers = tokens.slice(start, list.start).map(({ word }) => word);
  const suffix = findMatchAt(tokens, list.end, FOLLOWING_WEEK_SUFFIXES);
  const createMention = (...dayOffsets: number[]): DayMention => ({
    type: 'weekday',
    start,
    end: suffix?.end ?? list.end,
    candidateDates: dayOffsets.map((offset) => getDateAfter(now, offset)),
  });

  const [weekday = 0] = list.days;
  const dayOffset = (weekday - now.getDay() + 7) % 7;
  const futureOffset = dayOffset || 7;
  if (isInNextWeek)
    return createMention(
      7 + getIndexInWeek(weekday) - getIndexInWeek(now.getDay()),
    );
  if (suffix) return createMention(futureOffset + 7);
  if (modifiers.includes('last')) return createMention(dayOffset - 7);
  if (!modifiers.includes('next'))
    return createMention(dayOffset, dayOffset + 7);
  // The earlier "next Friday" is the default, because ringing early costs less than a missed alarm.
  return {
    ...createMention(futureOffset),
    alternativeDate:
      dayOffset === 0 ? undefined : getDateAfter(now, futureOffset + 7),
  };
}

/** True for "today and tomorrow" and "Jan 20 to Jan 22". */
function isSecondDay(
  tokens: Token[],
  day: DayMention,
  other: DayMention,
): boolean {
  if (day.candidateDates[0]?.getTime() === other.candidateDates[0]?.getTime())
    return false;
  const between = getTokensBetween(tokens, day, other);
  return (
    areListed(tokens, day, other) ||
    (between.length === 1 && hasWord(between[0], RANGE_WORDS))
  );
}

/** True for the "Tuesday" in "Taco Tuesday tomorrow", unless tomorrow is a Tuesday. */
function endsLabelPhrase(
  tokens: Token[],
  day: DayMention,
  other: DayMention,
): boolean {
  const previous = tokens[other.start - 1];
  return (
    (isContentWord(previous) || previous?.word === 'with') &&
    other.candidateDates[0]?.getDay() !== day.candidateDates[0]?.getDay()
  );
}

/** Counts the label and command words between `day` and `time`. */
function getDistance(tokens: Token[], day: Span, time: Span): number {
  return getTokensBetween(tokens, day, time).filter(
    (token) => isContentWord(token) || ALARM_COMMANDS.has(token.word),
  ).length;
}

/** Selects the day of a one-off request, and returns the other days to the label. */
export function selectDay(
  context: ParseContext,
  mentions: Mentions,
  time: Span,
): SingleDay | 'multiple_alarms' | null {
  const { tokens, now } = context;
  const isInNextWeek = mentions.repeatPhrases.some(
    ({ type }) => type === 'nextWeek',
  );
  const weekdays = mentions.weekdayLists.map((list) =>
    readWeekday(context, list, isInNextWeek),
  );

  const [day, ...otherDays] = sortBy(
    removeRetracted(tokens, [...mentions.days, ...weekdays]),
    (mention) => [
      getDistance(tokens, mention, time),
      PRECEDENCE.indexOf(mention.type),
      -mention.start,
    ],
  );
  if (!day)
    return isInNextWeek
      ? { type: 'date', candidateDates: [getDateAfter(now, 7)] }
      : null;
  if (otherDays.some((other) => isSecondDay(tokens, day, other)))
    return 'multiple_alarms';

  const labelDays = otherDays.filter(
    (other) =>
      getDistance(tokens, other, time) > getDistance(tokens, day, time) ||
      endsLabelPhrase(tokens, day, other),
  );
  for (const mention of [day, ...otherDays]) {
    const isInLabel =
      labelDays.includes(mention) || tokens[mention.end - 1]?.role === 'label';
    const end =
      tokens[mention.end]?.role === 'period' ? mention.end + 1 : mention.end;
    setRole(tokens, { start: mention.start, end }, isInLabel ? 'label' : 'day');
  }
  return day;
}
