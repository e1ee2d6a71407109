import { type ClockTime, OPPOSITE_MERIDIEM } from '../mentions/clockTime';
import { hasWord, setRole, type Token } from '../tokens/token';
import { RANGE_WORDS } from '../tokens/vocabulary';

function isRange(
  tokens: Token[],
  first: ClockTime,
  second: ClockTime,
): boolean {
  if (first.end === second.start)
    return tokens[second.start]?.separator.trim() === '-';
  return (
    first.end + 1 === second.start &&
    (hasWord(tokens[first.end], RANGE_WORDS) ||
      tokens[first.start - 1]?.word === 'between')
  );
}

/** "3-4pm" rings at 3 pm, and "11 to 1pm" at 11 am. */
function getRangeStart(first: ClockTime, second: ClockTime): ClockTime {
  const crossesTwelve = first.hour % 12 > second.hour % 12;
  const impliedMeridiem =
    second.meridiem && crossesTwelve
      ? OPPOSITE_MERIDIEM[second.meridiem]
      : second.meridiem;
  return {
    ...first,
    end: second.end,
    format: 'explicit',
    meridiem: first.meridiem ?? impliedMeridiem,
  };
}

export function mergeRanges(tokens: Token[], times: ClockTime[]): ClockTime[] {
  const mergedTimes: ClockTime[] = [];
  for (const time of times) {
    const previous = mergedTimes[mergedTimes.length - 1];
    if (previous && isRange(tokens, previous, time)) {
      mergedTimes[mergedTimes.length - 1] = getRangeStart(previous, time);
      setRole(tokens, { start: previous.start, end: time.end }, 'time');
    } else {
      mergedTimes.push(time);
    }
  }
  return mergedTimes;
}
