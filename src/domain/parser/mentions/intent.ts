import { compilePatterns, findMatches, findMatchAt } from '../tokens/patterns';
import { hasWord, type Token } from '../tokens/token';
import { createWordSet } from '../tokens/vocabulary';

export type Intent = {
  kind: 'wake' | 'leave' | null;
  /** True for waking from a night's sleep, which suggests the morning. A nap does not. */
  suggestsMorning: boolean;
};

const WAKE_PHRASES = compilePatterns(
  'wake|wakes|waking|woken|woke|awake|awakened|awoken|rouse',
  'get|gets|getting|be|im|am me|us|myself|him|her|everyone? up',
  'get my|the butt|ass|kids|son|daughter up',
  'out of bed',
  'need|want|have|walk|make me|us up',
  'sleep in? past|until|later',
  'rise and shine',
  'to rise at|by',
  'oversleep',
);

const WAKE_OPENINGS = compilePatterns('up at|by');

const NAP_PHRASES = compilePatterns(
  'nap|naps|napping|naptime|powernap|catnap|siesta',
);

const LEAVE_PHRASES = compilePatterns(
  'leave|leaves|leaving|depart|departs|departing|go|going',
  'head|heading out|off|home|to|over|back',
  'out of? the door|house',
  'hit the road',
);

const LEAVE_EXCEPTIONS = compilePatterns(
  'go|going off|of|ahead',
  'going to need|want|have|be|take|nap|bed|sleep',
  'leave me? a|an alarm|reminder|wake',
);

/** These make a noun of "leave" or "leaves". */
const NOUN_MODIFIERS = createWordSet(
  'the rake tea annual sick parental maternity paternity',
);

export function findIntent(tokens: Token[]): Intent {
  const wake =
    findMatchAt(tokens, 0, WAKE_OPENINGS) ??
    findMatches(tokens, WAKE_PHRASES)[0];
  const [nap] = findMatches(tokens, NAP_PHRASES);
  const leave = findMatches(tokens, LEAVE_PHRASES).find(
    ({ start }) =>
      !findMatchAt(tokens, start, LEAVE_EXCEPTIONS) &&
      !hasWord(tokens[start - 1], NOUN_MODIFIERS),
  );

  const suggestsMorning = wake !== undefined && nap === undefined;
  // The first verb is the purpose: "wake me at 6 to go running".
  if (nap || (wake && (!leave || wake.start < leave.start)))
    return { kind: 'wake', suggestsMorning };
  return { kind: leave ? 'leave' : null, suggestsMorning };
}
