import { type Alarm, isSuspended } from '~/domain/alarm';
import { isInPast, isPastBy } from '~/domain/schedule';
import { DAY_MS, MINUTE_MS, type ZonedTime } from '~/domain/zonedTime';

/** The system can fire an alarm minutes late, so a due alarm is not cancelled at once. */
const LATE_RING_TOLERANCE_MS = 15 * MINUTE_MS;

export type ReconciliationAction =
  'keep' | 'markElapsed' | 'markMissed' | 'remove' | 'reschedule' | 'suspend';

export type SystemObservation = {
  systemState: 'absent' | 'scheduled' | 'ringingOrSnoozed';
  hasPermission: boolean;
  now: ZonedTime;
};

function hasRung(
  alarm: Alarm,
  { systemState, now }: SystemObservation,
): boolean {
  // After westward travel, a one-off that has rung is in the future again.
  const isPastInEitherZone =
    isInPast(alarm, now) ||
    isInPast(alarm, { ...now, timeZone: alarm.timeZone });
  return (
    alarm.status === 'set' && systemState === 'absent' && isPastInEitherZone
  );
}

/** Returns what makes the stored alarm and the system scheduler agree. */
export function getReconciliationAction(
  alarm: Alarm,
  observation: SystemObservation,
): ReconciliationAction {
  const { systemState, hasPermission, now } = observation;

  if (alarm.systemAlarmId === null) {
    const isObsolete =
      alarm.source === 'assistant' &&
      alarm.inactiveReason === 'elapsed' &&
      isPastBy(alarm, now, DAY_MS);
    return isObsolete ? 'remove' : 'keep';
  }
  if (systemState === 'ringingOrSnoozed') return 'keep';
  if (hasRung(alarm, observation)) return 'markElapsed';
  if (isPastBy(alarm, now, LATE_RING_TOLERANCE_MS)) return 'markMissed';
  if (!hasPermission) return isSuspended(alarm) ? 'keep' : 'suspend';
  if (isInPast(alarm, now)) return 'keep';

  const isOutdated =
    isSuspended(alarm) ||
    systemState === 'absent' ||
    alarm.timeZone !== now.timeZone;
  return isOutdated ? 'reschedule' : 'keep';
}
