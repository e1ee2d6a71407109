import { type Match } from '../tokens/patterns';
import {
  applyRules,
  compileRules,
  createRule,
  type Rule,
} from '../tokens/rules';
import { hasWord, type ParseContext } from '../tokens/token';
import { MINUTES_PER_HOUR, RANGE_PREPOSITIONS } from '../tokens/vocabulary';
import { type ClockTime, OPPOSITE_MERIDIEM, readClockTime } from './clockTime';

const COMMON_MINUTES_TO_HOUR = [5, 10, 15, 20, 25];

function addMinutesToHour(time: ClockTime, minutes: number): ClockTime {
  if (minutes > 0) return { ...time, minute: minutes };
  const { hour, meridiem, is24HourNotation } = time;
  return {
    ...time,
    hour: hour === 1 && !is24HourNotation ? 12 : (hour + 23) % 24,
    minute: MINUTES_PER_HOUR + minutes,
    // "Ten to noon" is in the morning.
    meridiem: hour === 12 && meridiem ? OPPOSITE_MERIDIEM[meridiem] : meridiem,
  };
}

/** Creates a rule for a phrase that shifts the whole hour after it by `getMinutes`. */
function createShiftRule(
  source: string,
  getMinutes: (match: Match) => number | null,
): Rule<ClockTime> {
  return createRule(source, (match, { tokens }) => {
    const time = readClockTime(tokens, match.end);
    const minutes = getMinutes(match);
    if (!time || time.minute !== 0 || time.hour > 24) return null;
    if (!minutes || Math.abs(minutes) >= MINUTES_PER_HOUR) return null;
    const isRange = hasWord(tokens[match.start - 1], RANGE_PREPOSITIONS);
    if (isRange || tokens[match.end + 1]?.tag === 'unit') return null;
    return {
      ...addMinutesToHour(time, minutes),
      start: match.start,
      format: 'explicit',
    };
  });
}

/** "Ten to 4" is a time, but "3 to 4" is a range. */
function getMinutesToHour({
  tokens,
  values: [minutes = 0],
}: Match): number | null {
  const isSpelledOut = !/\d/.test(tokens[0]?.text ?? '');
  return isSpelledOut ||
    minutes > 12 ||
    COMMON_MINUTES_TO_HOUR.includes(minutes)
    ? -minutes
    : null;
}

/** Reads "this time tomorrow". */
function readCurrentTime(
  { start, end }: Match,
  { tokens, now }: ParseContext,
): ClockTime | null {
  if (tokens[end]?.role !== 'day') return null;
  const hour = now.getHours();
  return {
    start,
    end,
    hour,
    minute: now.getMinutes(),
    meridiem: hour < 12 ? 'am' : 'pm',
    is24HourNotation: false,
    hasMinutes: true,
    format: 'explicit',
  };
}

const SPOKEN_TIME_RULES = compileRules([
  createRule('this time', readCurrentTime),
  createShiftRule('half past|after?', () => 30),
  createShiftRule('a? quarter|1/4 past|after', () => 15),
  createShiftRule('a? quarter|1/4 to|until|of|before|2', () => -15),
  createShiftRule(
    '<number> minute? past|after',
    ({ values: [minutes = 0] }) => minutes,
  ),
  createShiftRule(
    '<number> minute to|until|of',
    ({ values: [minutes = 0] }) => -minutes,
  ),
  createShiftRule('<number> to|until|of|before', getMinutesToHour),
]);

/** Finds "half past six", "quarter to eight" and "20 minutes past 6". */
export function findSpokenTimes(context: ParseContext): ClockTime[] {
  return applyRules(context, 'time', SPOKEN_TIME_RULES);
}
