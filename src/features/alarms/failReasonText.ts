import type { FailReason } from '~/domain/alarm';

export const FAIL_REASON_TEXT: Record<FailReason, string> = {
  limit_reached: "You've reached your alarm limit.",
  not_found: 'This alarm no longer exists.',
  permission_denied: 'Alarms are off for this app.',
  ring_time_in_past: 'Its time had already passed.',
  scheduler_error: "The phone couldn't set this alarm.",
};

export const CANCEL_FAILURE_TEXT =
  "The phone couldn't remove this alarm. It may still ring.";
