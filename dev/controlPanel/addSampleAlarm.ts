import { ALARM_KINDS } from '~/domain/alarm';
import { HOUR_MS, toWallTime } from '~/domain/zonedTime';
import { createAlarm } from '~/features/alarms/createAlarm';
import type { Runtime } from '~/state/runtime';

/** Each call uses the next kind, and a time one hour later than the previous call. */
export async function addSampleAlarm(runtime: Runtime): Promise<void> {
  const { clock, random } = runtime.services;
  const alarmCount = runtime.alarmStore.getState().alarms.length;
  const now = clock.getNow();

  await createAlarm(runtime, random.createUuid(), {
    ...toWallTime({
      ...now,
      instant: now.instant + (alarmCount + 1) * HOUR_MS,
    }),
    repeatDays: [],
    kind: ALARM_KINDS[alarmCount % ALARM_KINDS.length] ?? 'wake',
    label: `Sample ${alarmCount + 1}`,
  });
}
