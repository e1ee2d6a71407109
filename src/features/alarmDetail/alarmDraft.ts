import {
  type Alarm,
  type AlarmChanges,
  type AlarmSettings,
  normalizeLabel,
} from '~/domain/alarm';
import { applyChanges } from '~/domain/alarmChanges';
import type { ZonedTime } from '~/domain/zonedTime';

export type AlarmDraft = AlarmSettings & { enabled: boolean };

/** Returns the edits that differ from `alarm`, so that saving keeps an assistant's other changes. */
export function getChangedFields(
  alarm: Alarm,
  edits: AlarmChanges,
): AlarmChanges {
  const { hour, minute, date, repeatDays, kind, label, enabled } = {
    ...alarm,
    ...edits,
  };
  const changes: AlarmChanges = {};

  if (hour !== alarm.hour || minute !== alarm.minute) {
    changes.hour = hour;
    changes.minute = minute;
  }
  if (repeatDays.join() !== alarm.repeatDays.join())
    changes.repeatDays = repeatDays;
  if (repeatDays.length === 0 && date !== alarm.date) changes.date = date;
  if (kind !== alarm.kind) changes.kind = kind;
  if (normalizeLabel(label) !== alarm.label) changes.label = label;
  if (enabled !== alarm.enabled) changes.enabled = enabled;
  return changes;
}

/** Returns the alarm as saving `edits` would store it, with the label as typed. */
export function buildDraft(
  alarm: Alarm,
  edits: AlarmChanges,
  now: ZonedTime,
): AlarmDraft {
  return {
    ...applyChanges(alarm, getChangedFields(alarm, edits), now),
    label: edits.label ?? alarm.label,
    enabled: edits.enabled ?? alarm.enabled,
  };
}
