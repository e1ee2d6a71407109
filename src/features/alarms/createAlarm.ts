import { type Alarm, type AlarmSettings } from '~/domain/alarm';
import { normalizeSettings } from '~/domain/alarmChanges';
import type { ZonedTime } from '~/domain/zonedTime';
import {
  type AlarmResult,
  type CommandOrigin,
  runAlarmOperation,
} from '~/features/alarms/alarmOperation';
import { submitAlarm } from '~/features/alarms/submitAlarm';
import type { Runtime } from '~/state/runtime';

function buildAlarm(
  alarmId: string,
  settings: AlarmSettings,
  now: ZonedTime,
  origin?: CommandOrigin,
): Alarm {
  return {
    ...normalizeSettings(settings, now),
    id: alarmId,
    systemAlarmId: null,
    timeZone: now.timeZone,
    enabled: true,
    source: origin ? 'assistant' : 'user',
    connectionId: origin?.connectionId ?? null,
    assistantName: origin?.assistantName ?? null,
    status: 'pending',
    failReason: null,
    inactiveReason: null,
    createdAt: now.instant,
    updatedAt: now.instant,
  };
}

/**
 * A failed alarm is stored with its reason. Repeating the call with the same
 * `alarmId` replaces a failed alarm and leaves a set one unchanged.
 */
export function createAlarm(
  runtime: Runtime,
  alarmId: string,
  settings: AlarmSettings,
  origin?: CommandOrigin,
): Promise<AlarmResult> {
  return runAlarmOperation(
    runtime,
    { action: 'create', alarmId, origin },
    async (storedAlarm) => {
      if (storedAlarm?.systemAlarmId) {
        return { alarm: storedAlarm, failReason: storedAlarm.failReason };
      }
      const now = runtime.services.clock.getNow();
      return submitAlarm(runtime, buildAlarm(alarmId, settings, now, origin));
    },
  );
}
