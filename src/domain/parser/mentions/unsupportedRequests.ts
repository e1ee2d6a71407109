import {
  compilePatterns,
  findMatches,
  type Match,
  findMatchAt,
} from '../tokens/patterns';
import { hasWord, precedesContentWord, type Token } from '../tokens/token';
import { ALARM_NOUNS, createWordSet, splitWords } from '../tokens/vocabulary';
import type { RejectionReason } from '../types';

const UNSUPPORTED_REPEATS = compilePatterns(
  'every other|alternate|<ordinal>',
  'alternate|alternating <weekday>|day|week|weekend|weekday|mornings',
  'every <number>|<decimal>|few|couple|half|quarter of? an? <unit>',
  'every <number> and a half <unit>',
  'every single? minute|hour|fortnight|month|year',
  'once a|an|per hour|fortnight|month|year',
  'twice|times a|an|per|every <unit>',
  'twice daily|weekly',
  '<ordinal>|last <weekday>|day|weekday of|in the? month|<month>',
);

const WEEKLY_COUNTS = compilePatterns('2|3|4|6 day|mornings|nights a|per week');

const INTERVAL_ADVERBS = compilePatterns(
  'hourly|biweekly|fortnightly|monthly|bimonthly|quarterly|yearly|annually',
);

const TIME_ZONE_NAMES = splitWords(`
  eastern central mountain pacific atlantic coast greenwich european uk british
  us london dublin paris berlin madrid rome lisbon amsterdam zurich stockholm
  athens moscow istanbul cairo lagos nairobi dubai india indian delhi mumbai
  bangkok singapore manila kong china beijing shanghai japan tokyo korea seoul
  australia australian sydney melbourne perth auckland zealand york ny nyc
  boston miami toronto chicago texas denver seattle vancouver angeles la
  francisco sf california alaska hawaii mexico brazil paulo germany german
  france french spain italy ireland irish`).join('|');

const TIME_ZONE_ABBREVIATIONS = splitWords(`
  utc gmt zulu est edt cst cdt mst mdt pst pdt bst cet cest ist jst kst sgt hkt
  aest aedt nzst`).join('|');

const TIME_ZONES = compilePatterns(
  `${TIME_ZONE_NAMES} standard|daylight|summer? time|timezone`,
  `<number>|<clock>|<decimal>|am|pm|noon|midnight|oclock ${TIME_ZONE_ABBREVIATIONS}`,
);

/** These also start ordinary labels, as in "3pm PT appointment". */
const AMBIGUOUS_TIME_ZONES = compilePatterns(
  '<number>|<clock>|am|pm|noon et|pt|ct|mt|eastern|central|pacific|mountain',
);

const PREAMBLE_WORDS = createWordSet(`
  please can could would will you i id like want need to hey hi ok so just now
  actually bellwren go ahead and`);

const EDIT_VERBS = compilePatterns(
  'cancel|delete|remove|clear|disable|deactivate|stop|dismiss|silence|mute|unset|erase|kill',
  'change|move|edit|update|modify|adjust|reschedule|postpone|push|delay|skip|snooze|pause',
  'turn|switch|shut off',
  'get rid of',
  'show|list',
);

const EXISTING_ALARM_REQUESTS = compilePatterns(
  'what|whats|which|when time? is|are? my|the? next? alarm',
  'how many alarm',
  'is|are my|the',
  'is|are there an|any? alarm',
  'do|did|have i have|set|got',
  'dont|never wake|set|ring',
  'do not wake|set|ring',
  'dont need|want my|the|an',
  'no alarm',
  'turn|switch|shut my|the? <number>|<clock>? am|pm? alarm off',
);

const TIME_OBJECT = compilePatterns('my|the? <number>|<clock> am|pm|oclock?');
const OBJECT_TERMINATORS = createWordSet(
  'at in set remind smoke fire burglar car house',
);

/** True for "monthly rent on the 1st", and false for "send the monthly report at 3". */
function isAdverb(tokens: Token[], match: Match): boolean {
  return (
    !precedesContentWord(tokens, match) ||
    tokens.some(({ tag }) => tag === 'ordinal')
  );
}

function hasUnsupportedRepeat(tokens: Token[]): boolean {
  return (
    findMatches(tokens, UNSUPPORTED_REPEATS).length > 0 ||
    (findMatches(tokens, WEEKLY_COUNTS).length > 0 &&
      !tokens.some(({ tag }) => tag === 'weekday')) ||
    findMatches(tokens, INTERVAL_ADVERBS).some((match) =>
      isAdverb(tokens, match),
    )
  );
}

function hasTimeZone(tokens: Token[]): boolean {
  return (
    findMatches(tokens, TIME_ZONES).length > 0 ||
    findMatches(tokens, AMBIGUOUS_TIME_ZONES).some(
      (match) => !precedesContentWord(tokens, match),
    )
  );
}

/** True for "cancel my 7am alarm", and false for "cancel the gym membership at 3". */
function refersToExistingAlarm(tokens: Token[]): boolean {
  const start = tokens.findIndex((token) => !PREAMBLE_WORDS.has(token.word));
  if (findMatchAt(tokens, start, EXISTING_ALARM_REQUESTS)) return true;
  const verb = findMatchAt(tokens, start, EDIT_VERBS);
  if (!verb) return false;
  const timeObject = findMatchAt(tokens, verb.end, TIME_OBJECT);
  if (timeObject && !precedesContentWord(tokens, timeObject)) return true;
  const objectEnd = tokens
    .slice(verb.end)
    .find(
      (token) =>
        ALARM_NOUNS.has(token.word) || OBJECT_TERMINATORS.has(token.word),
    );
  return hasWord(objectEnd, ALARM_NOUNS);
}

/** Recognizes requests that one new alarm cannot represent. */
export function findUnsupportedReason(tokens: Token[]): RejectionReason | null {
  if (refersToExistingAlarm(tokens)) return 'existing_alarm';
  if (hasUnsupportedRepeat(tokens)) return 'unsupported_repeat';
  return hasTimeZone(tokens) ? 'other_time_zone' : null;
}
