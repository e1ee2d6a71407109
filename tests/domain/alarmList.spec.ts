import type { Alarm } from '~/domain/alarm';
import {
  MAX_UNSCHEDULED_ASSISTANT_ALARM_COUNT,
  replaceAlarm,
} from '~/domain/alarmList';
import { buildAlarm } from '~tests/support/builders';

function buildFullList(overrides: Partial<Alarm>) {
  return Array.from(
    { length: MAX_UNSCHEDULED_ASSISTANT_ALARM_COUNT },
    (_, index) => buildAlarm({ id: `alarm-${index}`, ...overrides }),
  );
}

it("drops an assistant's oldest unscheduled alarm beyond the maximum", () => {
  const overrides = { connectionId: 'connection-1', systemAlarmId: null };
  const alarms = buildFullList(overrides);
  const newAlarm = buildAlarm({ id: 'new', ...overrides });

  expect(replaceAlarm(alarms, 'new', newAlarm)).toEqual([
    ...alarms.slice(1),
    newAlarm,
  ]);
});

it("never drops the user's alarms", () => {
  const alarms = buildFullList({ systemAlarmId: null });
  const newAlarm = buildAlarm({ id: 'new', systemAlarmId: null });

  expect(replaceAlarm(alarms, 'new', newAlarm)).toEqual([...alarms, newAlarm]);
});
