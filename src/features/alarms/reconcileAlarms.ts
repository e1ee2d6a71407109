import {
  type Alarm,
  type FailReason,
  toFailedAlarm,
  toInactiveAlarm,
} from '~/domain/alarm';
import {
  getReconciliationAction,
  type SystemObservation,
} from '~/domain/reconciliation';
import { recordActivity } from '~/features/activity/recordActivity';
import { saveAlarm } from '~/features/alarms/alarmRepository';
import {
  discardSystemAlarm,
  readAlarmPermission,
  scheduleSystemAlarm,
  selectUnknownSystemAlarms,
} from '~/features/alarms/systemAlarms';
import type { SystemAlarm } from '~/services/alarmScheduler';
import type { Runtime } from '~/state/runtime';

function isIdle({ ringingSince, snoozedUntil }: SystemAlarm): boolean {
  return ringingSince === null && snoozedUntil === null;
}

function getSystemState(
  systemAlarm?: SystemAlarm,
): SystemObservation['systemState'] {
  if (!systemAlarm) return 'absent';
  return isIdle(systemAlarm) ? 'scheduled' : 'ringingOrSnoozed';
}

function saveFailure(
  runtime: Runtime,
  alarm: Alarm,
  failReason: FailReason,
): void {
  saveAlarm(runtime, alarm.id, alarm);
  recordActivity(runtime, alarm, {
    action: 'disable',
    actor: 'system',
    assistantName: null,
    failReason,
  });
}

function suspendAlarm(
  runtime: Runtime,
  alarm: Alarm,
  failReason: FailReason,
): void {
  if (alarm.failReason !== failReason) {
    saveFailure(runtime, toFailedAlarm(alarm, failReason), failReason);
  }
}

async function rescheduleAlarm(runtime: Runtime, alarm: Alarm): Promise<void> {
  try {
    const scheduledAlarm = await scheduleSystemAlarm(runtime, alarm);
    saveAlarm(runtime, alarm.id, scheduledAlarm);
    await discardSystemAlarm(runtime, alarm.systemAlarmId);
  } catch (error) {
    runtime.services.crashReporter.reportError(error);
    suspendAlarm(runtime, alarm, 'scheduler_error');
  }
}

async function reconcileAlarm(
  runtime: Runtime,
  alarm: Alarm,
  observation: SystemObservation,
): Promise<void> {
  switch (getReconciliationAction(alarm, observation)) {
    case 'keep':
      return;
    case 'markElapsed':
      return saveAlarm(runtime, alarm.id, toInactiveAlarm(alarm, 'elapsed'));
    case 'markMissed':
      saveFailure(
        runtime,
        toInactiveAlarm(alarm, 'elapsed'),
        'ring_time_in_past',
      );
      return discardSystemAlarm(runtime, alarm.systemAlarmId);
    case 'remove':
      return saveAlarm(runtime, alarm.id, null);
    case 'reschedule':
      return rescheduleAlarm(runtime, alarm);
    case 'suspend':
      return suspendAlarm(runtime, alarm, 'permission_denied');
  }
}

async function discardUnknownSystemAlarms(
  runtime: Runtime,
  systemAlarms: SystemAlarm[],
): Promise<void> {
  if (runtime.alarmStore.getState().unreadableSystemAlarmIds === null) {
    runtime.alarmStore.setState({
      unreadableSystemAlarmIds: systemAlarms.map(({ id }) => id),
    });
  }
  const idleAlarms = systemAlarms.filter(isIdle);
  for (const { id } of selectUnknownSystemAlarms(runtime, idleAlarms)) {
    await discardSystemAlarm(runtime, id);
  }
}

async function runReconciliation(runtime: Runtime): Promise<void> {
  const { alarmScheduler, clock, crashReporter } = runtime.services;
  const hasPermission = (await readAlarmPermission(runtime)) === 'granted';
  const systemAlarms = await alarmScheduler.list();
  runtime.systemStore.setState({ systemAlarms });

  // Before rescheduling, so that a restored alarm rings even if it cannot be stored.
  await discardUnknownSystemAlarms(runtime, systemAlarms);

  for (const alarm of runtime.alarmStore.getState().alarms) {
    const systemState = getSystemState(
      systemAlarms.find(({ id }) => id === alarm.systemAlarmId),
    );
    await reconcileAlarm(runtime, alarm, {
      systemState,
      hasPermission,
      now: clock.getNow(),
    }).catch(crashReporter.reportError);
  }
}

/** Makes the stored alarms and the system scheduler agree. Never adds an alarm, and never rejects. */
export function reconcileAlarms(runtime: Runtime): Promise<void> {
  return runtime.alarmQueue.runCoalesced('reconcile', () =>
    runReconciliation(runtime).catch(
      runtime.services.crashReporter.reportError,
    ),
  );
}

/** Removes the system alarms that were kept because storage was unreadable. */
export function discardUnreadableAlarms(runtime: Runtime): Promise<void> {
  runtime.alarmStore.setState({
    hasUnreadableAlarms: false,
    unreadableSystemAlarmIds: [],
  });
  return reconcileAlarms(runtime);
}
