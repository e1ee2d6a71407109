import type { AlarmSettings } from '~/domain/alarm';
import { getNextRingTime } from '~/domain/schedule';
import { MINUTE_MS } from '~/domain/zonedTime';
import type {
  AlarmScheduler,
  SchedulerDiagnostics,
  SettingsPage,
  SystemAlarm,
} from '~/services/alarmScheduler';
import type { Clock } from '~/services/clock';
import { createEmitter } from '~dev/fakes/emitter';
import {
  createFakePermission,
  type FakePermission,
} from '~dev/fakes/fakePermission';

export type FakeSystemAlarm = SystemAlarm & {
  settings: AlarmSettings;
  /** The next occurrence is the first one after this instant. */
  scheduledAt: number;
};

export type FakeAlarmScheduler = AlarmScheduler &
  FakePermission & {
    openedSettingsPages: SettingsPage[];
    getScheduledAlarms(): FakeSystemAlarm[];
    /** While set, `schedule`, `cancel`, `stop` and `snooze` reject with it. */
    setError(error: Error | null): void;
    setDiagnostics(diagnostics: SchedulerDiagnostics): void;
    /** Drops every alarm without an event, as a force stop does on Android. */
    removeAllAlarms(): void;
    ringDueAlarms(): void;
    /** Rings the next alarm ahead of its time. Returns false if there is none. */
    ringNextAlarm(): boolean;
  };

export function createFakeAlarmScheduler(clock: Clock): FakeAlarmScheduler {
  const alarmsById = new Map<string, FakeSystemAlarm>();
  const changeEmitter = createEmitter();
  const permission = createFakePermission('granted');
  const openedSettingsPages: SettingsPage[] = [];
  let diagnostics: SchedulerDiagnostics = {
    canUseFullScreen: null,
    alarmVolume: null,
  };
  let error: Error | null = null;

  const getScheduledAlarms = (): FakeSystemAlarm[] => [...alarmsById.values()];

  function getRingTime({
    ringingSince,
    scheduledAt,
    settings,
    snoozedUntil,
  }: FakeSystemAlarm): number {
    if (ringingSince !== null) return Infinity;
    return (
      snoozedUntil ??
      getNextRingTime(settings, { ...clock.getNow(), instant: scheduledAt }) ??
      Infinity
    );
  }

  function updateSystemAlarm(
    id: string,
    changes: Partial<FakeSystemAlarm>,
  ): void {
    const alarm = alarmsById.get(id);
    if (alarm)
      alarmsById.set(id, {
        ...alarm,
        ringingSince: null,
        snoozedUntil: null,
        ...changes,
      });
    changeEmitter.emit();
  }

  return {
    ...permission,
    openedSettingsPages,
    getScheduledAlarms,
    onChange: changeEmitter.subscribe,
    getDiagnostics: async () => diagnostics,
    list: async () =>
      getScheduledAlarms().map(({ id, ringingSince, snoozedUntil }) => ({
        id,
        ringingSince,
        snoozedUntil,
      })),

    async schedule(id, settings) {
      if (error) throw error;
      const status = await permission.getPermission();
      if (status !== 'granted')
        throw new Error(`alarm permission is ${status}`);
      const scheduledAt = clock.getNow().instant;
      alarmsById.set(id, {
        id,
        settings,
        scheduledAt,
        ringingSince: null,
        snoozedUntil: null,
      });
    },
    async cancel(id) {
      if (error) throw error;
      const alarm = alarmsById.get(id);
      alarmsById.delete(id);
      if (alarm?.ringingSince || alarm?.snoozedUntil) changeEmitter.emit();
    },
    async stop(id) {
      if (error) throw error;
      if (alarmsById.get(id)?.settings.date) alarmsById.delete(id);
      updateSystemAlarm(id, { scheduledAt: clock.getNow().instant });
    },
    async snooze(id, minutes) {
      if (error) throw error;
      updateSystemAlarm(id, {
        snoozedUntil: clock.getNow().instant + minutes * MINUTE_MS,
      });
    },
    async openSettings(page) {
      openedSettingsPages.push(page);
    },

    setError(newError) {
      error = newError;
    },
    setDiagnostics(newDiagnostics) {
      diagnostics = newDiagnostics;
    },
    removeAllAlarms: () => alarmsById.clear(),
    ringDueAlarms() {
      const { instant } = clock.getNow();
      for (const alarm of getScheduledAlarms()) {
        if (getRingTime(alarm) <= instant)
          updateSystemAlarm(alarm.id, { ringingSince: instant });
      }
    },
    ringNextAlarm() {
      const [nextAlarm] = getScheduledAlarms().sort(
        (first, second) => getRingTime(first) - getRingTime(second),
      );
      if (nextAlarm)
        updateSystemAlarm(nextAlarm.id, {
          ringingSince: clock.getNow().instant,
        });
      return nextAlarm !== undefined;
    },
  };
}
