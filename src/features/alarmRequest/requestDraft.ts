import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type AlarmSettings,
  getAlarmSettings,
  getDefaultKind,
  type TimeOfDay,
} from '~/domain/alarm';
import { applyChanges } from '~/domain/alarmChanges';
import {
  analyzeAlarmRequest,
  parseAlarmRequest,
} from '~/domain/parser/parseAlarmRequest';
import type { AlarmProposal, RejectionReason } from '~/domain/parser/types';
import { formatTime } from '~/domain/timeFormat';
import { toLocalDate, type ZonedTime } from '~/domain/zonedTime';

export type RequestDraft = {
  text: string;
  /** `text` as of the last edit that was not dictated. */
  typedText: string;
  /** The fields that the user changed with a tap. They override the parser's. */
  corrections: Partial<AlarmSettings>;
  submission: 'idle' | 'pending' | 'failed';
  /** The stored alarm that the next submission replaces. */
  failedAlarmId: string | null;
};

export type DraftStore = StoreApi<RequestDraft>;

export type ParsedDraft =
  | { settings: AlarmSettings; proposal: AlarmProposal }
  | { settings: null; reason: RejectionReason };

/**
 * The draft outlives the sheet. It is a store because the sheet's portal passes
 * props one render late, which makes a controlled text input lose its cursor.
 */
export function createDraftStore(): DraftStore {
  return createStore<RequestDraft>(() => ({
    text: '',
    typedText: '',
    corrections: {},
    submission: 'idle',
    failedAlarmId: null,
  }));
}

export function parseDraft(
  { text, corrections }: RequestDraft,
  now: ZonedTime,
): ParsedDraft {
  const { proposal, reason } = analyzeAlarmRequest(text, toLocalDate(now));
  if (!proposal) return { settings: null, reason };

  // The date and the kind follow a corrected time, unless the text names them.
  const parsedSettings = {
    ...getAlarmSettings(proposal),
    date:
      proposal.isDayExplicit || corrections.hour === undefined
        ? proposal.date
        : null,
    kind: proposal.isKindExplicit
      ? proposal.kind
      : getDefaultKind(corrections.hour ?? proposal.hour),
  };
  return { settings: applyChanges(parsedSettings, corrections, now), proposal };
}

/** Keeps a correction to the schedule until the text changes that part of it. */
export function setDraftText(
  store: DraftStore,
  text: string,
  now: ZonedTime,
): void {
  const draft = store.getState();
  const previous = parseAlarmRequest(draft.text, toLocalDate(now));
  const next = parseAlarmRequest(text, toLocalDate(now));
  const corrections = text.trim() === '' ? {} : { ...draft.corrections };

  if (previous?.hour !== next?.hour || previous?.minute !== next?.minute) {
    delete corrections.hour;
    delete corrections.minute;
  }
  if (
    previous?.date !== next?.date ||
    previous?.repeatDays.join() !== next?.repeatDays.join()
  ) {
    delete corrections.date;
    delete corrections.repeatDays;
  }
  const submission = draft.submission === 'failed' ? 'idle' : draft.submission;
  store.setState({ text, corrections, submission });
}

export function correctDraft(
  store: DraftStore,
  changes: Partial<AlarmSettings>,
): void {
  store.setState(({ corrections }) => ({
    corrections: { ...corrections, ...changes },
  }));
}

/** Writes a picked time into the text, so that the day and label already there still apply. */
export function appendTime(
  text: string,
  time: TimeOfDay,
  is24Hour: boolean,
): string {
  // An hour up to 12 could be read either way without "AM" or "PM".
  const timeText = formatTime(time, is24Hour && time.hour > 12);
  const prefix = text.trim().replace(/(^|\s)at$/i, '');
  return prefix ? `${prefix} at ${timeText}` : timeText;
}
