import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { type AlarmSettings, SNOOZE_MINUTES } from '~/domain/alarm';
import { INSTRUMENT_BY_KIND } from '~/domain/melodies/melodies';
import { getNextOccurrenceDate } from '~/domain/schedule';
import { getDisplayLabel } from '~/domain/scheduleFormat';
import { MINUTE_MS, toInstant, type ZonedTime } from '~/domain/zonedTime';
import type { AlarmScheduler } from '~/services/alarmScheduler';
import type { Clock } from '~/services/clock';

import { type AlarmRequest, SystemAlarm } from '../../../modules/system-alarm';

/**
 * A relative AlarmKit schedule follows the time zone but has no date. It would
 * ring days early for a later date, and a day late if its time passed during the call.
 */
function getFixedRingTime(
  { date, hour, minute }: AlarmSettings,
  now: ZonedTime,
): number | null {
  if (date === null) return null;

  const ringTime = toInstant({ date, hour, minute }, now.timeZone);
  const isNextOccurrence =
    date === getNextOccurrenceDate({ hour, minute }, now);
  const isImminent = ringTime - now.instant < MINUTE_MS;
  return isNextOccurrence && !isImminent ? null : ringTime;
}

function buildRequest(
  id: string,
  settings: AlarmSettings,
  now: ZonedTime,
): AlarmRequest {
  const { hour, minute, date, repeatDays, kind } = settings;
  return {
    id,
    hour,
    minute,
    date,
    repeatDays,
    title: getDisplayLabel(settings),
    soundName: INSTRUMENT_BY_KIND[kind],
    snoozeMinutes: SNOOZE_MINUTES,
    fixedRingTime: getFixedRingTime(settings, now),
  };
}

export function createDeviceAlarmScheduler(clock: Clock): AlarmScheduler {
  const isAndroid = Platform.OS === 'android';

  return {
    getPermission: () => SystemAlarm.getPermission(),
    requestPermission: () => SystemAlarm.requestPermission(),
    schedule: (id, settings) =>
      SystemAlarm.schedule(buildRequest(id, settings, clock.getNow())),
    cancel: (id) => SystemAlarm.cancel(id),
    list: () => SystemAlarm.list(),
    stop: (id) => SystemAlarm.stop(id),
    snooze: (id, minutes) => SystemAlarm.snooze(id, minutes),
    onChange(listener) {
      const subscription = SystemAlarm.addListener('onChange', listener);
      return () => subscription.remove();
    },
    getDiagnostics: async () =>
      isAndroid
        ? SystemAlarm.getDiagnostics()
        : { canUseFullScreen: null, alarmVolume: null },
    // On iOS the app's settings page has every switch.
    openSettings: (page) =>
      isAndroid && page !== 'app'
        ? SystemAlarm.openSettings(page)
        : openSettings(),
  };
}
