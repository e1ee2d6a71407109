import { hasWord, isContentWord, type Span, type Token } from '../tokens/token';
import { ALARM_NOUNS, createWordSet } from '../tokens/vocabulary';

/** The words that ask for an alarm. */
export const ALARM_COMMANDS = new Set([
  ...ALARM_NOUNS,
  ...createWordSet('wake remind ring set ping buzz'),
]);

/** Adds the actions that imply one, such as "get up" and "head out". */
export const COMMAND_WORDS = new Set([
  ...ALARM_COMMANDS,
  ...createWordSet('up leave go out'),
]);

/** True if one of `commands` precedes `span`, with no label word or other time between them. */
export function followsCommand(
  tokens: Token[],
  span: Span,
  commands: Set<string>,
): boolean {
  for (let index = span.start - 1; index >= 0; index -= 1) {
    const token = tokens[index];
    if (hasWord(token, commands)) return true;
    if (token?.role === 'time' || isContentWord(token)) return false;
  }
  return false;
}

export function followsAlarmCommand(tokens: Token[], span: Span): boolean {
  return followsCommand(tokens, span, ALARM_COMMANDS);
}
