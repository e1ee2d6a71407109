import type { ClockTime } from '../mentions/clockTime';
import { IDENTIFIER_NOUNS } from '../mentions/labelNumbers';
import { TIME_PREPOSITIONS } from '../mentions/numericTimes';
import {
  hasWord,
  isContentWord,
  precedesContentWord,
  precedesProperNoun,
  type Token,
} from '../tokens/token';
import { DETERMINERS } from '../tokens/vocabulary';
import { COMMAND_WORDS, followsCommand } from './commandWords';

const RANKS = { doubtful: 0, event: 1, certain: 2, commanded: 3 };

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

/** True for "seat 12a", "John 3:16 at 8" and "at Five Guys". */
function isPartOfName(tokens: Token[], time: ClockTime): boolean {
  const previous = tokens[time.start - 1];
  return (
    (time.format === 'hour' && precedesProperNoun(tokens, time)) ||
    (hasWord(previous, IDENTIFIER_NOUNS) &&
      tokens[time.end - 1]?.text.length === 1) ||
    (isContentWord(previous) &&
      tokens[time.end]?.word === 'at' &&
      tokens[time.end + 1]?.role === 'time')
  );
}

export function isCertainTime(tokens: Token[], time: ClockTime): boolean {
  return (
    time.format === 'explicit' ||
    hasWord(tokens[time.start - 1], TIME_PREPOSITIONS)
  );
}

/** Ranks how likely `time` is the ring time, as 6 is in "my flight is at 9, wake me at 6". */
export function getTimeRank(tokens: Token[], time: ClockTime): number {
  if (isPartOfName(tokens, time)) return RANKS.doubtful;
  if (isEventTime(tokens, time)) return RANKS.event;
  const isCommanded = followsCommand(tokens, time, COMMAND_WORDS);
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
