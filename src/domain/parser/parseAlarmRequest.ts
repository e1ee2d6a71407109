import { getDefaultKind } from '~/domain/alarm';

import { extractLabel } from './label/extractLabel';
import { claimQuotedTokens } from './label/quotedText';
import { findIntent } from './mentions/intent';
import { findUnsupportedReason } from './mentions/unsupportedRequests';
import { resolveSchedule } from './resolution/resolveSchedule';
import { tokenizeRequest } from './tokens/tokenize';
import type { AlarmProposal, ParseResult } from './types';

export const MAX_REQUEST_LENGTH = 500;

/** Limits numbers and day names, because resolution compares them in pairs. */
const MAX_TAGGED_TOKEN_COUNT = 32;

/** Returns the alarm that `text` asks for, or the reason there is none. Reads the local fields of `now`. */
export function analyzeAlarmRequest(text: string, now: Date): ParseResult {
  if (text.length > MAX_REQUEST_LENGTH)
    return { proposal: null, reason: 'too_long' };
  const tokens = tokenizeRequest(text);
  if (
    tokens.filter(({ tag }) => tag !== 'word').length > MAX_TAGGED_TOKEN_COUNT
  )
    return { proposal: null, reason: 'too_long' };

  // Before the quotes are claimed, because a label such as 'nap time' sets the kind too.
  const intent = findIntent(tokens);
  claimQuotedTokens(tokens, text);
  const unsupportedReason = findUnsupportedReason(tokens);
  if (unsupportedReason) return { proposal: null, reason: unsupportedReason };

  const resolution = resolveSchedule({ tokens, now }, intent.suggestsMorning);
  if (typeof resolution === 'string')
    return { proposal: null, reason: resolution };

  const { hour, minute, date, repeatDays } = resolution.schedule;
  const proposal: AlarmProposal = {
    hour,
    minute,
    date,
    repeatDays,
    kind: intent.kind ?? getDefaultKind(hour),
    label: extractLabel(tokens),
    isKindExplicit: intent.kind !== null,
    isDayExplicit: resolution.isDayExplicit,
    alternatives: resolution.alternatives,
    ignoredRepeatBounds: resolution.ignoredRepeatBounds,
  };
  return { proposal, reason: null };
}

/** Returns null if `text` has no valid time, or asks for something that one alarm cannot represent. */
export function parseAlarmRequest(
  text: string,
  now: Date,
): AlarmProposal | null {
  return analyzeAlarmRequest(text, now).proposal;
}
