import {
  analyzeAlarmRequest,
  parseAlarmRequest,
} from '~/domain/parser/parseAlarmRequest';
import { formatTime } from '~/domain/timeFormat';

/** A Tuesday. */
const DEFAULT_NOW = '2027-06-08T15:10';

export function parseRequest(text: string, now = DEFAULT_NOW) {
  return parseAlarmRequest(text, new Date(now));
}

export function getReason(text: string, now = DEFAULT_NOW) {
  return analyzeAlarmRequest(text, new Date(now)).reason;
}

/** Returns "HH:MM". */
export function parseTime(text: string) {
  const proposal = parseRequest(text);
  return proposal && formatTime(proposal, true);
}

/** Returns "YYYY-MM-DD HH:MM". */
export function parseDateTime(text: string, now?: string) {
  const proposal = parseRequest(text, now);
  return proposal && `${proposal.date} ${formatTime(proposal, true)}`;
}
