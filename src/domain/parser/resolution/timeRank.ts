import type { ClockTime } from '../mentions/clockTime';
import { TIME_PREPOSITIONS } from '../mentions/numericTimes';
import {
  hasWord,
  isContentWord,
  precedesContentWord,
  precedesProperNoun,
  type Token,
} from '../tokens/token';
import { ALARM_NOUNS, createWordSet, DETERMINERS } from '../tokens/vocabulary';

const RANKS = { doubtful: 0, event: 1, certain: 2, commanded: 3 };

export const COMMAND_WORDS = new Set([
  ...ALARM_NOUNS,
  ...createWordSet('wake remind up ring set ping buzz leave go out'),
]);

/** True for "my 3pm meeting", which names an event and not the ring time. */
export function isEventTime(tokens: Token[], time: ClockTime): boolean {
  const previous = tokens[time.start - 1];
  if (hasWord(previous, DETERMINERS))
    return !hasWord(tokens[time.end], COMMAND_WORDS);
  const isNamedTime = /^(noon|midnight)$/.test(tokens[time.start]?.word ?? '');
  const followsRingTime =
    previous?.word === 'for' && tokens[time.start - 2]?.role === 'time';
  return (
    (followsRingTime || (isNamedTime && previous?.word !== 'at')) &&
    precedesContentWord(tokens, time)
  );
}

function followsCommand(tokens: Token[], time: ClockTime): boolean {
  const nearestWord = tokens
    .slice(0, time.start)
    .reverse()
    .find(
      (token) =>
        token.role === 'time' ||
        isContentWord(token) ||
        COMMAND_WORDS.has(token.word),
    );
  return hasWord(nearestWord, COMMAND_WORDS);
}

export function isCertainTime(tokens: Token[], time: ClockTime): boolean {
  return (
    time.format === 'explicit' ||
    hasWord(tokens[time.start - 1], TIME_PREPOSITIONS)
  );
}

/** Ranks how likely `time` is the ring time, as 6 is in "my flight is at 9, wake me at 6". */
export function getTimeRank(tokens: Token[], time: ClockTime): number {
  // As in "at Five Guys".
  if (time.format === 'hour' && precedesProperNoun(tokens, time))
    return RANKS.doubtful;
  if (isEventTime(tokens, time)) return RANKS.event;
  const isCommanded = followsCommand(tokens, time);
  if (isCertainTime(tokens, time))
    return isCommanded ? RANKS.commanded : RANKS.certain;

  const previous = tokens[time.start - 1];
  const isCommandObject =
    previous?.word === 'for' || hasWord(previous, COMMAND_WORDS);
  const precedesOtherTime =
    tokens
      .slice(time.end)
      .find((token) => token.role === 'time' || isContentWord(token))?.role ===
    'time';
  return isCommanded && isCommandObject && !precedesOtherTime
    ? RANKS.commanded
    : RANKS.doubtful;
}
