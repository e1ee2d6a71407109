import { compilePatterns, findMatchAt } from '../tokens/patterns';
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
  type Token,
} from '../tokens/token';
import {
  createWordSet,
  RANGE_WORDS,
  TIME_SUFFIXES,
} from '../tokens/vocabulary';
import type { DayMention, SingleDay } from './dayMention';
import { parseDate, parseUpcomingDates } from './parseDate';

type DateRule = Rule<SingleDay & Partial<Span>>;

const YEAR_PHRASES = compilePatterns('<number>', 'of? next year');
const RANKED_NOUNS = createWordSet(
  'floor street st avenue ave grade hole level try',
);

const HOLIDAYS = {
  'christmas|xmas eve': '24 december',
  'christmas|xmas day?': '25 december',
  'new year eve': '31 december',
  'new year day': '1 january',
  'valentines day': '14 february',
  halloween: '31 october',
};

const readMonthAndDay: DateRule['read'] = (match, { tokens, now }) => {
  const month = match.tokens.find(({ tag }) => tag === 'month');
  const day = match.tokens.find(
    ({ tag }) => tag === 'number' || tag === 'ordinal',
  );
  const next = tokens[match.end];
  const isHour =
    hasWord(next, TIME_SUFFIXES) ||
    (day?.tag === 'number' &&
      day === match.tokens[0] &&
      tokens[match.start - 1]?.word === 'at');
  if (!month || !day || day.value > 99 || isHour) return null;

  const formatDate = (year: number): string =>
    `${day.value} ${month.word} ${year}`;
  const yearPhrase = findMatchAt(tokens, match.end, YEAR_PHRASES);
  const year = yearPhrase?.values[0] ?? now.getFullYear() + 1;
  return yearPhrase && year >= 2000 && year < 2100
    ? {
        type: 'date',
        candidateDates: parseDate(formatDate(year), now),
        end: yearPhrase.end,
      }
    : { type: 'date', candidateDates: parseUpcomingDates(formatDate, now) };
};

const readNumericDate: DateRule['read'] = (match, { tokens, now }) => {
  const parts = (match.tokens[0]?.word ?? '').split(/[-/.]/);
  if (parts.length === 3)
    return { type: 'date', candidateDates: parseDate(parts.join('/'), now) };

  const [first = 0, second = 0] = parts.map(Number);
  const isFraction =
    first < second &&
    second <= 4 &&
    tokens[match.start - 1]?.word !== 'on' &&
    (precedesContentWord(tokens, match) ||
      /^(an?|of|hour|past|to)$/.test(tokens[match.end]?.word ?? ''));
  if (isFraction) return null;
  const isAmbiguous = first !== second && first <= 12 && second <= 12;
  return {
    type: 'date',
    candidateDates: parseUpcomingDates(
      (year) => `${first}/${second}/${year}`,
      now,
    ),
    alternativeDate: isAmbiguous
      ? parseUpcomingDates((year) => `${second}/${first}/${year}`, now).pop()
      : undefined,
  };
};

function getDayOfMonth(
  day: number,
  monthOffsets: number[],
  now: Date,
): SingleDay {
  const candidateDates = monthOffsets
    .map((offset) => new Date(now.getFullYear(), now.getMonth() + offset, day))
    .filter((date) => date.getDate() === day);
  return { type: 'date', candidateDates };
}

/** Reads "on the 5th", but not "the 2nd dose" or "on the 5th floor". */
const readDayOfMonth: DateRule['read'] = (match, { tokens, now }) => {
  const next = tokens[match.end];
  const previous = tokens[match.start - 1];
  const isIntroduced = previous?.word === 'on' || previous?.tag === 'weekday';
  const modifiesNoun =
    precedesContentWord(tokens, match) ||
    /^(alarm|1|time|day|reminder)$/.test(next?.word ?? '');
  const isAdverb =
    match.tokens.length === 1 && !/\d/.test(match.tokens[0]?.text ?? '');
  if (isAdverb || hasWord(next, RANKED_NOUNS) || hasWord(next, TIME_SUFFIXES))
    return null;
  return modifiesNoun && !isIntroduced
    ? null
    : getDayOfMonth(match.values[0] ?? 0, [0, 1, 2], now);
};

/** Reads "at the end of the month", but not "until the end of the month" or "end of month report". */
const readEndOfMonth: DateRule['read'] = (match, { tokens, now }) => {
  const isRepeatEnd = [1, 2].some((distance) =>
    hasWord(tokens[match.start - distance], RANGE_WORDS),
  );
  if (isRepeatEnd || precedesContentWord(tokens, match)) return null;
  return {
    type: 'date',
    candidateDates: [new Date(now.getFullYear(), now.getMonth() + 1, 0)],
  };
};

/** True for "Christmas shopping" and "gifts for Christmas". */
function isHolidayTopic(tokens: Token[], span: Span): boolean {
  if (tokens[span.start - 1]?.word === 'on') return false;
  return (
    precedesContentWord(tokens, span) ||
    [1, 2].some((distance) => isContentWord(tokens[span.start - distance]))
  );
}

function createHolidayRule([source, dayAndMonth]: [string, string]): DateRule {
  return createRule(source, (match, { tokens, now }) =>
    isHolidayTopic(tokens, match)
      ? null
      : {
          type: 'date',
          candidateDates: parseUpcomingDates(
            (year) => `${dayAndMonth} ${year}`,
            now,
          ),
        },
  );
}

const DATE_RULES = compileRules<SingleDay & Partial<Span>>([
  createRule('the? <ordinal> day? of|in? <month>', readMonthAndDay),
  createRule('<month> the? <ordinal>|<number>', readMonthAndDay),
  createRule('the? <number> of? <month>', readMonthAndDay),
  createRule('<numericDate>', readNumericDate),
  ...['the? <ordinal> of? next month', 'next month on? the? <ordinal>'].map(
    (source) =>
      createRule(source, ({ values: [day = 0] }, { now }) =>
        getDayOfMonth(day, [1], now),
      ),
  ),
  createRule('the? <ordinal> of the|this month', readDayOfMonth),
  createRule('end of the|this? month', readEndOfMonth),
  createRule('the? <ordinal>', readDayOfMonth),
  createRule('on the <number>', readDayOfMonth),
  ...Object.entries(HOLIDAYS).map(createHolidayRule),
]);

export function findCalendarDates(context: ParseContext): DayMention[] {
  return applyRules(context, 'day', DATE_RULES);
}
