import type { AlarmSchedule, AlarmSettings } from '~/domain/alarm';

export type RejectionReason =
  | 'no_time'
  | 'invalid_time'
  | 'invalid_date'
  | 'past_date'
  | 'multiple_alarms'
  | 'unsupported_repeat'
  | 'other_time_zone'
  | 'existing_alarm'
  | 'too_long';

/** The reading that the parser did not choose, and the field that was ambiguous. */
export type AlternativeReading = {
  field: 'meridiem' | 'day';
  schedule: AlarmSchedule;
};

/** An alarm has neither a start date nor an end date. */
export type RepeatBound = 'start' | 'end';

export type AlarmProposal = AlarmSettings & {
  /** False if `kind` is the default for `hour`. */
  isKindExplicit: boolean;
  /** False if `date` is only the next occurrence of the time. */
  isDayExplicit: boolean;
  alternatives: AlternativeReading[];
  ignoredRepeatBounds: RepeatBound[];
};

export type ParseResult =
  | { proposal: AlarmProposal; reason: null }
  | { proposal: null; reason: RejectionReason };
