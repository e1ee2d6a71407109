import { compilePatterns, findMatchAt, findMatches } from '../tokens/patterns';
import {
  hasWord,
  precedesContentWord,
  setRole,
  startsClause,
  type Token,
} from '../tokens/token';
import { ALARM_NOUNS, createWordSet } from '../tokens/vocabulary';

const CREATE_VERBS =
  'set|setup|make|create|add|put|start|schedule|program|give|get|have|need|want|like|turn|activate|enable|reset|place|keep|arrange|prepare';

const CREATE_PHRASES = compilePatterns(
  `${CREATE_VERBS} me|us? up|on|in? a|an|the|my|another|1? new|more|additional|extra?`,
  'a|an|the|my|another? new',
);

const COMMAND_PHRASES = compilePatterns(
  'hey|hi|hello|ok|yo bellwren|wren|siri|google|alexa|there',
  'please|thanks|bellwren|alexa|siri',
  'would be great|good|nice|perfect',
  'may i',
  'that|which|to|it? will|should? wake|wakes|waking me|us up?',
  'to? get me|us up',
  'to? get me|us out of bed',
  'that|to? remind|reminds|reminding|alert|notify|ping|buzz|nudge|tell|ring|warn|call|beep|alarm me|us',
  'remind me 2',
  'to? let me|us know',
  'give me a shout|nudge|buzz|ring',
  'give? me? a? heads up',
  'that|which|to|it? will|should? go|goes|going off',
  'dont? let me sleep past|until|in?',
  'is there a|any way',
  'when|once its been?',
  'no later than',
  'i guess|think|suppose',
  'lets|let me? see|say|think',
  'when|once it is|turns|hits',
  'for me|us',
  'if you can|could|would',
  'you know',
  'wake up? call',
  'would|do you mind',
  'from now on',
  'until further notice',
  'local|my time',
  '1 time|off only?',
  'and? call|name|label|title it|this as?',
  'with the|a? label|name|title|note|message of?',
  'called|named|labeled|titled|entitled as?',
  'that|which says|reads',
);

const GREETINGS = compilePatterns(
  'good morning|afternoon|evening|night',
  'goodnight',
);

/** Alarms that are the topic of a task, as in "test the smoke alarm". */
const DEVICE_NAMES = createWordSet('smoke fire burglar car house security');

const ALARM_NOUN_SUFFIXES = createWordSet('clock entry set up ready');

/** True for the "alarm" in "remind me to set the alarm". */
function isInsideTask(tokens: Token[], nounIndex: number): boolean {
  return tokens
    .slice(0, nounIndex)
    .some(({ word }, index) => word === 'to' && tokens[index - 1]?.role);
}

function startsNewPhrase(token: Token): boolean {
  return (
    token.role === null &&
    (startsClause(token) || /^(to|you|so|and)$/.test(token.word))
  );
}

/** Claims "set a" and "alarm" in "set a bedtime alarm", which leaves "bedtime". */
function claimAlarmNoun(tokens: Token[]): void {
  const nounIndex = tokens.findIndex(
    ({ word, role }) => role === null && ALARM_NOUNS.has(word),
  );
  if (nounIndex === -1) return;
  if (
    hasWord(tokens[nounIndex - 1], DEVICE_NAMES) ||
    isInsideTask(tokens, nounIndex)
  )
    return;

  const verbPhrase = findMatches(tokens, CREATE_PHRASES).find(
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
export function claimCommandPhrases(tokens: Token[]): void {
  for (const match of findMatches(tokens, COMMAND_PHRASES))
    setRole(tokens, match, 'command');
  claimAlarmNoun(tokens);
  const greeting = findMatchAt(tokens, 0, GREETINGS);
  if (greeting && !precedesContentWord(tokens, greeting))
    setRole(tokens, greeting, 'command');
}
