import type { FailReason } from '~/domain/alarm';

export const FAIL_REASON_TEXT: Record<FailReason, string> = {
  limit_reached: "You've reached your alarm limit.",
  not_found: 'This alarm no longer exists.',
  permission_denied: 'Alarms are off for this app.',
  ring_time_in_past: 'Its time had already passed.',
  scheduler_error: "The phone couldn't set this alarm.",
};

/** For a stored failure, whose cause may no longer apply. */
export const PAST_FAIL_REASON_TEXT: Record<FailReason, string> = {
  ...FAIL_REASON_TEXT,
  limit_reached: 'You were at your alarm limit.',
  permission_denied: 'Alarms were off for this app.',
};

export const CANCEL_FAILURE_TEXT =
  "The phone couldn't remove this alarm. It may still ring.";
