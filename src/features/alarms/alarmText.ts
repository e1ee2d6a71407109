import type { Alarm } from '~/domain/alarm';
import { isInPast } from '~/domain/schedule';
import { formatSchedule } from '~/domain/scheduleFormat';
import type { ZonedTime } from '~/domain/zonedTime';

/** Returns the schedule and the source, such as "Mon–Fri · Claude". */
export function formatAlarmCaption(alarm: Alarm, now: ZonedTime): string {
  // The date is obsolete, because turning the alarm on moves it to the next occurrence.
  const hasObsoleteDate = !alarm.enabled && isInPast(alarm, now);
  const schedule = hasObsoleteDate ? 'Once' : formatSchedule(alarm, now);
  const source = alarm.source === 'user' ? 'You' : alarm.assistantName;
  return source ? `${schedule} · ${source}` : schedule;
}

export function describeSource({ source, assistantName }: Alarm): string {
  if (source === 'user') return 'Created by you';
  return assistantName
    ? `Created by ${assistantName}`
    : 'From a disconnected assistant';
}
