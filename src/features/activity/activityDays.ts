import type { ActivityEvent } from '~/domain/activity';
import { toWallTime } from '~/domain/zonedTime';

export type ActivityDay = { date: string; events: ActivityEvent[] };

/** Groups `events` by their calendar date in `timeZone`, and keeps their order. */
export function groupEventsByDay(
  events: ActivityEvent[],
  timeZone: string,
): ActivityDay[] {
  const daysByDate = new Map<string, ActivityDay>();
  for (const event of events) {
    const { date } = toWallTime({ instant: event.occurredAt, timeZone });
    const day = daysByDate.get(date) ?? { date, events: [] };
    day.events.push(event);
    daysByDate.set(date, day);
  }
  return [...daysByDate.values()];
}
