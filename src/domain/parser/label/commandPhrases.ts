import {
  applyRules,
  compilePatterns,
  createClaimRules,
  findMatches,
} from '../tokens/patterns';
import {
  hasWord,
  isContentWord,
  type ParseContext,
  setRole,
  startsClause,
  type Token,
} from '../tokens/token';
import { ALARM_NOUNS, createWordSet } from '../tokens/vocabulary';

const CREATE_VERBS =
  'set|setup|make|create|add|put|start|schedule|program|give|get|have|need|want|like|turn|activate|enable|reset|place';

const CREATE_PHRASES = compilePatterns(
  `${CREATE_VERBS} me|us? up|on|in? a|an|the|my|another|1? new?`,
  'a|an|the|my|another? new',
);

const COMMAND_RULES = createClaimRules(
  'hey|hi|hello|ok|yo bellwren|wren|siri|google|alexa|there',
  'please|thanks|bellwren',
  'that|which|to|it? will|should? wake|wakes me|us up?',
  'to? get me|us up',
  'to? get me|us out of bed',
  'that|to? remind|reminds|reminding|alert|notify|ping|buzz|nudge|tell|ring|warn|call|beep|alarm me|us',
  'to? let me|us know',
  'give me a shout|nudge|buzz|ring',
  'give me a heads up',
  'that|which|to|it? will|should? go|goes|going off',
  'dont? let me sleep past|until|in?',
  'is there a|any way',
  'when|once its been?',
  'no later than',
  '1 more',
  'when|once it is|turns|hits',
  'for me|us',
  'if you can|could|would',
  'you know',
  'from now on',
  'until further notice',
  'local|my time',
  '1 time|off only?',
  'and? call|name|label|title it|this as?',
  'with the|a? label|name|title|note|message of?',
  'called|named|labeled|titled|entitled as?',
  'that|which says|reads',
);

/** Alarms that are the topic of a task, as in "test the smoke alarm". */
const DEVICE_NAMES = createWordSet('smoke fire burglar car house security');

const ALARM_NOUN_SUFFIXES = createWordSet('clock entry set up');

/** True for the "alarm" in "remind me to stop the alarm test". */
function isInsideTask(tokens: Token[], nounIndex: number): boolean {
  const taskStart = tokens.findIndex(
    ({ word }, index) => word === 'to' && tokens[index - 1]?.role,
  );
  return (
    taskStart !== -1 && tokens.slice(taskStart, nounIndex).some(isContentWord)
  );
}

function startsNewPhrase(token: Token): boolean {
  return (
    token.role === null &&
    (startsClause(token) || /^(to|you|so|and)$/.test(token.word))
  );
}

/** Claims "set a" and "alarm" in "set a bedtime alarm", which leaves "bedtime". */
function claimAlarmNoun(context: ParseContext): void {
  const { tokens } = context;
  const nounIndex = tokens.findIndex(
    ({ word, role }) => role === null && ALARM_NOUNS.has(word),
  );
  if (nounIndex === -1) return;
  if (
    hasWord(tokens[nounIndex - 1], DEVICE_NAMES) ||
    isInsideTask(tokens, nounIndex)
  )
    return;

  const verbPhrase = findMatches(context, CREATE_PHRASES).find(
    ({ end }) =>
      end <= nounIndex &&
      !tokens.slice(end, nounIndex + 1).some(startsNewPhrase),
  );
  if (verbPhrase) setRole(tokens, verbPhrase, 'command');
  let end = nounIndex + 1;
  while (hasWord(tokens[end], ALARM_NOUN_SUFFIXES)) end += 1;
  setRole(tokens, { start: nounIndex, end }, 'command');
}

/** Claims the words that ask for an alarm, as opposed to saying what it is for. */
export function claimCommandPhrases(context: ParseContext): void {
  applyRules(context, 'command', COMMAND_RULES);
  claimAlarmNoun(context);
}
