import {
  type ActivityEvent,
  MAX_ACTIVITY_EVENT_COUNT,
} from '~/domain/activity';
import { type Alarm, getAlarmSettings } from '~/domain/alarm';
import type { Runtime } from '~/state/runtime';

/** Never throws, because the change that it records has already taken effect. */
export function recordActivity(
  { activityStore, services }: Runtime,
  alarm: Alarm,
  details: Pick<
    ActivityEvent,
    'action' | 'actor' | 'assistantName' | 'failReason'
  >,
): void {
  const event: ActivityEvent = {
    ...details,
    id: services.random.createUuid(),
    occurredAt: services.clock.getNow().instant,
    alarmId: alarm.id,
    settings: getAlarmSettings(alarm),
  };
  const events = [event, ...activityStore.getState().events];
  try {
    activityStore.setState({
      events: events.slice(0, MAX_ACTIVITY_EVENT_COUNT),
    });
  } catch (error) {
    services.crashReporter.reportError(error);
  }
}
