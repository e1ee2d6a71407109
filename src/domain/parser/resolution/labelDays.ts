import type { Mentions } from '../mentions/findMentions';
import { isPossessive } from '../mentions/weekdayLists';
import {
  hasWord,
  isContentWord,
  precedesContentWord,
  setRole,
  type Span,
  type Token,
} from '../tokens/token';
import { ALARM_NOUNS, createWordSet, DETERMINERS } from '../tokens/vocabulary';

const TOPIC_PREPOSITIONS = createWordSet('about re regarding');
const DAY_MODIFIERS = createWordSet('this next the my');
const NAME_INTRODUCERS = createWordSet('for called named labeled titled');

/** True for "Monday's report" and "the Friday meeting", but not for "a daily workout alarm". */
function isAttributive(tokens: Token[], span: Span): boolean {
  if (
    tokens
      .slice(span.end, span.end + 4)
      .some(({ word }) => ALARM_NOUNS.has(word))
  )
    return false;
  return (
    isPossessive(tokens, span) ||
    (hasWord(tokens[span.start - 1], DETERMINERS) &&
      precedesContentWord(tokens, span))
  );
}

/** True for "prepare Monday's report", but not for "an alarm for Monday's flight". */
function isTaskObject(tokens: Token[], span: Span): boolean {
  const precedingTokens = tokens.slice(Math.max(0, span.start - 3), span.start);
  const isRepeatAdjective =
    /^week(ly|end)$/i.test(tokens[span.start]?.text ?? '') &&
    isContentWord(tokens[span.start - 1]) &&
    precedesContentWord(tokens, span);
  return (
    (isRepeatAdjective || isAttributive(tokens, span)) &&
    precedingTokens.some(
      (token) => isContentWord(token) || TOPIC_PREPOSITIONS.has(token.word),
    )
  );
}

/** True for "at 9pm pack for tomorrow", where the day is the topic of the task. */
export function isTaskTopic(tokens: Token[], span: Span, time: Span): boolean {
  if (span.start < time.start) return false;
  const index =
    span.start - (hasWord(tokens[span.start - 1], DAY_MODIFIERS) ? 2 : 1);
  if (hasWord(tokens[index], TOPIC_PREPOSITIONS)) return true;
  return (
    tokens[index]?.word === 'for' &&
    isContentWord(tokens[index - 1]) &&
    !tokens
      .slice(time.end, index)
      .some(({ word }) => NAME_INTRODUCERS.has(word))
  );
}

/** Returns true if `span` describes the task. Moves it to the label then, and also if it is a possessive. */
function claimTaskDay(tokens: Token[], span: Span, isTopic: boolean): boolean {
  const isTaskDay = isTopic || isTaskObject(tokens, span);
  if (isTaskDay || isPossessive(tokens, span)) setRole(tokens, span, 'label');
  return isTaskDay;
}

/** Returns the day words that describe the task, and not the schedule, to the label. */
export function removeLabelDays(
  tokens: Token[],
  mentions: Mentions,
  time: Span,
): Mentions {
  return {
    ...mentions,
    days: mentions.days.filter(
      (day) => !claimTaskDay(tokens, day, isTaskTopic(tokens, day, time)),
    ),
    weekdayLists: mentions.weekdayLists.filter((list) => {
      const canBeTopic = !list.isPlural || tokens[list.start]?.word === 'the';
      return !claimTaskDay(
        tokens,
        list,
        canBeTopic && isTaskTopic(tokens, list, time),
      );
    }),
    repeatPhrases: mentions.repeatPhrases.filter((phrase) => {
      const canBeTopic = phrase.type === 'nextWeek' || phrase.type === 'month';
      return !claimTaskDay(
        tokens,
        phrase,
        canBeTopic && isTaskTopic(tokens, phrase, time),
      );
    }),
  };
}
